/** The server's tests read the same vectors, which keeps the two implementations equal. */

import { calculateOwed } from './balance';
import { calculateLineTotal } from './money';
import { parsePhone } from './phone';
import { listFeatures, PLAN_LIMITS, PLANS, YEARLY_PRICE_IN_MONTHS } from './plans';
import { normalizePlate } from './plate';
import { parseTaxId } from './taxId';
import { calculateTotal } from './totals';
import identifierVectors from '../../test-vectors/identifiers.json';
import paymentVectors from '../../test-vectors/payments.json';
import planVectors from '../../test-vectors/plans.json';
import totalVectors from '../../test-vectors/totals.json';

test.each(totalVectors.lines)('$qty × $unitPriceCents', ({ qty, unitPriceCents, totalCents }) => {
  expect(calculateLineTotal(qty, unitPriceCents)).toBe(totalCents);
});

test.each(totalVectors.orders)('total: $name', ({ items, discountCents, totalCents }) => {
  expect(calculateTotal(items, discountCents)).toBe(totalCents);
});

test.each(paymentVectors.owed)('$status with $paidCents paid owes $owedCents', (order) => {
  expect(calculateOwed(order)).toBe(order.owedCents);
});

test('the plan table', () => {
  const plans = PLANS.map((plan) => ({ plan, ...PLAN_LIMITS[plan], features: listFeatures(plan) }));

  expect({ yearlyPriceInMonths: YEARLY_PRICE_IN_MONTHS, plans }).toEqual(planVectors);
});

test.each(identifierVectors.phones)('phone "$input"', ({ input, region, normalized }) => {
  expect(parsePhone(input, region) ?? (input.trim() || null)).toBe(normalized);
});

test.each(identifierVectors.plates)('plate "$input"', ({ input, normalized }) => {
  expect(normalizePlate(input)).toBe(normalized ?? '');
});

test.each(identifierVectors.taxIds)('tax id "$input"', ({ input, normalized, valid }) => {
  expect(parseTaxId(input)).toBe(valid ? normalized : null);
});
