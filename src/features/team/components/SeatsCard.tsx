import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useWorkspace } from '@/store/hooks';

import { useSeatUsage } from '../hooks/useSeatUsage';

export function SeatsCard(): ReactNode {
  const { t } = useTranslation(['team', 'plans']);
  const { plan } = useWorkspace();
  const { usedCount, seatCount } = useSeatUsage();
  const usage = t('seats.usage', { usedCount, count: seatCount });
  const isOverLimit = usedCount > seatCount;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{usage}</Text>
        <Badge tone="primary" label={t('seats.plan', { plan: t(`plans:names.${plan}`) })} />
      </View>
      <ProgressBar
        label={usage}
        value={usedCount}
        max={seatCount}
        color={isOverLimit ? 'warning' : 'inverse'}
      />
      <Text variant="secondary" color="text-muted">
        {t(isOverLimit ? 'seats.overLimit' : 'seats.hint')}
      </Text>
    </Card>
  );
}
