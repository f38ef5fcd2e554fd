import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PLAN_LIMITS } from '@/domain/plans';
import { useMonthlyUsage, useWorkspace } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { useLimitWarningStore } from '../hooks/useLimitWarning';
import { useUpgradeAction } from '../hooks/useUpgradeAction';
import { suggestUpgrade } from '../offers';
import { UsageMeter } from './UsageMeter';

function closeWarning(): void {
  useLimitWarningStore.setState({ pendingAction: null });
}

/** Renders the warning of `useLimitWarning`. Mounted once, at the root. */
export function LimitWarningSheet(): ReactNode {
  const { t } = useTranslation('plans');
  const isOpen = useLimitWarningStore((state) => state.pendingAction !== null);

  return (
    <Sheet visible={isOpen} title={t('limit.title')} onClose={closeWarning}>
      <LimitWarning />
    </Sheet>
  );
}

function continueToOrder(): void {
  const { pendingAction } = useLimitWarningStore.getState();
  closeWarning();
  pendingAction?.();
}

function LimitWarning(): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const plan = suggestUpgrade(useWorkspace().plan, useMonthlyUsage().orderCount);
  const { isLargeText } = useTheme();
  const upgradeAction = useUpgradeAction(plan);

  return (
    <>
      <UsageMeter />
      <Text color="text-muted">{t('limit.message')}</Text>
      {/* With large text, the offer would push Continue far below the fold. */}
      {plan && !isLargeText && (
        <Banner
          tone="primary"
          icon="trending-up"
          title={t('limit.offer', { plan: t(`names.${plan}`), ...PLAN_LIMITS[plan] })}
          message={t(`summaries.${plan}`)}
        />
      )}
      <View className="gap-2">
        {plan && <Button {...upgradeAction} />}
        <Button
          label={t('common:actions.continue')}
          variant={plan ? 'outline' : 'primary'}
          onPress={continueToOrder}
        />
      </View>
    </>
  );
}
