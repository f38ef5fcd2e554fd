import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Order } from '@/domain/records';
import { formatOrderNumber } from '@/features/orders/orderLabels';
import { useFormatters } from '@/locales/FormatProvider';

import { allocatePayment, calculateTotalBalance } from '../../paymentAllocation';

interface PaymentOutcomeProps {
  orders: readonly Order[];
  amountCents: number | null;
}

/** What remains after the payment, and how it is split when there are several orders. */
export function PaymentOutcome({ orders, amountCents }: PaymentOutcomeProps): ReactNode {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatters();
  const remainingCents = calculateTotalBalance(orders) - (amountCents ?? 0);
  if (!amountCents || remainingCents < 0) return null;

  const shares = allocatePayment(orders, amountCents)
    .map((share) => `${formatOrderNumber(share.order)}: ${formatMoney(share.amountCents)}`)
    .join('\n');
  const message = orders.length > 1 ? `${t('record.allocation')}\n${shares}` : undefined;

  return remainingCents === 0 ? (
    <Banner tone="success" icon="checkmark-circle" title={t('record.settles')} message={message} />
  ) : (
    <Banner
      tone="info"
      icon="pie-chart"
      title={t('record.remains', { amount: formatMoney(remainingCents) })}
      message={message}
    />
  );
}
