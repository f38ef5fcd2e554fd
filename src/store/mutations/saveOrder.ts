import type { MutationOf } from '@/domain/mutations';
import { hasPermission } from '@/domain/permissions';
import { getCountedMonth } from '@/domain/plans';
import type { Order } from '@/domain/records';
import { calculateTotal } from '@/domain/totals';

import { StoreError } from '../StoreError';
import {
  type MutationContext,
  type Reducer,
  requireFeature,
  requirePermission,
  requireRecord,
} from './context';
import { saveAsset, saveCustomer } from './customers';
import { NO_REJECTION } from './orderCommands';
import { addOrderEvent } from './orderEvents';
import { expirePaymentRequests, requireNotCancelled, updatePaidAmount } from './payments';
import { applyPatch, type Patch, saveRecord } from './saveRecord';

type SaveOrder = MutationOf<'saveOrder'>;
type EditableRowCollection = 'orderItems' | 'checklistEntries' | 'attachments';

const NO_SIGNATURE = { signaturePath: '', signerName: '', signedAt: null };
const NO_PROGRESS = { sentAt: null, approvedAt: null, startedAt: null, completedAt: null };

function saveRows<Name extends EditableRowCollection>(
  context: MutationContext,
  collection: Name,
  orderId: string,
  patches: Patch<Name>[] = [],
  removedIds: string[] = [],
): void {
  for (const patch of patches) {
    const isDeleted = !context.records.get(collection, patch.id) && !context.canCreate(patch.id);
    if (!isDeleted) saveRecord(context, collection, { ...patch, orderId });
  }
  removedIds.forEach((id) => context.records.remove(collection, id));
}

/** Limits a member without the price_edits permission to the catalog's price. */
function resolvePrice(context: MutationContext, patch: Patch<'orderItems'>): Patch<'orderItems'> {
  const previousItem = context.records.get('orderItems', patch.id);
  const { catalogItemId, unitPriceCents = 0, priceMissing = false } = { ...previousItem, ...patch };
  const allowedPrices = [
    previousItem?.unitPriceCents ?? 0,
    context.records.get('catalogItems', catalogItemId)?.priceCents,
  ];
  if (!allowedPrices.includes(unitPriceCents)) requirePermission(context, 'price_edits');
  return { ...patch, priceMissing: priceMissing && unitPriceCents === 0 };
}

/** Returns a value that changes exactly when the quote that the customer approves does. */
function serializeQuote({ records }: MutationContext, order: Order): string {
  const lines = records
    .listBy('orderItems', 'orderId', order.id)
    .map((item) => [item.id, item.name, item.type, item.qty, item.unit, item.unitPriceCents]);
  return JSON.stringify([order.discountCents, lines.sort()]);
}

function saveContent(context: MutationContext, mutation: SaveOrder): Order {
  const { id, customerId, assetId } = mutation.order;
  const previousOrder = context.records.get('orders', id);
  const order = applyPatch(context, 'orders', mutation.order);
  if (previousOrder && order.stageId && order.stageId !== previousOrder.stageId) {
    requireFeature(context, 'stages');
  }
  if (order.discountCents !== (previousOrder?.discountCents ?? 0)) {
    requirePermission(context, 'price_edits');
  }
  if (mutation.customer) saveCustomer(context, mutation.customer);
  if (mutation.asset) saveAsset(context, mutation.asset);
  if (customerId) requireRecord(context, 'customers', customerId);
  if (assetId) requireRecord(context, 'assets', assetId);

  const { checklistEntries, removedChecklistEntryIds } = mutation;
  const itemPatches = mutation.items?.map((patch) => resolvePrice(context, patch));
  saveRows(context, 'orderItems', id, itemPatches, mutation.removedItemIds);
  saveRows(context, 'checklistEntries', id, checklistEntries, removedChecklistEntryIds);
  saveRows(context, 'attachments', id, mutation.attachments, mutation.removedAttachmentIds);

  const items = context.records.listBy('orderItems', 'orderId', id);
  const totalCents = calculateTotal(items, order.discountCents);
  return saveRecord(context, 'orders', { ...order, totalCents, updatedAt: context.time });
}

/** `history` is what happened to a guest's order before its upload. */
function initializeOrder(context: MutationContext, order: Order, { history }: SaveOrder): void {
  const { events = [], payments = [], ...progress } = history ?? {};
  const orderId = order.id;
  saveRecord(context, 'orders', {
    id: orderId,
    ...progress,
    number: context.orderNumber,
    countedMonth: getCountedMonth(order.createdAt, context.workspace.timeZone),
    paidCents: hasPermission(context.member, 'finance') ? 0 : null,
  });

  if (events.length === 0) addOrderEvent(context, { orderId, type: 'created' });
  events.forEach((event) => addOrderEvent(context, { orderId, type: 'created', ...event }));
  payments.forEach((payment) => saveRecord(context, 'payments', { ...payment, orderId }));
  if (payments.length > 0) updatePaidAmount(context, orderId);
}

function startRevision(context: MutationContext, order: Order, { baseStatus }: SaveOrder): void {
  requireNotCancelled(order);
  saveRecord(context, 'orders', {
    id: order.id,
    revision: order.revision + 1,
    ...NO_SIGNATURE,
    ...NO_REJECTION,
  });
  expirePaymentRequests(context, order);
  if (order.status === 'quote') return;

  if (baseStatus !== order.status) {
    const message = `baseStatus is ${baseStatus}, but the order's status is ${order.status}.`;
    throw new StoreError('status_conflict', message);
  }
  saveRecord(context, 'orders', { id: order.id, status: 'quote', ...NO_PROGRESS });
  addOrderEvent(context, { orderId: order.id, type: 'reset_to_quote' });
}

export const saveOrder: Reducer<'saveOrder'> = (context, mutation) => {
  const previousOrder = context.records.get('orders', mutation.order.id);
  const previousQuote = previousOrder && serializeQuote(context, previousOrder);
  const order = saveContent(context, mutation);

  if (!previousOrder) initializeOrder(context, order, mutation);
  else if (serializeQuote(context, order) !== previousQuote)
    startRevision(context, order, mutation);
};
