import { calculateBalance } from '@/domain/balance';
import type { Order, Payment, PaymentRequest } from '@/domain/records';

import { StoreError } from '../StoreError';
import {
  type MutationContext,
  type Reducer,
  requireFeature,
  requirePermission,
  requireRecord,
} from './context';
import { addOrderEvent } from './orderEvents';
import { saveRecord } from './saveRecord';

type NewPayment = Pick<Payment, 'id' | 'orderId' | 'amountCents'> & Partial<Payment>;

export function requireNotCancelled(order: Order): void {
  if (order.status === 'cancelled') {
    throw new StoreError('order_cancelled', `Order ${order.id} is cancelled.`);
  }
}

function requirePayable(order: Order, amountCents: number): void {
  requireNotCancelled(order);
  const balanceCents = calculateBalance(order);
  if (amountCents > balanceCents) {
    const message = `amountCents ${amountCents} exceeds the balance of ${balanceCents}.`;
    throw new StoreError('payment_exceeds_balance', message);
  }
}

/** Expires the order's pending requests for more than `maxAmountCents`. */
export function expirePaymentRequests(
  context: MutationContext,
  order: Order,
  maxAmountCents = calculateBalance(order),
): void {
  for (const request of context.records.listBy('paymentRequests', 'orderId', order.id)) {
    if (request.status === 'pending' && request.amountCents > maxAmountCents) {
      saveRecord(context, 'paymentRequests', { id: request.id, status: 'expired' });
    }
  }
}

export function updatePaidAmount(context: MutationContext, orderId: string): Order {
  const paidCents = context.records
    .listBy('payments', 'orderId', orderId)
    .reduce((sum, payment) => (payment.voidedAt ? sum : sum + payment.amountCents), 0);
  return saveRecord(context, 'orders', { id: orderId, paidCents, updatedAt: context.time });
}

function addPayment(context: MutationContext, payment: NewPayment): void {
  const { orderId, amountCents } = payment;
  requirePayable(requireRecord(context, 'orders', orderId), amountCents);
  saveRecord(context, 'payments', { ...payment, receivedById: context.member.id });
  addOrderEvent(context, { orderId, type: 'payment_recorded', amountCents });
  expirePaymentRequests(context, updatePaidAmount(context, orderId));
}

export const recordPayment: Reducer<'recordPayment'> = (context, mutation) => {
  requirePermission(context, 'finance');
  const { paymentId, orderId, amountCents, method, paidAt } = mutation;
  if (context.records.get('payments', paymentId)) return;
  addPayment(context, { id: paymentId, orderId, amountCents, method, paidAt });
};

export const voidPayment: Reducer<'voidPayment'> = (context, { paymentId }) => {
  requirePermission(context, 'finance');
  const { orderId, amountCents, voidedAt } = requireRecord(context, 'payments', paymentId);
  if (voidedAt) return;

  saveRecord(context, 'payments', { id: paymentId, voidedAt: context.time });
  addOrderEvent(context, { orderId, type: 'payment_voided', amountCents });
  updatePaidAmount(context, orderId);
};

export const createPaymentRequest: Reducer<'createPaymentRequest'> = (context, mutation) => {
  requirePermission(context, 'finance');
  const { paymentRequestId, orderId, amountCents } = mutation;
  if (context.records.get('paymentRequests', paymentRequestId)) return;

  requireFeature(context, 'payment_requests');
  if (!context.workspace.pixKey) {
    throw new StoreError('pix_key_missing', 'The workspace has no pixKey.');
  }
  const order = requireRecord(context, 'orders', orderId);
  requirePayable(order, amountCents);
  expirePaymentRequests(context, order, 0);
  saveRecord(context, 'paymentRequests', { id: paymentRequestId, orderId, amountCents });
  addOrderEvent(context, { orderId, type: 'payment_requested', amountCents });
};

function requirePending(status: PaymentRequest['status']): void {
  if (status !== 'pending') {
    throw new StoreError('payment_request_not_pending', `The payment request is ${status}.`);
  }
}

function getPaymentRequest(context: MutationContext, paymentRequestId: string): PaymentRequest {
  requirePermission(context, 'finance');
  return requireRecord(context, 'paymentRequests', paymentRequestId);
}

export const confirmPaymentRequest: Reducer<'confirmPaymentRequest'> = (context, mutation) => {
  const { id, orderId, amountCents, status } = getPaymentRequest(
    context,
    mutation.paymentRequestId,
  );
  if (status === 'paid') return;

  requirePending(status);
  saveRecord(context, 'paymentRequests', { id, status: 'paid' });
  addPayment(context, {
    id: mutation.paymentId,
    orderId,
    amountCents,
    method: 'link',
    paidAt: context.time,
    paymentRequestId: id,
  });
};

export const cancelPaymentRequest: Reducer<'cancelPaymentRequest'> = (context, mutation) => {
  const { id, status } = getPaymentRequest(context, mutation.paymentRequestId);
  if (status === 'expired') return;

  requirePending(status);
  saveRecord(context, 'paymentRequests', { id, status: 'expired' });
};
