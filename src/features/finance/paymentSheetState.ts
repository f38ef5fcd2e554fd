import { create } from 'zustand';

import type { Order } from '@/domain/records';

/** `complete` also takes the order through its remaining statuses; `request` asks for a Pix. */
type PaymentSheetMode = 'record' | 'complete' | 'request';

interface PaymentSheetState {
  visible: boolean;
  mode: PaymentSheetMode;
  orderIds: string[];
  /** Changes with each opening, which gives the form a fresh state. */
  key: number;
}

// Not component state: the row that opens the sheet leaves its list once the order is paid.
export const usePaymentSheetState = create<PaymentSheetState>(() => ({
  visible: false,
  mode: 'record',
  orderIds: [],
  key: 0,
}));

/** Opens the sheet for one order, or for several orders of one customer. */
export function openPaymentSheet(
  orders: readonly Order[],
  mode: PaymentSheetMode = 'record',
): void {
  const orderIds = orders.map(({ id }) => id);
  usePaymentSheetState.setState(({ key }) => ({ visible: true, mode, orderIds, key: key + 1 }));
}

export function closePaymentSheet(): void {
  usePaymentSheetState.setState({ visible: false });
}
