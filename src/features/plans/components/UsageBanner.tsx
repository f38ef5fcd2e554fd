import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { Touchable } from '@/components/ui/Touchable';
import { useMonthlyUsage } from '@/store/hooks';

import { useUpgradeAction } from '../hooks/useUpgradeAction';

/** One line on Home, from 80% of the monthly limit. */
export function UsageBanner(): ReactNode {
  const { t } = useTranslation('plans');
  const { orderCount, orderLimit, level } = useMonthlyUsage();
  const { onPress } = useUpgradeAction();
  if (level === 'normal') return null;

  return (
    <Touchable onPress={onPress}>
      <TintedView tone="warning" className="min-h-12 justify-center rounded-2xl px-3.5 py-2.5">
        <Row>
          <Text variant="secondary" className="shrink">
            <Text variant="secondary" weight="bold">{`${orderCount}/${orderLimit} `}</Text>
            {t('usage.unit')}
          </Text>
          <View className="flex-row items-center gap-0.5">
            <Text variant="secondary" weight="semibold" color="warning">
              {t('seePlans')}
            </Text>
            <Icon name="chevron-forward" size={16} color="warning" />
          </View>
        </Row>
      </TintedView>
    </Touchable>
  );
}
