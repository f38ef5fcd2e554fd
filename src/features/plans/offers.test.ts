import { countFreeMonths, getPlanChange, suggestUpgrade } from './offers';

test.each([
  ['free', 10, 'starter'],
  ['free', 50, 'pro'],
  ['starter', 0, 'pro'],
  ['starter', 900, 'business'],
  ['business', 500, undefined],
])('%s with %i orders is offered %s', (plan, orderCount, expected) => {
  expect(suggestUpgrade(plan, orderCount)).toBe(expected);
});

test.each([
  ['free', 'pro', 'month', 'subscribe'],
  ['starter', 'pro', 'year', 'upgrade'],
  ['business', 'pro', 'year', 'downgrade'],
  ['pro', 'pro', 'year', 'period'],
  ['pro', 'pro', 'month', 'none'],
])('from monthly %s to %s by %s is the change "%s"', (currentPlan, plan, period, expected) => {
  expect(getPlanChange({ plan: currentPlan, billingPeriod: 'month' }, { plan, period })).toBe(
    expected,
  );
});

test.each([
  [49.9, 499, 2],
  [9.99, 99.99, 2],
  [10, 105, 1],
  [10, 130, 0],
])('%d a month or %d a year is advertised as %i months free', (monthly, yearly, expected) => {
  const prices = [
    { plan: 'pro', period: 'month', amount: monthly },
    { plan: 'pro', period: 'year', amount: yearly },
  ];

  expect(countFreeMonths(prices, 'pro')).toBe(expected);
});
