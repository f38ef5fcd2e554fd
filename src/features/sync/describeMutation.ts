import { t } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import { getOrderId, type Mutation, type MutationOf, type MutationType } from '@/domain/mutations';
import { joinDetails } from '@/domain/text';
import { formatOrderNumber } from '@/features/orders/orderLabels';
import type { Formatters } from '@/locales/formatters';
import type { RecordReader } from '@/store/records/RecordSet';
import { COLLECTIONS } from '@/store/records/collections';

const ICONS: Partial<Record<MutationType, IconName>> = {
  saveOrder: 'document-text-outline',
  transitionOrder: 'flag-outline',
  markOrderSent: 'paper-plane-outline',
  recordPayment: 'cash-outline',
  voidPayment: 'cash-outline',
  confirmPaymentRequest: 'cash-outline',
  saveCustomer: 'person-outline',
  saveCatalogItem: 'pricetag-outline',
  saveAppointment: 'calendar-outline',
  updateWorkspace: 'storefront-outline',
};

export interface MutationDescription {
  icon: IconName;
  title: string;
  /** The order, customer or other record that the mutation is about. */
  subject: string;
  /** What the user entered, one line each, so that it can be entered again elsewhere. */
  details: string[];
  /** The order to open, when it is on this phone. */
  orderId?: string;
}

function describeAction(mutation: Mutation, { formatMoney }: Formatters): string {
  if (mutation.type === 'saveOrder' && mutation.order.createdAt)
    return t('sync:mutation.createOrder');
  if (mutation.type === 'transitionOrder') return t(`sync:transition.${mutation.status}`);
  const amount = 'amountCents' in mutation ? formatMoney(mutation.amountCents) : '';
  return t(`sync:mutation.${mutation.type}`, { amount });
}

function findOrderId(mutation: Mutation, records: RecordReader): string | null | undefined {
  if ('orderId' in mutation || mutation.type === 'saveOrder') return getOrderId(mutation);
  if ('paymentRequestId' in mutation)
    return records.get('paymentRequests', mutation.paymentRequestId)?.orderId;
  if ('paymentId' in mutation) return records.get('payments', mutation.paymentId)?.orderId;
  return 'records' in mutation ? mutation.records.orders?.[0]?.id : null;
}

function findRecordName(patch: { id?: string }, records: RecordReader): string | undefined {
  const record = COLLECTIONS.map((collection) => records.get(collection, patch.id)).find(Boolean);
  const fields: { id?: string; name?: string; title?: string; label?: string } = {
    ...record,
    ...patch,
  };
  return fields.name ?? fields.title ?? fields.label;
}

function describeSubject(mutation: Mutation, records: RecordReader): string {
  if ('id' in mutation) return findRecordName(mutation, records) ?? '';
  if ('patch' in mutation && 'id' in mutation.patch)
    return findRecordName(mutation.patch, records) ?? '';

  const order = records.get('orders', findOrderId(mutation, records));
  const save = mutation.type === 'saveOrder' ? mutation : undefined;
  const customer = records.get('customers', save?.order.customerId ?? order?.customerId);
  const parts = [order?.number && formatOrderNumber(order), save?.customer?.name ?? customer?.name];
  return joinDetails(parts);
}

function listOrderEdits(
  { order, items = [], removedItemIds = [], attachments = [] }: MutationOf<'saveOrder'>,
  records: RecordReader,
  { formatMoney, formatQuantity }: Formatters,
): string[] {
  const itemLines = items.map((patch) => {
    const {
      name,
      qty = '1',
      unitPriceCents = 0,
    } = { ...records.get('orderItems', patch.id), ...patch };
    return name && `${name}: ${formatQuantity(qty)} × ${formatMoney(unitPriceCents)}`;
  });
  const removalLines = removedItemIds.map((id) => {
    const name = records.get('orderItems', id)?.name;
    return name && t('sync:detail.removedItem', { name });
  });
  const lines = [
    ...itemLines,
    ...removalLines,
    order.discountCents && t('sync:detail.discount', { amount: formatMoney(order.discountCents) }),
    attachments.length > 0 && t('sync:detail.files', { count: attachments.length }),
    order.customerNotes,
    order.internalNotes,
  ];
  return lines.flatMap((line) => line || []);
}

/** Says what a mutation does, in the user's words. */
export function describeMutation(
  mutation: Mutation,
  records: RecordReader,
  formatters: Formatters,
): MutationDescription {
  const defaultIcon = mutation.type.startsWith('delete') ? 'trash-outline' : 'create-outline';
  return {
    icon: ICONS[mutation.type] ?? defaultIcon,
    title: describeAction(mutation, formatters),
    subject: describeSubject(mutation, records),
    details: mutation.type === 'saveOrder' ? listOrderEdits(mutation, records, formatters) : [],
    orderId: records.get('orders', findOrderId(mutation, records))?.id,
  };
}
