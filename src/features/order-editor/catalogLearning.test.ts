import { buildRecord } from '@/store/testing/buildRecord';

import { buildAliasPatches, listCatalogSuggestions } from './catalogLearning';

function buildLine(fields) {
  return buildRecord('orderItems', { unitPriceCents: 45000, ...fields });
}

describe('listCatalogSuggestions', () => {
  test.each([
    ['part', 'Tela', 'Tela iPhone 13'],
    ['part', 'Tela iphone 13', 'Tela iphone 13'],
    ['service', 'Limpeza', 'Limpeza'],
  ])('proposes the %s "%s" of an iPhone 13 as "%s"', (type, name, expectedName) => {
    const suggestions = listCatalogSuggestions([buildLine({ type, name })], 'iPhone 13', []);

    expect(suggestions).toMatchObject([{ id: null, name: expectedName, priceCents: 45000 }]);
  });

  test('gives the price to a catalog item that had none', () => {
    const catalogItem = buildRecord('catalogItems', { priceCents: 0 });
    const line = buildLine({ name: catalogItem.name, catalogItemId: catalogItem.id });

    expect(listCatalogSuggestions([line], '', [catalogItem])).toMatchObject([
      { id: catalogItem.id },
    ]);
  });

  test('leaves out unpriced lines, and names that the catalog has a price for', () => {
    const catalog = [buildRecord('catalogItems', { name: 'Troca de óleo' })];
    const lines = [
      buildLine({ name: 'troca de oleo' }),
      buildLine({ name: 'Solda', unitPriceCents: 0 }),
    ];

    expect(listCatalogSuggestions(lines, '', catalog)).toEqual([]);
  });
});

describe('buildAliasPatches', () => {
  const wrongItem = buildRecord('catalogItems', { aliases: ['Filtro'] });
  const pickedItem = buildRecord('catalogItems');
  const recognition = { phrase: 'filtro', catalogItemId: wrongItem.id };

  test('moves the alias from the item that it matched to the item that the user picked', () => {
    const draft = { asset: null, items: [{ catalogItemId: pickedItem.id, recognition }] };

    expect(buildAliasPatches(draft, [wrongItem, pickedItem])).toMatchObject([
      { id: wrongItem.id, aliases: [] },
      { id: pickedItem.id, aliases: ['filtro'] },
    ]);
  });

  test('learns nothing from a match that the user accepted', () => {
    const draft = { asset: null, items: [{ catalogItemId: wrongItem.id, recognition }] };

    expect(buildAliasPatches(draft, [wrongItem, pickedItem])).toEqual([]);
  });
});
