import { buildRecord } from '@/store/testing/buildRecord';

import { listCatalogEntries, listUnpricedItems, removeAliases } from './catalogList';

const catalog = [
  { type: 'part', name: 'Vela', priceCents: 0 },
  { type: 'part', name: 'Óleo 5W30' },
  { type: 'part', name: 'bateria' },
  { type: 'service', name: 'Troca de óleo', priceCents: 0 },
  { type: 'service', name: 'Alinhamento', aliases: ['geometria'] },
].map((fields) => buildRecord('catalogItems', fields));

function listRows(filter) {
  return listCatalogEntries(catalog, { query: '', type: null, ...filter }).map(
    (entry) => entry.item?.name ?? entry.itemType,
  );
}

test('services precede parts, each sorted without regard to case or accents', () => {
  expect(listRows()).toEqual([
    'service',
    'Alinhamento',
    'Troca de óleo',
    'part',
    'bateria',
    'Óleo 5W30',
    'Vela',
  ]);
});

test('a search finds an item by its alias', () => {
  expect(listRows({ query: 'geome' })).toEqual(['service', 'Alinhamento']);
});

test('the type filter narrows a search', () => {
  expect(listRows({ query: 'oleo', type: 'part' })).toEqual(['part', 'Óleo 5W30']);
});

test('unpriced items come in the order of the list', () => {
  expect(listUnpricedItems(catalog).map(({ name }) => name)).toEqual(['Troca de óleo', 'Vela']);
});

test("removing one model's alias keeps the same phrase elsewhere", () => {
  const civicAlias = { phrase: 'filtro', assetLabel: 'Civic' };
  const golAlias = { phrase: 'filtro', assetLabel: 'Gol' };
  const item = { aliases: ['filtro'], assetAliases: [civicAlias, golAlias] };

  expect(removeAliases(item, [civicAlias])).toEqual({
    aliases: ['filtro'],
    assetAliases: [golAlias],
  });
});
