import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { PLAN_LIMITS } from '@/domain/plans';
import { PlanLockedState } from '@/features/plans/components/PlanLockedState';

import { useSeatUsage } from '../hooks/useSeatUsage';

/** Says how to get one more seat. Renders nothing while a seat is free. */
export function SeatLimitNotice({ compact }: { compact?: boolean }): ReactNode {
  const { t } = useTranslation('team');
  const { usedCount, seatCount, planWithFreeSeat: plan } = useSeatUsage();
  if (usedCount < seatCount) return null;
  if (!plan) {
    return (
      <Banner tone="info" icon="people" title={t('seats.full')} message={t('seats.freeOne')} />
    );
  }

  const message = t('seats.benefit', { seatCount: PLAN_LIMITS[plan].seats });
  return <PlanLockedState plan={plan} message={message} icon="people-outline" compact={compact} />;
}
