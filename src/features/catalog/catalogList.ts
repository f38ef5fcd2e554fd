import { sortByName } from '@/domain/names';
import { ITEM_TYPES, type CatalogItem, type ItemType } from '@/domain/records';
import { filterByQuery } from '@/domain/search';

export interface CatalogFilter {
  query: string;
  /** Null selects both types. */
  type: ItemType | null;
}

type CatalogEntry =
  | { type: 'group'; itemType: ItemType; itemCount: number }
  | { type: 'item'; item: CatalogItem; isFirst: boolean; isLast: boolean };

/** A phrase that the fill learned for an item. With `assetLabel`, it holds for that model only. */
export interface Alias {
  phrase: string;
  assetLabel?: string;
}

type AliasFields = Pick<CatalogItem, 'aliases' | 'assetAliases'>;

export function listAliases({ aliases, assetAliases }: AliasFields): Alias[] {
  return [...aliases.map((phrase) => ({ phrase })), ...assetAliases];
}

export function removeAliases(item: AliasFields, removedAliases: readonly Alias[]): AliasFields {
  const isKept = ({ phrase, assetLabel }: Alias): boolean =>
    !removedAliases.some((alias) => alias.phrase === phrase && alias.assetLabel === assetLabel);

  return {
    aliases: item.aliases.filter((phrase) => isKept({ phrase })),
    assetAliases: item.assetAliases.filter(isKept),
  };
}

function getSearchText(item: CatalogItem): string {
  return [item.name, ...listAliases(item).map(({ phrase }) => phrase)].join(' ');
}

function listItemsOfType(items: readonly CatalogItem[], type: ItemType): CatalogItem[] {
  return sortByName(items.filter((item) => item.type === type));
}

/** Returns the catalog's rows: services, then parts, each in alphabetical order. */
export function listCatalogEntries(
  catalog: readonly CatalogItem[],
  filter: CatalogFilter,
): CatalogEntry[] {
  const matches = filterByQuery(catalog, filter.query, getSearchText);

  return (filter.type ? [filter.type] : ITEM_TYPES).flatMap((itemType): CatalogEntry[] => {
    const items = listItemsOfType(matches, itemType);
    if (items.length === 0) return [];

    const lastIndex = items.length - 1;
    const rows = items.map((item, index): CatalogEntry => {
      return { type: 'item', item, isFirst: index === 0, isLast: index === lastIndex };
    });
    return [{ type: 'group', itemType, itemCount: items.length }, ...rows];
  });
}

/** The items that have no price, in the order of the list. */
export function listUnpricedItems(catalog: readonly CatalogItem[]): CatalogItem[] {
  const unpricedItems = catalog.filter((item) => item.priceCents === 0);
  return ITEM_TYPES.flatMap((type) => listItemsOfType(unpricedItems, type));
}
