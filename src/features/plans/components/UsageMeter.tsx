import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useMonthlyUsage } from '@/store/hooks';

/** This month's orders against the plan's limit. */
export function UsageMeter(): ReactNode {
  const { t } = useTranslation('plans');
  const { orderCount, orderLimit, level } = useMonthlyUsage();

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" color="text-muted">
          {t('usage.label')}
        </Text>
        <Text variant="secondary" weight="semibold">
          {`${orderCount}/${orderLimit}`}
        </Text>
      </View>
      <ProgressBar
        label={t('usage.label')}
        value={orderCount}
        max={orderLimit}
        color={level === 'normal' ? 'inverse' : 'primary'}
      />
    </View>
  );
}
