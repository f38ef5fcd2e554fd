/** What the catalog gains from a saved order: aliases, new items and first prices. */

import type { MutationInput } from '@/domain/mutations';
import type { CatalogItem, OrderItem } from '@/domain/records';
import { filterByQuery, isSameName } from '@/domain/search';

import type { OrderDraft } from './draft/orderDraft';

type CatalogPatch = MutationInput<'saveCatalogItem'>['patch'];
type Aliases = Pick<CatalogItem, 'id' | 'aliases' | 'assetAliases'>;

interface LearnedAlias {
  catalogItemId: string;
  phrase: string;
  /** Empty for an order with no asset model. */
  assetLabel: string;
}

function listLearnedAliases({ items, asset }: OrderDraft): LearnedAlias[] {
  return items.flatMap(({ catalogItemId, recognition }) => {
    const isCorrected = catalogItemId && recognition && recognition.catalogItemId !== catalogItemId;
    if (!isCorrected || !recognition.phrase) return [];
    return { catalogItemId, phrase: recognition.phrase, assetLabel: asset?.label ?? '' };
  });
}

/** Gives the alias to its item and takes it from any other, so that the phrase has one meaning. */
function applyAlias(item: Aliases, { catalogItemId, phrase, assetLabel }: LearnedAlias): Aliases {
  const isTarget = item.id === catalogItemId;
  if (!assetLabel) {
    const otherAliases = item.aliases.filter((alias) => !isSameName(alias, phrase));
    return { ...item, aliases: isTarget ? [...otherAliases, phrase] : otherAliases };
  }
  const otherAliases = item.assetAliases.filter(
    (alias) => !isSameName(alias.phrase, phrase) || !isSameName(alias.assetLabel, assetLabel),
  );
  return {
    ...item,
    assetAliases: isTarget ? [...otherAliases, { phrase, assetLabel }] : otherAliases,
  };
}

/** The spoken phrase of each line that the user picked or corrected becomes an alias. */
export function buildAliasPatches(
  draft: OrderDraft,
  catalog: readonly CatalogItem[],
): CatalogPatch[] {
  const learnedAliases = listLearnedAliases(draft);
  return catalog.flatMap(({ id, aliases, assetAliases }) => {
    const before = { id, aliases, assetAliases };
    const after = learnedAliases.reduce(applyAlias, before);
    return JSON.stringify(after) === JSON.stringify(before) ? [] : after;
  });
}

interface CatalogSuggestion extends Pick<CatalogItem, 'name' | 'type' | 'unit' | 'priceCents'> {
  /** The unpriced catalog item that takes the price, or null for a new item. */
  id: string | null;
}

/** A part's price holds for one model, so its name carries the model. */
function getCatalogName({ name, type }: OrderItem, assetLabel: string): string {
  const hasModel = filterByQuery([name], assetLabel, String).length > 0;
  return type === 'part' && !hasModel ? `${name} ${assetLabel}` : name;
}

/** Returns the priced lines for which the catalog has no price. */
export function listCatalogSuggestions(
  items: readonly OrderItem[],
  assetLabel: string,
  catalog: readonly CatalogItem[],
): CatalogSuggestion[] {
  const suggestions: CatalogSuggestion[] = [];
  for (const item of items) {
    const linkedItem = catalog.find(({ id }) => id === item.catalogItemId);
    if (item.unitPriceCents === 0 || linkedItem?.priceCents) continue;

    const name = getCatalogName(item, assetLabel);
    const hasName = (other: { name: string }): boolean => isSameName(other.name, name);
    const existingItem = catalog.find(hasName);
    if (existingItem?.priceCents || suggestions.some(hasName)) continue;

    const { type, unit, unitPriceCents: priceCents } = item;
    suggestions.push({ id: existingItem?.id ?? null, name, type, unit, priceCents });
  }
  return suggestions;
}
