/** Builds the one `saveOrder` mutation of a Save, with only what the editor changed. */

import type { MutationInput } from '@/domain/mutations';
import { pickChangedFields } from '@/domain/patches';
import type { AssetKind } from '@/domain/records';
import { StoreError } from '@/store/StoreError';
import type { RecordReader } from '@/store/records/RecordSet';

import { getFieldKey } from './draftChanges';
import { selectDraft, type Fill } from './draftHistory';
import type { EditorState } from './editorState';
import { EMPTY_DRAFT, itemFieldsSchema, type AddedNote, type OrderDraft } from './orderDraft';

type SaveOrder = MutationInput<'saveOrder'>;
type Patch<Row> = Partial<Row> & { id: string };

const FILL_SOURCES = { audio: 'voice', image: 'photo', text: 'text' } as const;

interface SaveEnvironment {
  records: RecordReader;
  assetKind: AssetKind;
  /** The time of the Save, which new records take. */
  createdAt: string;
}

/** Returns the id and the fields of `row` that differ from `before`, or undefined when none does. */
function buildPatch<Row extends { id: string }>(before: Row, row: Row): Patch<Row> | undefined {
  const changedFields = pickChangedFields(before, row);
  return Object.keys(changedFields).length > 0 ? { ...changedFields, id: row.id } : undefined;
}

function omitIfEmpty<Value>(values: Value[]): Value[] | undefined {
  return values.length > 0 ? values : undefined;
}

function diffRows<Row extends { id: string }>(
  rowsBefore: Row[],
  rows: Row[],
): { patches?: Patch<Row>[]; removedIds?: string[] } {
  const patches = rows.flatMap((row) => {
    const before = rowsBefore.find(({ id }) => id === row.id);
    return before ? (buildPatch(before, row) ?? []) : row;
  });
  const removedRows = rowsBefore.filter((before) => !rows.some(({ id }) => id === before.id));
  return {
    patches: omitIfEmpty(patches),
    removedIds: omitIfEmpty(removedRows.map(({ id }) => id)),
  };
}

function joinNotes(draft: OrderDraft, visibility: AddedNote['visibility']): string {
  const addedNotes = draft.addedNotes.filter((note) => note.visibility === visibility);
  const texts = [draft[`${visibility}Notes`], ...addedNotes.map((note) => note.text)];
  return texts
    .map((text) => text.trim())
    .filter(Boolean)
    .join('\n');
}

function getOrderFields(id: string, draft: OrderDraft): SaveOrder['order'] {
  return {
    id,
    customerId: draft.customer?.id ?? null,
    assetId: draft.asset?.id ?? null,
    assigneeId: draft.assigneeId,
    discountCents: draft.discountCents,
    customerNotes: joinNotes(draft, 'customer'),
    internalNotes: joinNotes(draft, 'internal'),
  };
}

/** Creates a proposed customer. An existing one only gains a phone that it lacked. */
function buildCustomerPatch(
  { customer }: OrderDraft,
  { records, createdAt }: SaveEnvironment,
): SaveOrder['customer'] {
  if (!customer) return undefined;
  const { id, name, phone } = customer;
  const record = records.get('customers', id);
  if (!record) return { id, name, phone, createdAt };
  return buildPatch(record, { ...record, phone: record.phone ?? phone });
}

/** Creates a proposed asset. An existing one only gains the fields that it lacked. */
function buildAssetPatch(
  { asset, customer }: OrderDraft,
  { records, assetKind, createdAt }: SaveEnvironment,
): SaveOrder['asset'] {
  if (!asset) return undefined;
  const { id, label, plate, serial } = asset;
  const customerId = customer?.id ?? null;
  const record = records.get('assets', id);
  if (!record) return { id, label, plate, serial, customerId, kind: assetKind, createdAt };
  return buildPatch(record, {
    ...record,
    label: record.label || label,
    plate: record.plate ?? plate,
    serial: record.serial ?? serial,
    customerId: record.customerId ?? customerId,
  });
}

function buildFillRecord(fill: Fill): NonNullable<SaveOrder['aiFills']>[number] {
  const fieldsFilled = [...new Set(fill.changes.map(getFieldKey))];
  const isCorrection = fill.snapshotBefore.items.some(({ id }) => fieldsFilled.includes(id));
  return {
    id: fill.id,
    source: isCorrection ? 'correction' : FILL_SOURCES[fill.capture.type],
    snapshotBefore: fill.snapshotBefore,
    fieldsFilled,
  };
}

/** Whether the lines or the discount, which the customer approves, differ between two drafts. */
export function isQuoteChanged(before: OrderDraft, after: OrderDraft): boolean {
  const serializeQuote = ({ discountCents, items }: OrderDraft): string =>
    JSON.stringify([discountCents, items], ['id', 'type', 'name', 'qty', 'unit', 'unitPriceCents']);
  return serializeQuote(before) !== serializeQuote(after);
}

export function buildSaveMutation(state: EditorState, environment: SaveEnvironment): SaveOrder {
  const { orderId: id, isNewOrder, history } = state;
  const order = environment.records.get('orders', id);
  if (!isNewOrder && !order) throw new StoreError('not_found', `Order ${id} was deleted.`);

  const draft = selectDraft(history);
  const before = isNewOrder ? EMPTY_DRAFT : state.initialDraft;
  const items = diffRows(
    itemFieldsSchema.array().parse(before.items),
    itemFieldsSchema.array().parse(draft.items),
  );
  const checklist = diffRows(before.checklist, draft.checklist);
  const attachments = diffRows(before.attachments, draft.attachments);

  return {
    type: 'saveOrder',
    order: {
      id,
      createdAt: isNewOrder ? environment.createdAt : undefined,
      ...buildPatch(getOrderFields(id, before), getOrderFields(id, draft)),
    },
    baseStatus: order?.status,
    customer: buildCustomerPatch(draft, environment),
    asset: buildAssetPatch(draft, environment),
    items: items.patches,
    removedItemIds: items.removedIds,
    checklistEntries: checklist.patches,
    removedChecklistEntryIds: checklist.removedIds,
    attachments: attachments.patches,
    removedAttachmentIds: attachments.removedIds,
    aiFills: omitIfEmpty(history.fills.map(buildFillRecord)),
  };
}
