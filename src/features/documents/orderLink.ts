import { ApiError, CONNECTION_ERROR_CODE } from '@/api/ApiError';
import { StoreError } from '@/store/StoreError';
import type { DataLayer } from '@/sync/DataLayer';

import { getDocumentKind, readOrderContext, type OrderContext } from './orderContext';

export interface OrderLink extends OrderContext {
  linkUrl: string;
}

const UPLOAD_TIMEOUT_MS = 5000;

/** Uploads stop behind the messenger, so photos that were just taken get a moment to finish. */
async function waitForUploads({ store, engine }: DataLayer, orderId: string): Promise<void> {
  const hasUnsentFile = store.records
    .listBy('attachments', 'orderId', orderId)
    .some(({ id, internal, uploaded }) => !internal && !uploaded && store.files.get(id));
  if (!hasUnsentFile) return;

  await Promise.race([
    engine.uploadNow().catch(() => undefined),
    new Promise((resolve) => setTimeout(resolve, UPLOAD_TIMEOUT_MS)),
  ]);
}

/** Resolves once the link shows the order as this phone does. */
export async function syncOrderLink(dataLayer: DataLayer, orderId: string): Promise<OrderLink> {
  if (!dataLayer.state.getState().isOnline) {
    throw new ApiError(CONNECTION_ERROR_CODE, 'The phone is offline.');
  }
  await dataLayer.syncNow();
  await waitForUploads(dataLayer, orderId);

  const { store } = dataLayer;
  const context = readOrderContext(store, orderId);
  const { linkUrl } = context.order;
  const hasUnconfirmedEdit = store.state
    .getState()
    .outbox.some(({ mutation }) => mutation.type === 'saveOrder' && mutation.order.id === orderId);
  if (!linkUrl || hasUnconfirmedEdit) {
    throw new StoreError('link_outdated', `Order ${orderId} has an edit that the server lacks.`);
  }
  if (context.order.status === 'cancelled') {
    throw new StoreError('order_cancelled', `Order ${orderId} is cancelled.`);
  }
  return { ...context, linkUrl };
}

/** Moves a quote to "await approval". Any other order, a drop-off included, keeps its step. */
export async function markQuoteSent(dataLayer: DataLayer, context: OrderContext): Promise<void> {
  if (getDocumentKind(context) !== 'quote') return;
  await dataLayer.store.dispatch({ type: 'markOrderSent', orderId: context.order.id });
  // Automatic syncing stops behind the messenger, and this must arrive before the customer's
  // answer. After a failure it waits in the outbox.
  dataLayer.syncNow().catch(() => undefined);
}
