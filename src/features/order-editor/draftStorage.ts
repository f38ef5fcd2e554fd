/** Unsaved editor states, kept on the phone so that they survive the app being killed. */

import type { Store } from '@/store/Store';
import { TaskQueue } from '@/store/storage/TaskQueue';

import { editorStateSchema, type EditorState } from './draft/editorState';

/** One state for each order, the last edited first. */
export const DRAFTS_SLOT = { name: 'orderDrafts', schema: editorStateSchema.array() };

const draftQueue = new TaskQueue();

export function readStoredDrafts({ localValues }: Store): Promise<EditorState[]> {
  return draftQueue.run(async () => (await localValues.read(DRAFTS_SLOT)) ?? []);
}

/** A null `state` removes the draft of `orderId`. */
export function writeStoredDraft(
  { localValues }: Store,
  orderId: string,
  state: EditorState | null,
): Promise<void> {
  return draftQueue.run(async () => {
    const states = (await localValues.read(DRAFTS_SLOT)) ?? [];
    const otherStates = states.filter((other) => other.orderId !== orderId);
    await localValues.write(DRAFTS_SLOT, state ? [state, ...otherStates] : otherStates);
  });
}
