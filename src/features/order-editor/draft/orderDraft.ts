/** An order as the editor holds it. The schemas validate a draft that is read from storage. */

import { z } from 'zod';

import { attachmentFieldsSchema } from '@/features/attachments/attachment';
import { checklistEntryFieldsSchema } from '@/features/checklists/checklist';

/** The records that matched equally well. Present until the user picks one. */
const candidateIds = z.string().array().optional();

/** A customer whose `id` has no record is a proposal, which Save creates. */
export const draftCustomerSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  candidateIds,
  /** The words that were said, when they are only part of `name`. */
  partialName: z.string().optional(),
});

/** An asset whose `id` has no record is a proposal, which Save creates. */
export const draftAssetSchema = z.object({
  id: z.string(),
  label: z.string(),
  plate: z.string().nullable(),
  serial: z.string().nullable(),
  candidateIds,
});

/** The fields of a line that are saved with the order. */
export const itemFieldsSchema = z.object({
  id: z.string(),
  catalogItemId: z.string().nullable(),
  type: z.enum(['service', 'part']),
  name: z.string(),
  qty: z.string(),
  unit: z.string(),
  unitPriceCents: z.number(),
  priceMissing: z.boolean(),
  aiFilled: z.boolean(),
  position: z.number(),
});

export const draftItemSchema = itemFieldsSchema.extend({
  candidateIds,
  /** The price before the latest correction. */
  previousUnitPriceCents: z.number().optional(),
  /** How the line was named in the capture, and the catalog item that the fill matched it to. */
  recognition: z.object({ phrase: z.string(), catalogItemId: z.string().nullable() }).optional(),
});

/** A note from a fill. It stays apart from the typed notes until Save, so that it can be undone. */
export const addedNoteSchema = z.object({
  id: z.string(),
  visibility: z.enum(['customer', 'internal']),
  text: z.string(),
  position: z.number(),
});

export const orderDraftSchema = z.object({
  customer: draftCustomerSchema.nullable(),
  asset: draftAssetSchema.nullable(),
  items: draftItemSchema.array(),
  discountCents: z.number(),
  addedNotes: addedNoteSchema.array(),
  assigneeId: z.string().nullable(),
  customerNotes: z.string(),
  internalNotes: z.string(),
  checklist: checklistEntryFieldsSchema.array(),
  attachments: attachmentFieldsSchema.array(),
});

export type DraftCustomer = z.infer<typeof draftCustomerSchema>;
export type DraftAsset = z.infer<typeof draftAssetSchema>;
export type DraftItem = z.infer<typeof draftItemSchema>;
export type AddedNote = z.infer<typeof addedNoteSchema>;
export type OrderDraft = z.infer<typeof orderDraftSchema>;

export const EMPTY_DRAFT: OrderDraft = {
  customer: null,
  asset: null,
  items: [],
  discountCents: 0,
  addedNotes: [],
  assigneeId: null,
  customerNotes: '',
  internalNotes: '',
  checklist: [],
  attachments: [],
};

export function isSameDraft(first: OrderDraft, second: OrderDraft): boolean {
  // Parsing puts the keys in the schema's order.
  const serializeDraft = (draft: OrderDraft): string =>
    JSON.stringify(orderDraftSchema.parse(draft));
  return first === second || serializeDraft(first) === serializeDraft(second);
}

/** The assignee does not count: a new order starts with one. */
export function isBlankDraft(draft: OrderDraft): boolean {
  return isSameDraft({ ...draft, assigneeId: null }, EMPTY_DRAFT);
}

/** Returns the name of the first field that still offers candidates, or null. */
export function findAmbiguousName({ customer, asset, items }: OrderDraft): string | null {
  if (customer?.candidateIds) return customer.name;
  if (asset?.candidateIds) return asset.label || (asset.plate ?? asset.serial ?? '');
  return items.find((item) => item.candidateIds)?.name ?? null;
}
