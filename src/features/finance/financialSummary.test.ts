import { buildRecord } from '@/store/testing/buildRecord';

import { buildFinancialSummary } from './financialSummary';

const SOURCE = { openOrders: [], payments: [], currentMonth: '2027-01', timeZone: 'UTC' };

function buildOrder(customerId: string | null, totalCents: number) {
  return buildRecord('orders', { status: 'completed', customerId, totalCents });
}

test("a customer's orders share one entry, and each order with no customer has its own", () => {
  const openOrders = [
    buildOrder(null, 100),
    buildOrder(null, 400),
    buildOrder('ana', 150),
    buildOrder('ana', 150),
  ];

  expect(buildFinancialSummary({ ...SOURCE, openOrders }).receivables).toMatchObject([
    { customerId: null, owedCents: 400 },
    { customerId: 'ana', owedCents: 300 },
    { customerId: null, owedCents: 100 },
  ]);
});

test('the recent payments are the five latest by payment date, across months', () => {
  const days = ['2027-01-02', '2026-10-01', '2026-12-03', '2027-01-05', '2026-12-01', '2026-11-09'];
  const payments = days.map((day) => buildRecord('payments', { paidAt: `${day}T12:00:00.000Z` }));

  const { recentPayments } = buildFinancialSummary({ ...SOURCE, payments });

  expect(recentPayments).toEqual([3, 0, 2, 4, 5].map((index) => payments[index]));
});
