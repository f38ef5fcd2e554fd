import { createFormatters } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

import { describePeriod, describeQuery, listQueryFilters } from './answerLabels';
import type { FinanceQuery } from './financeQuery';

const formatters = createFormatters({ locale: 'pt-BR', currency: 'BRL', timeZone: 'Etc/GMT+12' });
const QUERY: FinanceQuery = {
  metric: 'received',
  period: { start: null, end: null },
  person: null,
  methods: [],
  itemType: null,
  grouping: null,
  ordering: 'amount',
};

beforeAll(() => i18n.changeLanguage('pt-BR'));

test.each([
  [null, null, 'Desde o início'],
  [null, '2027-01-08', 'Até 08/01/2027'],
  ['2027-01-08', '2027-01-08', '8 de janeiro de 2027'],
  ['2027-02-01', '2027-02-28', 'Fevereiro de 2027'],
  ['2027-01-01', '2027-02-28', '01/01/2027 a 28/02/2027'],
])('the period from %s to %s reads "%s"', (start, end, expected) => {
  expect(describePeriod({ start, end }, formatters)).toBe(expected);
});

test('best sellers state what they are ranked by', () => {
  const ranking = { itemType: 'part', grouping: 'item', ordering: 'quantity' } as const;

  expect(describeQuery({ ...QUERY, metric: 'top_items', ...ranking })).toBe(
    'Peças mais vendidas, em quantidade',
  );
});

test('the filters name the period, the person in full and the method', () => {
  const person = { id: 'ana', name: 'Ana Souza', role: 'customer', phone: null } as const;

  expect(listQueryFilters({ ...QUERY, person, methods: ['pix'] }, formatters)).toEqual([
    'Desde o início',
    'Cliente: Ana Souza',
    'Pix',
  ]);
});
