import { filterByQuery, isSameName } from './search';

const NAMES = ['Troca de óleo', 'Óleo 5W-30', 'Pára-choque'];

test.each([
  ['OLEO', ['Troca de óleo', 'Óleo 5W-30']],
  ['oleo troca', ['Troca de óleo']],
  ['5w30', ['Óleo 5W-30']],
  ['para choque', ['Pára-choque']],
  ['  ', NAMES],
])('"%s" finds %j', (query, expected) => {
  expect(filterByQuery(NAMES, query, (name) => name)).toEqual(expected);
});

test('names that differ in case, accents and spacing are the same', () => {
  expect(isSameName(' JOÃO  da Silva', 'joao da silva')).toBe(true);
});
