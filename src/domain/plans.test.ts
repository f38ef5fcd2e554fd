import { getCountedMonth, getMinimumPlan, getMonthlyUsage } from './plans';

test('23:30 on the last day of a month in São Paulo counts in that month', () => {
  expect(getCountedMonth('2027-02-01T02:30:00Z', 'America/Sao_Paulo')).toBe('2027-01');
});

test.each([
  [7, 'normal'],
  [8, 'near_limit'],
  [10, 'at_limit'],
  [11, 'at_limit'],
])('%i orders on the free plan is %s', (orderCount, expected) => {
  expect(getMonthlyUsage('free', orderCount).level).toBe(expected);
});

test('the minimum plan of a feature is the first that has it', () => {
  expect(getMinimumPlan('stages')).toBe('pro');
});
