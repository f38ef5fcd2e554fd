import type { MutationInput } from '@/domain/mutations';
import { canTransition } from '@/domain/orderStatus';
import type { Order, OrderStatus } from '@/domain/records';
import type { Store } from '@/store/Store';
import { StoreError } from '@/store/StoreError';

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

async function applyChange(store: Store, orderId: string, change: BulkChange): Promise<BulkResult> {
  // Read again, since a sync may have changed or deleted the order after it was selected.
  const order = store.records.get('orders', orderId);
  if (!order) throw new StoreError('not_found', `Order ${orderId} was deleted.`);
  if (order[change.field] === change.value) return { order, outcome: 'unchanged' };
  if (!canApplyChange(order, change)) return { order, outcome: 'not_allowed' };

  await store.dispatch(buildMutation(orderId, change));
  return { order, outcome: 'changed' };
}

/** Applies `change` to each order separately, so that one failure does not stop the others. */
export function applyBulkChange(
  store: Store,
  orders: readonly Order[],
  change: BulkChange,
): Promise<BulkResult[]> {
  return Promise.all(
    orders.map((order) =>
      applyChange(store, order.id, change).catch((error): BulkResult => ({
        order,
        outcome: 'failed',
        error,
      })),
    ),
  );
}
