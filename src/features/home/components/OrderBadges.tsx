import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '@/components/common/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { calculateOwed } from '@/domain/balance';
import type { Order } from '@/domain/records';
import { useOrderStage } from '@/features/stages/hooks/useOrderStage';
import { useFormatters } from '@/locales/FormatProvider';
import { useOrderSyncStatus } from '@/sync/hooks';

const CLASS_NAME = 'px-2 py-0.5';

/** What sets an order apart from the others of its group. */
export function OrderBadges({
  order,
  showsStatus,
}: {
  order: Order;
  showsStatus: boolean;
}): ReactNode {
  const { t } = useTranslation(['home', 'orders', 'common']);
  const { formatMoney } = useFormatters();
  const stage = useOrderStage(order);
  const hasRejectedMutation = useOrderSyncStatus(order.id) === 'rejected';
  const owedCents = calculateOwed(order);
  const isPartlyPaid = owedCents > 0 && owedCents < order.totalCents;
  const { status } = order;

  return (
    <>
      {showsStatus && (
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`common:status.${status}`)}
          className={CLASS_NAME}
        />
      )}
      {hasRejectedMutation && (
        <Badge
          tone="danger"
          icon="alert-circle"
          label={t('orders:sync.rejected')}
          className={CLASS_NAME}
        />
      )}
      {status === 'quote' && order.rejectedAt !== null && (
        <Badge
          tone="danger"
          icon="thumbs-down"
          label={t('row.rejectedQuote')}
          className={CLASS_NAME}
        />
      )}
      {status === 'completed' && isPartlyPaid && (
        <Badge
          tone="warning"
          label={t('orders:payment.owed', { amount: formatMoney(owedCents) })}
          className={CLASS_NAME}
        />
      )}
      {stage && <Badge label={stage.name} className={CLASS_NAME} />}
    </>
  );
}
