/** Decides what the editor starts with: a stored draft, a saved order, a copy or a blank order. */

import type { Store } from '@/store/Store';
import { StoreError } from '@/store/StoreError';

import { Editor, getDraftEnvironment } from './Editor';
import { selectDraft } from './draft/draftHistory';
import {
  createCustomerDraft,
  createEditorState,
  duplicateOrderDraft,
  hasDraftChanges,
  hasUnsavedWork,
  loadOrderDraft,
  type EditorState,
} from './draft/editorState';
import { readStoredDrafts } from './draftStorage';
import type { OrderEditorParams } from './editorParams';

function createInitialState(store: Store, params: OrderEditorParams): EditorState {
  const { records, member, dependencies } = store;
  if (params.orderId) {
    const order = records.get('orders', params.orderId);
    if (!order) throw new StoreError('not_found', `Order ${params.orderId} does not exist.`);
    return createEditorState(
      { orderId: order.id, isNewOrder: false },
      loadOrderDraft(records, order),
    );
  }

  const duplicatedOrder = records.get('orders', params.duplicateOrderId);
  const draft = duplicatedOrder
    ? duplicateOrderDraft(duplicatedOrder, getDraftEnvironment(store))
    : createCustomerDraft(records, params.customerId);
  return createEditorState(
    { orderId: dependencies.generateId(), isNewOrder: true },
    { ...draft, assigneeId: member?.role === 'tech' ? member.id : null },
  );
}

/** The drafts of orders that were never saved. The app may be killed just after a Save. */
export function listNewOrderDrafts({ records }: Store, states: EditorState[]): EditorState[] {
  return states.filter(
    (state) => state.isNewOrder && !records.get('orders', state.orderId) && hasUnsavedWork(state),
  );
}

function findStoredState(
  store: Store,
  states: EditorState[],
  { orderId, customerId, ...contentParams }: OrderEditorParams,
): EditorState | undefined {
  if (orderId) return states.find((state) => state.orderId === orderId && !state.isNewOrder);
  // An order that starts with content of its own is another job, so the stored draft waits.
  if (Object.values(contentParams).some(Boolean)) return undefined;
  return listNewOrderDrafts(store, states).find(
    ({ history }) => !customerId || selectDraft(history).customer?.id === customerId,
  );
}

export async function openEditor(
  store: Store,
  params: OrderEditorParams,
  { restoreDraft } = { restoreDraft: true },
): Promise<Editor> {
  const [storedStates] = await Promise.all([readStoredDrafts(store), store.loadHistory()]);
  const initialState = createInitialState(store, params);
  const storedState = restoreDraft ? findStoredState(store, storedStates, params) : undefined;
  if (!storedState) return new Editor(store, initialState, false);

  // A state that only kept captures starts from the order as it is now.
  const { orderId, pendingCaptures, fileIds } = storedState;
  const state = hasDraftChanges(storedState)
    ? storedState
    : { ...initialState, orderId, pendingCaptures, fileIds };
  return new Editor(store, state, hasDraftChanges(state));
}
