import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useMonthlyUsage } from '@/store/hooks';

/** The heading of the plan screen on Free: this month's usage, and the reason to subscribe. */
export function PlansIntroduction(): ReactNode {
  const { t } = useTranslation('plans');
  const { orderCount, orderLimit, level } = useMonthlyUsage();

  return (
    <View className="gap-1 px-1">
      <Badge
        tone={level === 'normal' ? 'neutral' : 'warning'}
        label={t('introduction.usage', { orderCount, orderLimit })}
        className="mb-1.5 self-start"
      />
      <Text role="heading" variant="title">
        {t('introduction.title')}
      </Text>
      <Text color="text-muted">{t('introduction.message')}</Text>
    </View>
  );
}
