import { useCallback, type ReactNode } from 'react';

import { useDerivedValue } from '@/store/hooks';

import { PaymentRequestSheet } from './PaymentRequestSheet';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { usePaymentSheetState } from '../../paymentSheetState';

/** Renders the sheet of `openPaymentSheet`. Mounted once, at the root. */
export function PaymentSheetHost(): ReactNode {
  const { key, mode, orderIds, visible } = usePaymentSheetState();
  const orders = useDerivedValue(
    useCallback(
      ({ records }) => orderIds.flatMap((id) => records.get('orders', id) ?? []),
      [orderIds],
    ),
  );
  const [order] = orders;
  if (!order) return null;

  return mode === 'request' ? (
    <PaymentRequestSheet key={key} order={order} visible={visible} />
  ) : (
    <RecordPaymentSheet key={key} orders={orders} mode={mode} visible={visible} />
  );
}
