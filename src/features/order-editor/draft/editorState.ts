import { z } from 'zod';

import type { Order } from '@/domain/records';
import { captureSchema } from '@/features/ai-fill/capture';
import type { RecordReader } from '@/store/records/RecordSet';

import { applyChange } from './draftChanges';
import { createHistory, draftHistorySchema, selectDraft } from './draftHistory';
import { applyCatalogPrice } from './draftItems';
import type { DraftEnvironment } from './fillChanges';
import { EMPTY_DRAFT, isSameDraft, orderDraftSchema, type OrderDraft } from './orderDraft';
import { buildPickedCustomerChanges } from './partyChanges';

/** A capture that has not become a fill: it is in flight, or it failed. */
const pendingCaptureSchema = z.object({
  id: z.string(),
  capture: captureSchema,
  /** The fill whose transcript this capture corrects. */
  replacedFillId: z.string().optional(),
  /** An error code, or the outcome of a response with no operations. */
  failureCode: z.string(),
  /** What was heard or read, once a response has arrived. */
  transcript: z.string().optional(),
});
export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

/** Everything that the editor needs to continue after the app is killed. */
export const editorStateSchema = z.object({
  orderId: z.string(),
  isNewOrder: z.boolean(),
  /** The draft as the editor first opened it. */
  initialDraft: orderDraftSchema,
  history: draftHistorySchema,
  pendingCaptures: pendingCaptureSchema.array(),
  /** The ids of the files that the editor put in `store.files`. */
  fileIds: z.string().array(),
});
export type EditorState = z.infer<typeof editorStateSchema>;

export function createEditorState(
  { orderId, isNewOrder }: Pick<EditorState, 'orderId' | 'isNewOrder'>,
  initialDraft: OrderDraft,
): EditorState {
  const history = createHistory(initialDraft);
  return { orderId, isNewOrder, initialDraft, history, pendingCaptures: [], fileIds: [] };
}

export function hasDraftChanges({ history, initialDraft }: EditorState): boolean {
  return !isSameDraft(selectDraft(history), initialDraft);
}

/** The captures that the server has not answered. */
export function listUnansweredCaptures({ pendingCaptures }: EditorState): PendingCapture[] {
  return pendingCaptures.filter(({ transcript }) => transcript === undefined);
}

export function hasUnsavedWork(state: EditorState): boolean {
  return listUnansweredCaptures(state).length > 0 || hasDraftChanges(state);
}

export function loadOrderDraft(records: RecordReader, order: Order): OrderDraft {
  return orderDraftSchema.parse({
    ...order,
    customer: records.get('customers', order.customerId) ?? null,
    asset: records.get('assets', order.assetId) ?? null,
    items: records.listBy('orderItems', 'orderId', order.id),
    addedNotes: [],
    checklist: records.listBy('checklistEntries', 'orderId', order.id),
    attachments: records.listBy('attachments', 'orderId', order.id),
  });
}

/** Copies the customer, the asset and the lines. Photos, notes and discount belong to one job. */
export function duplicateOrderDraft(
  order: Order,
  { records, generateId, canEditPrices }: DraftEnvironment,
): OrderDraft {
  const { customer, asset, items } = loadOrderDraft(records, order);
  return {
    ...EMPTY_DRAFT,
    customer: records.get('customers', order.customerId)?.deletedAt ? null : customer,
    asset: records.get('assets', order.assetId)?.deletedAt ? null : asset,
    items: items.map((item) => {
      const copy = { ...item, id: generateId(), aiFilled: false };
      const catalogItem = records.get('catalogItems', item.catalogItemId);
      return canEditPrices ? copy : applyCatalogPrice(copy, catalogItem);
    }),
  };
}

export function createCustomerDraft(records: RecordReader, customerId?: string): OrderDraft {
  const customer = records.get('customers', customerId);
  if (!customer) return EMPTY_DRAFT;
  return buildPickedCustomerChanges(records, EMPTY_DRAFT, customer).reduce(
    applyChange,
    EMPTY_DRAFT,
  );
}
