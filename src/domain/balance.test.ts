import * as fc from 'fast-check';

import { buildRecord } from '@/store/testing/buildRecord';

import { calculateRefund, calculateTotalOwed, isPaid, listReceivables } from './balance';
import { getNextStep, ORDER_STATUSES } from './orderStatus';

const arbitraryOrders = fc.array(
  fc
    .record({
      customerId: fc.constantFrom('ana', 'bia', null),
      status: fc.constantFrom(...ORDER_STATUSES),
      totalCents: fc.nat(50000),
      paidCents: fc.nat(50000),
    })
    .map((fields) => buildRecord('orders', fields)),
);

test('the receivables sum to the total owed', () => {
  fc.assert(
    fc.property(arbitraryOrders, (orders) => {
      const sumCents = listReceivables(orders).reduce((sum, { owedCents }) => sum + owedCents, 0);
      expect(sumCents).toBe(calculateTotalOwed(orders));
    }),
  );
});

test('every order that is owed has a next step', () => {
  fc.assert(
    fc.property(arbitraryOrders, (orders) => {
      expect(calculateTotalOwed(orders.filter(getNextStep))).toBe(calculateTotalOwed(orders));
    }),
  );
});

test('a customer owes since the earliest approval', () => {
  const orders = ['2027-01-07T10:00:00Z', '2027-01-02T10:00:00Z'].map((approvedAt) =>
    buildRecord('orders', { customerId: 'ana', status: 'approved', totalCents: 100, approvedAt }),
  );

  expect(listReceivables(orders)).toMatchObject([
    { owedCents: 200, owedSince: '2027-01-02T10:00:00Z' },
  ]);
});

test.each([
  ['quote', 8000, 2000],
  ['cancelled', 30000, 10000],
  ['completed', 30000, 0],
])('a %s order of %i with 10000 paid refunds %i', (status, totalCents, expected) => {
  expect(calculateRefund({ status, totalCents, paidCents: 10000 })).toBe(expected);
});

test('an order with no lines and no payment is not shown as paid', () => {
  expect(isPaid({ status: 'quote', totalCents: 0, paidCents: 0 })).toBe(false);
});
