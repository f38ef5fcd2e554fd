import { canTransition, PROGRESS_STATUSES } from '@/domain/orderStatus';
import { isActiveInvoice, type OrderStatus } from '@/domain/records';

import { StoreError } from '../StoreError';
import { type Reducer, requireOwner, requirePermission, requireRecord } from './context';
import { addOrderEvent } from './orderEvents';
import { expirePaymentRequests, requireNotCancelled } from './payments';
import { saveRecord } from './saveRecord';
import { ORDER_ROW_COLLECTIONS } from '../records/collections';

const TRANSITION_EFFECTS = {
  approved: { eventType: 'approved', timeField: 'approvedAt' },
  in_progress: { eventType: 'started', timeField: 'startedAt' },
  completed: { eventType: 'completed', timeField: 'completedAt' },
  cancelled: { eventType: 'cancelled', timeField: 'cancelledAt' },
} as const;

export const NO_REJECTION = { rejectedAt: null, rejectionComment: '' };

/** Whether an order in `status` is at `target` or past it, as when two phones take one step. */
function hasReached(status: OrderStatus, target: OrderStatus): boolean {
  const targetIndex = PROGRESS_STATUSES.indexOf(target);
  return status === target || (targetIndex > 0 && PROGRESS_STATUSES.indexOf(status) > targetIndex);
}

export const transitionOrder: Reducer<'transitionOrder'> = (context, { orderId, status }) => {
  const order = requireRecord(context, 'orders', orderId);
  if (hasReached(order.status, status)) return;
  if (status === 'quote' || !canTransition(order.status, status)) {
    throw new StoreError('invalid_transition', `No transition from ${order.status} to ${status}.`);
  }

  const { eventType, timeField } = TRANSITION_EFFECTS[status];
  const isApproval = status === 'approved';
  const savedOrder = saveRecord(context, 'orders', {
    id: orderId,
    status,
    [timeField]: context.time,
    updatedAt: context.time,
    ...(isApproval && NO_REJECTION),
  });
  const amountCents = isApproval ? order.totalCents : null;
  addOrderEvent(context, { orderId, type: eventType, amountCents });
  expirePaymentRequests(context, savedOrder);
};

export const markOrderSent: Reducer<'markOrderSent'> = (context, { orderId }) => {
  requireRecord(context, 'orders', orderId);
  const { time } = context;
  saveRecord(context, 'orders', { id: orderId, sentAt: time, updatedAt: time, ...NO_REJECTION });
  addOrderEvent(context, { orderId, type: 'sent' });
};

export const signOrder: Reducer<'signOrder'> = (
  context,
  { orderId, signaturePath, signerName },
) => {
  requireNotCancelled(requireRecord(context, 'orders', orderId));
  const signature = { signaturePath, signerName, signedAt: context.time };
  saveRecord(context, 'orders', { id: orderId, ...signature, updatedAt: context.time });
  addOrderEvent(context, { orderId, type: 'signed', comment: signerName });
};

/** Only the server generates a token, so the order has no link until it has synced. */
export const replaceLinkToken: Reducer<'replaceLinkToken'> = (context, { orderId }) => {
  requireOwner(context);
  requireRecord(context, 'orders', orderId);
  saveRecord(context, 'orders', { id: orderId, linkToken: null, linkUrl: null });
  addOrderEvent(context, { orderId, type: 'link_replaced' });
};

export const deleteOrder: Reducer<'deleteOrder'> = (context, { orderId }) => {
  requirePermission(context, 'deleting');
  const { records } = context;
  if (records.get('orders', orderId)?.paidCents) {
    throw new StoreError(
      'order_has_payments',
      `Order ${orderId} has a payment that is not voided.`,
    );
  }
  if (records.listBy('invoices', 'orderId', orderId).some(isActiveInvoice)) {
    throw new StoreError('order_has_invoice', `Order ${orderId} has an active invoice.`);
  }

  for (const collection of ORDER_ROW_COLLECTIONS) {
    records
      .listBy(collection, 'orderId', orderId)
      .forEach(({ id }) => records.remove(collection, id));
  }
  for (const { id } of records.listBy('appointments', 'orderId', orderId)) {
    saveRecord(context, 'appointments', { id, orderId: null });
  }
  records.remove('orders', orderId);
};
