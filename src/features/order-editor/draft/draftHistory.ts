/**
 * The draft on screen is `manualDraft` with the changes of `fills` applied over it. A manual edit
 * goes into `manualDraft` and takes its field out of every fill. Undo AI therefore only has to set
 * the fills aside, and cannot lose what the user typed.
 */

import { z } from 'zod';

import { captureSchema } from '@/features/ai-fill/capture';

import { applyChange, draftChangeSchema, getFieldKey, type DraftChange } from './draftChanges';
import { orderDraftSchema, type OrderDraft } from './orderDraft';

const fillSchema = z.object({
  id: z.string(),
  capture: captureSchema,
  transcript: z.string(),
  /** The parts of `transcript` that became operations. */
  sourceTexts: z.string().array(),
  snapshotBefore: orderDraftSchema,
  changes: draftChangeSchema.array(),
});
export type Fill = z.infer<typeof fillSchema>;

export const draftHistorySchema = z.object({
  manualDraft: orderDraftSchema,
  /** The unsaved fills in effect, oldest first. */
  fills: fillSchema.array(),
  /** The fills that each undo set aside, latest undo last. */
  redoStack: fillSchema.array().array(),
});
type DraftHistory = z.infer<typeof draftHistorySchema>;

/** The fields that no fill changes. */
export type DraftDetails = Omit<OrderDraft, DraftChange['field']>;

export type HistoryAction =
  | { type: 'edit'; changes: DraftChange[] }
  | { type: 'editDetails'; details: Partial<DraftDetails> }
  | { type: 'restoreItem'; itemId: string; historyBefore: DraftHistory }
  | { type: 'applyFill'; fill: Fill; replacedFillId?: string }
  | { type: 'undoAllFills' }
  | { type: 'undoLatestFill' }
  | { type: 'redoFills' };

export function createHistory(draft: OrderDraft): DraftHistory {
  return { manualDraft: draft, fills: [], redoStack: [] };
}

export function selectDraft(history: DraftHistory, excludedFillId?: string): OrderDraft {
  const fills = history.fills.filter((fill) => fill.id !== excludedFillId);
  return fills.flatMap((fill) => fill.changes).reduce(applyChange, history.manualDraft);
}

/** Maps the key of each AI-filled field to its index in the last fill that set it. */
export function mapAiFilledIndexes(fills: readonly Fill[]): Map<string, number> {
  const indexes = new Map<string, number>();
  for (const { changes } of fills) {
    changes.forEach((change, index) => {
      if (change.value === null) indexes.delete(getFieldKey(change));
      else indexes.set(getFieldKey(change), index);
    });
  }
  return indexes;
}

/** Applies `changes` to the manual draft, and gives every fill the changes from `getChanges`. */
function rewriteHistory(
  history: DraftHistory,
  changes: DraftChange[],
  getChanges: (fill: Fill) => DraftChange[],
): DraftHistory {
  const rewriteFill = (fill: Fill): Fill => ({ ...fill, changes: getChanges(fill) });
  return {
    manualDraft: changes.reduce(applyChange, history.manualDraft),
    fills: history.fills.map(rewriteFill),
    redoStack: history.redoStack.map((fills) => fills.map(rewriteFill)),
  };
}

function applyManualChanges(history: DraftHistory, changes: DraftChange[]): DraftHistory {
  const editedKeys = new Set(changes.map(getFieldKey));
  return rewriteHistory(history, changes, (fill) =>
    fill.changes.filter((change) => !editedKeys.has(getFieldKey(change))),
  );
}

/** Reverts the removal of a line. A line that came from a fill belongs to that fill again. */
function restoreItem(history: DraftHistory, id: string, historyBefore: DraftHistory): DraftHistory {
  const value = historyBefore.manualDraft.items.find((item) => item.id === id) ?? null;
  return rewriteHistory(history, [{ field: 'items', id, value }], (fill) => {
    const changesBefore = historyBefore.fills.find((other) => other.id === fill.id)?.changes ?? [];
    return [...fill.changes, ...changesBefore.filter((change) => getFieldKey(change) === id)];
  });
}

function undoFillsFrom(history: DraftHistory, startIndex: number): DraftHistory {
  if (history.fills.length === 0) return history;
  return {
    ...history,
    fills: history.fills.slice(0, startIndex),
    redoStack: [...history.redoStack, history.fills.slice(startIndex)],
  };
}

export function reduceHistory(history: DraftHistory, action: HistoryAction): DraftHistory {
  switch (action.type) {
    case 'edit':
      return applyManualChanges(history, action.changes);
    case 'editDetails':
      return { ...history, manualDraft: { ...history.manualDraft, ...action.details } };
    case 'restoreItem':
      return restoreItem(history, action.itemId, action.historyBefore);
    case 'applyFill': {
      const keptFills = history.fills.filter((fill) => fill.id !== action.replacedFillId);
      return { ...history, fills: [...keptFills, action.fill], redoStack: [] };
    }
    case 'undoAllFills':
      return undoFillsFrom(history, 0);
    case 'undoLatestFill':
      return undoFillsFrom(history, history.fills.length - 1);
    case 'redoFills':
      return {
        ...history,
        fills: [...history.fills, ...(history.redoStack.at(-1) ?? [])],
        redoStack: history.redoStack.slice(0, -1),
      };
  }
}
