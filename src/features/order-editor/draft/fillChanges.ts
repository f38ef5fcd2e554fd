/** Converts the operations of `POST /ai/fill` into changes of the draft. */

import { parseQuantity } from '@/domain/money';
import { splitSearchTerms } from '@/domain/search';
import type { FillOperation } from '@/features/ai-fill/capture';
import type { RecordReader } from '@/store/records/RecordSet';

import {
  applyChange,
  buildItemChange,
  getNextPosition,
  getReplacedValue,
  type DraftChange,
} from './draftChanges';
import { applyCatalogPrice, createItem, setItemPrice } from './draftItems';
import type { DraftAsset, DraftCustomer, DraftItem, OrderDraft } from './orderDraft';
import { buildCustomerChanges } from './partyChanges';

type OperationOf<Name extends FillOperation['op']> = Extract<FillOperation, { op: Name }>;

export interface DraftEnvironment {
  records: RecordReader;
  generateId: () => string;
  /** Without the permission, only catalog prices apply. */
  canEditPrices: boolean;
}

function getCandidateIds({ candidateIds }: { candidateIds: string[] }): string[] | undefined {
  return candidateIds.length > 0 ? candidateIds : undefined;
}

/** Returns the words of `name` that occur in `sourceText`, or else its first word. */
function extractPartialName(name: string, sourceText: string): string {
  const spokenTerms = splitSearchTerms(sourceText);
  const words = name.split(/\s+/);
  const spokenWords = words.filter((word) => spokenTerms.includes(splitSearchTerms(word).join('')));
  return spokenWords.join(' ') || (words[0] ?? name);
}

function convertCustomer(
  operation: OperationOf<'setCustomer'>,
  draft: OrderDraft,
  { records, generateId }: DraftEnvironment,
): DraftCustomer {
  const { customerId, isPartialMatch, sourceText } = operation;
  const record = records.get('customers', customerId);
  const previous = draft.customer?.id === customerId ? draft.customer : null;
  return {
    id: customerId ?? generateId(),
    name: record?.name ?? (operation.name || (operation.phone ?? sourceText)),
    phone: record?.phone ?? operation.phone ?? previous?.phone ?? null,
    candidateIds: getCandidateIds(operation),
    partialName: record && isPartialMatch ? extractPartialName(record.name, sourceText) : undefined,
  };
}

function convertAsset(
  operation: OperationOf<'setAsset'>,
  draft: OrderDraft,
  { records, generateId }: DraftEnvironment,
): DraftAsset {
  const record = records.get('assets', operation.assetId);
  // A plate photographed after the model was said completes the proposed asset.
  const isSameAsset = records.get('assets', draft.asset?.id) === record;
  const previous = isSameAsset ? draft.asset : null;
  return {
    id: operation.assetId ?? previous?.id ?? generateId(),
    label: record?.label || operation.label || (previous?.label ?? ''),
    plate: record?.plate ?? operation.plate ?? previous?.plate ?? null,
    serial: record?.serial ?? operation.serial ?? previous?.serial ?? null,
    candidateIds: getCandidateIds(operation),
  };
}

function convertAddedItem(
  operation: OperationOf<'addItem'>,
  draft: OrderDraft,
  { records, generateId, canEditPrices }: DraftEnvironment,
): DraftItem {
  const { catalogItemId, name, type } = operation;
  const catalogItem = records.get('catalogItems', catalogItemId);
  const blankItem = createItem(draft, { id: generateId(), name, type });
  const item = {
    ...blankItem,
    catalogItemId,
    qty: parseQuantity(operation.qty) ?? blankItem.qty,
    unit: catalogItem?.unit ?? blankItem.unit,
    unitPriceCents: operation.unitPriceCents,
    priceMissing: operation.priceSource === 'missing',
    aiFilled: true,
    candidateIds: getCandidateIds(operation),
    recognition: { phrase: operation.sourceText, catalogItemId },
  };
  return canEditPrices ? item : applyCatalogPrice(item, catalogItem);
}

function convertItemUpdate(
  { itemId, qty, unitPriceCents }: OperationOf<'updateItem'>,
  draft: OrderDraft,
  { canEditPrices }: DraftEnvironment,
): DraftChange[] {
  const item = draft.items.find(({ id }) => id === itemId);
  const isPriceChanged = canEditPrices && unitPriceCents !== null;
  if (!item || (qty === null && !isPriceChanged)) return [];

  const updatedItem = { ...item, qty: parseQuantity(qty ?? '') ?? item.qty, aiFilled: true };
  return [
    buildItemChange(isPriceChanged ? setItemPrice(updatedItem, unitPriceCents) : updatedItem),
  ];
}

function convertOperation(
  operation: FillOperation,
  draft: OrderDraft,
  environment: DraftEnvironment,
): DraftChange[] {
  const { records, generateId, canEditPrices } = environment;
  switch (operation.op) {
    case 'setCustomer':
      return buildCustomerChanges(records, draft, convertCustomer(operation, draft, environment));
    case 'setAsset':
      return [{ field: 'asset', value: convertAsset(operation, draft, environment) }];
    case 'addItem':
      return [buildItemChange(convertAddedItem(operation, draft, environment))];
    case 'updateItem':
      return convertItemUpdate(operation, draft, environment);
    case 'removeItem':
      return [{ field: 'items', id: operation.itemId, value: null }];
    case 'setDiscount':
      return canEditPrices ? [{ field: 'discountCents', value: operation.discountCents }] : [];
    case 'appendNote': {
      const { text, visibility } = operation;
      const note = {
        id: generateId(),
        text,
        visibility,
        position: getNextPosition(draft.addedNotes),
      };
      return [{ field: 'addedNotes', id: note.id, value: note }];
    }
  }
}

/** Whether the operation carries an amount from the user's words. */
export function hasSpokenPrice(operation: FillOperation): boolean {
  if (operation.op === 'addItem') return operation.priceSource === 'user_input';
  if (operation.op === 'updateItem') return operation.unitPriceCents !== null;
  return operation.op === 'setDiscount';
}

/** A field that differs between the two drafts was edited during the request, and keeps that edit. */
export function convertOperations(
  operations: readonly FillOperation[],
  { requestDraft, currentDraft }: { requestDraft: OrderDraft; currentDraft: OrderDraft },
  environment: DraftEnvironment,
): DraftChange[] {
  const isUnedited = (change: DraftChange): boolean =>
    getReplacedValue(requestDraft, change) === getReplacedValue(currentDraft, change);

  // The server chose the asset for the customer that it knew.
  const isCustomerEdited = requestDraft.customer?.id !== currentDraft.customer?.id;
  const isOtherCustomersAsset = (operation: FillOperation): boolean => {
    const asset =
      operation.op === 'setAsset' && environment.records.get('assets', operation.assetId);
    return Boolean(asset && asset.customerId !== currentDraft.customer?.id);
  };

  const changes: DraftChange[] = [];
  let draft = currentDraft;
  for (const operation of operations) {
    if (isCustomerEdited && isOtherCustomersAsset(operation)) continue;
    const operationChanges = convertOperation(operation, draft, environment);
    if (!operationChanges.every(isUnedited)) continue;
    changes.push(...operationChanges);
    draft = operationChanges.reduce(applyChange, draft);
  }
  return changes;
}
