import { z } from 'zod';

import { isSameName } from '@/domain/search';

export const CHECKLIST_STATES = ['ok', 'fail', 'na'] as const;
export type ChecklistState = (typeof CHECKLIST_STATES)[number];

const LIST_MARKER_PATTERN = /^([-*•]|\d+[.)])\s+/;

export const checklistEntryFieldsSchema = z.object({
  id: z.string(),
  item: z.string(),
  state: z.enum(CHECKLIST_STATES).nullable(),
  note: z.string(),
  position: z.number(),
});
export type ChecklistEntryFields = z.infer<typeof checklistEntryFieldsSchema>;

/** Appends an unanswered entry for each of `items` that the checklist lacks. */
export function appendChecklistItems(
  entries: readonly ChecklistEntryFields[],
  items: readonly string[],
  generateId: () => string,
): ChecklistEntryFields[] {
  const firstPosition = (entries.at(-1)?.position ?? -1) + 1;
  const newEntries = items
    .filter((item) => !entries.some((entry) => isSameName(entry.item, item)))
    .map((item, index) => ({
      id: generateId(),
      item,
      state: null,
      note: '',
      position: firstPosition + index,
    }));
  return [...entries, ...newEntries];
}

/** Reads one item from each line of typed or pasted text, without list markers or repeats. */
export function parseChecklistItems(text: string): string[] {
  const items = text.split(/[\r\n]+/).map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''));
  return items.filter(
    (item, index) => item && items.findIndex((other) => isSameName(other, item)) === index,
  );
}
