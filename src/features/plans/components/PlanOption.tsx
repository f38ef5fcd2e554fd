import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { PaidPlan, Price } from '@/adapters/billing';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PLAN_LIMITS } from '@/domain/plans';
import { useTheme } from '@/theme/ThemeProvider';

interface PlanOptionProps {
  plan: PaidPlan;
  price: Price | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  price,
  isCurrent,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation('plans');
  const { isLargeText } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={twMerge(
        'gap-1 rounded-2xl border-2 px-3.5 py-3',
        isSelected ? 'border-primary bg-primary-fill' : 'border-border bg-surface',
      )}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="flex-row items-center gap-2">
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'primary-text' : 'border-strong'}
          />
          <Text variant="heading">{t(`names.${plan}`)}</Text>
        </View>
        {price && (
          <View className="max-w-full flex-row flex-wrap items-baseline">
            <Text weight="bold">{price.displayPrice}</Text>
            <Text variant="caption" color="text-muted">
              {t(`periods.${price.period}.suffix`)}
            </Text>
          </View>
        )}
      </View>
      <View className={twMerge('gap-0.5', !isLargeText && 'pl-8')}>
        <Text variant="secondary" weight="medium">
          {t('limits', PLAN_LIMITS[plan])}
        </Text>
        {isCurrent ? (
          <Badge tone="success" label={t('current.badge')} className="mt-1 self-start" />
        ) : (
          <Text variant="secondary" color="text-muted">
            {t(`summaries.${plan}`)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
