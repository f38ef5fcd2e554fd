import type { MutationInput } from '@/domain/mutations';
import { canTransition } from '@/domain/orderStatus';
import type { Order, OrderStatus } from '@/domain/records';
import type { Store } from '@/store/Store';

export type BulkChange =
  | { field: 'status'; value: OrderStatus }
  | { field: 'stageId' | 'assigneeId'; value: string | null };

export interface BulkResult {
  /** The order as it was before the change. */
  order: Order;
  /** `not_allowed` means that the order's status rules the change out. */
  outcome: 'changed' | 'unchanged' | 'not_allowed' | 'failed';
  error?: unknown;
}

export function canApplyChange({ status }: Order, change: BulkChange): boolean {
  return change.field === 'status' ? canTransition(status, change.value) : status !== 'cancelled';
}

function buildMutation(orderId: string, { field, value }: BulkChange): MutationInput {
  return field === 'status'
    ? { type: 'transitionOrder', orderId, status: value }
    : { type: 'saveOrder', order: { id: orderId, [field]: value } };
}

/** Applies `change` to each order separately, so that one failure does not stop the others. */
export function applyBulkChange(
  dispatch: Store['dispatch'],
  orders: readonly Order[],
  change: BulkChange,
): Promise<BulkResult[]> {
  return Promise.all(
    orders.map(async (order): Promise<BulkResult> => {
      if (order[change.field] === change.value) return { order, outcome: 'unchanged' };
      if (!canApplyChange(order, change)) return { order, outcome: 'not_allowed' };
      try {
        await dispatch(buildMutation(order.id, change));
        return { order, outcome: 'changed' };
      } catch (error) {
        return { order, outcome: 'failed', error };
      }
    }),
  );
}
