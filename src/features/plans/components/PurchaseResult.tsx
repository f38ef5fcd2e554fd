import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaidPlan, PurchaseOutcome } from '@/adapters/billing';
import { EmptyState } from '@/components/common/EmptyState';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { PLAN_LIMITS } from '@/domain/plans';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PlanFeatures } from './PlanFeatures';

const APPEARANCES = {
  active: { icon: 'checkmark-circle', tone: 'success' },
  scheduled: { icon: 'calendar', tone: 'info' },
  pending: { icon: 'time', tone: 'info' },
  unconfirmed: { icon: 'sync', tone: 'info' },
} as const;

interface PurchaseResultProps {
  plan: PaidPlan;
  outcome: Exclude<PurchaseOutcome, 'cancelled'>;
}

/** Replaces the offers after a purchase, and leads back to where the user came from. */
export function PurchaseResult({ plan, outcome }: PurchaseResultProps): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useAppNavigation();
  const values = { plan: t(`names.${plan}`), ...PLAN_LIMITS[plan] };

  return (
    <ScrollScreen
      header={<StackHeader title={t('title')} />}
      footer={
        <Button size="large" label={t('common:actions.done')} onPress={() => navigation.goBack()} />
      }
    >
      <EmptyState
        {...APPEARANCES[outcome]}
        title={t(`outcome.${outcome}.title`, values)}
        message={t(`outcome.${outcome}.message`, values)}
      />
      {outcome === 'active' && <PlanFeatures plan={plan} />}
    </ScrollScreen>
  );
}
