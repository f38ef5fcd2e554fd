import { calculateBalance } from './balance';
import type { Order, OrderStatus } from './records';

/** The statuses of the stepper, in order. */
export const PROGRESS_STATUSES: readonly OrderStatus[] = [
  'quote',
  'approved',
  'in_progress',
  'completed',
];
export const ORDER_STATUSES: readonly OrderStatus[] = [...PROGRESS_STATUSES, 'cancelled'];

const STATUS_TRANSITIONS: Record<OrderStatus, readonly OrderStatus[]> = {
  quote: ['approved', 'cancelled'],
  approved: ['in_progress', 'cancelled'],
  in_progress: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

export function canTransition(source: OrderStatus, target: OrderStatus): boolean {
  return STATUS_TRANSITIONS[source].includes(target);
}

/** Returns the transitions that take an order from `status` to completed, in order. */
export function listRemainingStatuses(status: OrderStatus): OrderStatus[] {
  if (status === 'cancelled') return [];
  return PROGRESS_STATUSES.slice(PROGRESS_STATUSES.indexOf(status) + 1);
}

/** Whether a change of the items or the discount takes an order in `status` back to quote. */
export function isResetByPriceEdit(status: OrderStatus): boolean {
  return status !== 'quote' && status !== 'cancelled';
}

/** Home's groups, in order. */
export const NEXT_STEPS = ['send_quote', 'await_approval', 'start', 'finish', 'collect'] as const;
export type NextStep = (typeof NEXT_STEPS)[number];

/** Returns null for a cancelled order, and for a completed one with nothing to collect. */
export function getNextStep(
  order: Pick<Order, 'status' | 'sentAt' | 'totalCents' | 'paidCents'>,
): NextStep | null {
  switch (order.status) {
    case 'quote':
      return order.sentAt ? 'await_approval' : 'send_quote';
    case 'approved':
      return 'start';
    case 'in_progress':
      return 'finish';
    case 'completed':
      return calculateBalance(order) > 0 ? 'collect' : null;
    case 'cancelled':
      return null;
  }
}
