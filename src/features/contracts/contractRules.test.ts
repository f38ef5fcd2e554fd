import { getNextOrderDay } from './contractRules';

const CONTRACT = {
  startDate: '2026-01-31',
  endDate: null,
  recurrence: 'monthly',
  lastPeriod: null,
};

test.each([
  ['before the start', {}, '2026-01-01', '2026-01-31'],
  ['in February', { lastPeriod: '2026-01-31' }, '2026-02-01', '2026-02-28'],
  ['after February', { lastPeriod: '2026-02-28' }, '2026-02-28', '2026-03-31'],
  ['when the current period has no order', {}, '2026-06-10', '2026-06-10'],
  ['after a corrected start date', { lastPeriod: '2026-01-26' }, '2026-01-27', '2026-02-28'],
  ['in the last period', { lastPeriod: '2026-01-31', endDate: '2026-02-27' }, '2026-02-01', null],
  ['with no recurrence', { recurrence: null }, '2026-01-01', null],
])('the next order day %s', (_name, fields, today, expected) => {
  expect(getNextOrderDay({ ...CONTRACT, ...fields }, today)).toBe(expected);
});
