import type { TFunction } from 'i18next';

import type {
  Asset,
  ChecklistEntry,
  Customer,
  Order,
  OrderItem,
  Payment,
  PaymentRequest,
  Workspace,
} from '@/domain/records';
import { createFormatters, type Formatters } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';
import type { Store } from '@/store/Store';
import { StoreError } from '@/store/StoreError';

/** What a message or a document about one order is written from. */
export interface OrderContext extends Formatters {
  /** Like the formatters, it uses the workspace's language for customers, not the app's. */
  t: TFunction<['documents', 'common', 'checklists']>;
  currentTime: Date;
  workspace: Workspace;
  order: Order;
  customer: Customer | undefined;
  asset: Asset | undefined;
  items: readonly OrderItem[];
  checklist: readonly ChecklistEntry[];
  payments: readonly Payment[];
  pendingRequest: PaymentRequest | undefined;
}

export function readOrderContext(store: Store, orderId: string): OrderContext {
  const { records, workspace } = store;
  const order = records.get('orders', orderId);
  if (!order || !workspace) throw new StoreError('not_found', `Order ${orderId} does not exist.`);

  const { locale, currency, timeZone } = workspace;
  return {
    ...createFormatters({ locale, currency, timeZone }),
    t: i18n.getFixedT(locale, ['documents', 'common', 'checklists']),
    currentTime: store.dependencies.getCurrentTime(),
    workspace,
    order,
    customer: records.get('customers', order.customerId),
    asset: records.get('assets', order.assetId),
    items: records.listBy('orderItems', 'orderId', orderId),
    checklist: records.listBy('checklistEntries', 'orderId', orderId),
    payments: records.listBy('payments', 'orderId', orderId),
    pendingRequest: records
      .listBy('paymentRequests', 'orderId', orderId)
      .find(({ status }) => status === 'pending'),
  };
}

/** How the order presents itself to the customer. */
export function getDocumentKind({
  order,
  items,
}: Pick<OrderContext, 'order' | 'items'>): 'dropOff' | 'quote' | 'order' {
  if (items.length === 0) return 'dropOff';
  return order.status === 'quote' ? 'quote' : 'order';
}
