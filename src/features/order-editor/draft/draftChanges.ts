/** A change replaces one whole field that AI can fill, whether a fill or the user made it. */

import { z } from 'zod';

import {
  addedNoteSchema,
  draftAssetSchema,
  draftCustomerSchema,
  draftItemSchema,
  type DraftItem,
  type OrderDraft,
} from './orderDraft';

/** For a line or a note, a null `value` removes the row. */
export const draftChangeSchema = z.discriminatedUnion('field', [
  z.object({ field: z.literal('customer'), value: draftCustomerSchema.nullable() }),
  z.object({ field: z.literal('asset'), value: draftAssetSchema.nullable() }),
  z.object({ field: z.literal('discountCents'), value: z.number() }),
  z.object({ field: z.literal('items'), id: z.string(), value: draftItemSchema.nullable() }),
  z.object({ field: z.literal('addedNotes'), id: z.string(), value: addedNoteSchema.nullable() }),
]);
export type DraftChange = z.infer<typeof draftChangeSchema>;

/** Identifies what a change replaces: a row by its id, any other field by its name. */
export function getFieldKey(change: DraftChange): string {
  return 'id' in change ? change.id : change.field;
}

export function buildItemChange(item: DraftItem): DraftChange {
  return { field: 'items', id: item.id, value: item };
}

/** Returns the value in `draft` that `change` would replace. */
export function getReplacedValue(draft: OrderDraft, change: DraftChange): DraftChange['value'] {
  if (!('id' in change)) return draft[change.field];
  return draft[change.field].find((row) => row.id === change.id) ?? null;
}

function replaceRow<Row extends { id: string; position: number }>(
  rows: Row[],
  { id, value }: { id: string; value: Row | null },
): Row[] {
  const otherRows = rows.filter((row) => row.id !== id);
  if (!value) return otherRows;
  return [...otherRows, value].sort(
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}

export function applyChange(draft: OrderDraft, change: DraftChange): OrderDraft {
  switch (change.field) {
    case 'items':
      return { ...draft, items: replaceRow(draft.items, change) };
    case 'addedNotes':
      return { ...draft, addedNotes: replaceRow(draft.addedNotes, change) };
    default:
      return { ...draft, [change.field]: change.value };
  }
}

export function getNextPosition(rows: readonly { position: number }[]): number {
  return (rows.at(-1)?.position ?? -1) + 1;
}
