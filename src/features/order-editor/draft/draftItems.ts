import { addToQuantity } from '@/domain/money';
import { DEFAULT_UNIT, type CatalogItem } from '@/domain/records';

import { buildItemChange, getNextPosition, type DraftChange } from './draftChanges';
import type { DraftItem, OrderDraft } from './orderDraft';

/** Returns an unpriced line for the end of `draft`. */
export function createItem(
  draft: OrderDraft,
  fields: Pick<DraftItem, 'id' | 'name' | 'type'>,
): DraftItem {
  return {
    ...fields,
    catalogItemId: null,
    qty: '1',
    unit: DEFAULT_UNIT,
    unitPriceCents: 0,
    priceMissing: true,
    aiFilled: false,
    position: getNextPosition(draft.items),
  };
}

/** Null flags the line "set price". 0 is a deliberate price, as for a courtesy. */
export function setItemPrice(item: DraftItem, unitPriceCents: number | null): DraftItem {
  if (unitPriceCents === item.unitPriceCents) return { ...item, priceMissing: false };
  return {
    ...item,
    unitPriceCents: unitPriceCents ?? 0,
    priceMissing: unitPriceCents === null,
    previousUnitPriceCents: item.unitPriceCents || undefined,
  };
}

/** A catalog item that was never priced, like no catalog item, flags the line "set price". */
export function applyCatalogPrice(
  item: DraftItem,
  catalogItem: CatalogItem | undefined,
): DraftItem {
  const unitPriceCents = catalogItem?.priceCents ?? 0;
  return {
    ...item,
    unitPriceCents,
    priceMissing: unitPriceCents === 0,
    previousUnitPriceCents: undefined,
  };
}

/** Makes the line that catalog item. A price that was said for an ambiguous match stays. */
export function assignCatalogItem(item: DraftItem, catalogItem: CatalogItem): DraftItem {
  const { id: catalogItemId, name, type, unit } = catalogItem;
  const assignedItem = { ...item, catalogItemId, name, type, unit, candidateIds: undefined };
  const hasSpokenPrice = item.candidateIds && !item.priceMissing;
  return hasSpokenPrice ? assignedItem : applyCatalogPrice(assignedItem, catalogItem);
}

/** Adds `amount` to the line of `catalogItem`. Creates the line when absent, and removes it at 0. */
export function buildQuantityChange(
  draft: OrderDraft,
  catalogItem: CatalogItem,
  amount: number,
  generateId: () => string,
): DraftChange {
  const item = draft.items.find(({ catalogItemId }) => catalogItemId === catalogItem.id);
  if (!item) {
    const { name, type } = catalogItem;
    return buildItemChange(
      assignCatalogItem(createItem(draft, { id: generateId(), name, type }), catalogItem),
    );
  }
  const qty = addToQuantity(item.qty, amount);
  return { field: 'items', id: item.id, value: qty ? { ...item, qty } : null };
}
