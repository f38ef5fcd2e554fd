import '@/locales/i18n';

import { createFormatters } from '@/locales/formatters';
import { buildRecord } from '@/store/testing/buildRecord';

import { formatAge, formatOrderNumber, summarizeItems } from './orderLabels';

const { formatDate } = createFormatters({
  locale: 'en',
  currency: 'BRL',
  timeZone: 'America/Sao_Paulo',
});

test('an order that the server has not numbered says so', () => {
  expect(formatOrderNumber({ number: null })).toBe('Number pending');
});

test.each([
  ['2027-03-10T12:05:00Z', 'just now'],
  ['2027-03-10T11:59:30Z', 'just now'],
  ['2027-03-10T11:01:00Z', '59 min ago'],
  ['2027-03-09T12:01:00Z', '23 h ago'],
  ['2027-03-09T12:00:00Z', '1 day ago'],
  ['2027-02-08T12:00:00Z', '30 days ago'],
  ['2027-02-01T01:00:00Z', '01/31/2027'],
])('at noon UTC on 2027-03-10, %s is "%s"', (instant, expected) => {
  expect(formatAge(instant, Date.parse('2027-03-10T12:00:00Z'), formatDate)).toBe(expected);
});

test('a job is named by its service even when a part comes first', () => {
  const items = [
    buildRecord('orderItems', { type: 'part', name: 'Oil filter' }),
    buildRecord('orderItems', { type: 'service', name: 'Oil change' }),
  ];

  expect(summarizeItems(items)).toBe('Oil change +1');
});
