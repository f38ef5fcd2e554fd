import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { PaidPlan, Price } from '@/adapters/billing';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PLAN_LIMITS } from '@/domain/plans';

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

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={twMerge(
        'flex-row items-center gap-3 rounded-2xl border-2 px-3.5 py-3',
        isSelected ? 'border-primary bg-primary-fill' : 'border-border bg-surface',
      )}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary-text' : 'border-strong'}
      />
      <View className="flex-1 gap-0.5">
        {isCurrent && (
          <Text variant="caption" weight="semibold" color="success">
            {t('current.badge')}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading">{t(`names.${plan}`)}</Text>
          {price && (
            <Text weight="semibold">
              {price.displayPrice}
              <Text variant="caption" color="text-muted">
                {t(`periods.${price.period}.suffix`)}
              </Text>
            </Text>
          )}
        </View>
        <Text variant="secondary" color="text-muted">
          {t('limits', PLAN_LIMITS[plan])}
        </Text>
      </View>
    </Touchable>
  );
}
