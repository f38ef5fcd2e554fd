import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { calculateRefund } from '@/domain/balance';
import { getOrderId } from '@/domain/mutations';
import type { Order } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { translateError } from '@/locales/translateError';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRejectedMutations } from '@/sync/hooks';

export function RejectedMutationNotice({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const rejected = useRejectedMutations().find(({ mutation, dependents }) =>
    [mutation, ...dependents].some((candidate) => getOrderId(candidate) === orderId),
  );
  if (!rejected) return null;

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('sync.rejected')}
      message={translateError(rejected.rejection)}
      actions={[{ label: t('sync.resolve'), onPress: () => navigation.navigate('SyncStatus') }]}
    />
  );
}

export function RejectedQuoteNotice({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  if (order.status !== 'quote' || !order.rejectedAt) return null;

  return (
    <Banner
      tone="danger"
      icon="thumbs-down"
      title={t('rejectedQuote.title')}
      message={order.rejectionComment && `“${order.rejectionComment}”`}
      actions={[
        {
          label: t('rejectedQuote.revise'),
          onPress: () => navigation.navigate('OrderEditor', { orderId: order.id }),
        },
      ]}
    />
  );
}

export function RefundNotice({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormatters();
  const refundCents = calculateRefund(order);
  if (refundCents === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="arrow-undo"
      title={t('refund.title', { amount: formatMoney(refundCents) })}
      message={t(order.status === 'cancelled' ? 'refund.cancelled' : 'refund.overpaid')}
    />
  );
}
