import fc from 'fast-check';

import { getCountedMonth } from '@/domain/plans';
import { buildRecord } from '@/store/testing/buildRecord';

import { groupPaymentsByMonth, listConsecutiveMonths } from './paymentHistory';

const SAO_PAULO = 'America/Sao_Paulo';

function buildPayment(paidAt: string, fields = {}) {
  return buildRecord('payments', { paidAt: new Date(paidAt).toISOString(), ...fields });
}

test.each([
  ['2027-01-31T23:30:00-03:00', '2027-01'],
  ['2027-02-01T00:00:00-03:00', '2027-02'],
])('a payment at %s counts in %s in São Paulo', (paidAt, expectedMonth) => {
  const payment = buildPayment(paidAt);
  const neighbors = [buildPayment('2027-01-15'), buildPayment('2027-02-15')];

  const groups = groupPaymentsByMonth([payment, ...neighbors], SAO_PAULO);

  expect(groups.find(({ payments }) => payments.includes(payment))?.month).toBe(expectedMonth);
});

test('a voided payment is listed but not summed', () => {
  const payments = [
    buildPayment('2027-01-10', { amountCents: 500 }),
    buildPayment('2027-01-11', { amountCents: 700, voidedAt: '2027-01-12T00:00:00.000Z' }),
  ];

  expect(groupPaymentsByMonth(payments, SAO_PAULO)).toEqual([
    { month: '2027-01', receivedCents: 500, payments: [payments[1], payments[0]] },
  ]);
});

test('consecutive months cross the year and include the empty ones', () => {
  const groups = groupPaymentsByMonth([buildPayment('2026-12-10', { amountCents: 5 })], SAO_PAULO);

  expect(listConsecutiveMonths(groups, '2027-01', 3)).toMatchObject([
    { month: '2026-11', receivedCents: 0 },
    { month: '2026-12', receivedCents: 5 },
    { month: '2027-01', receivedCents: 0 },
  ]);
});

test('each payment is in the one group of its own month, in any time zone', () => {
  const instantNearMonthStart = fc
    .tuple(fc.nat(23), fc.integer({ min: -900, max: 900 }))
    .map(([month, minutes]) => new Date(Date.UTC(2026, month, 1, 0, minutes)).toISOString());
  const timeZones = fc.constantFrom(SAO_PAULO, 'America/New_York', 'Pacific/Auckland', 'UTC');

  fc.assert(
    fc.property(fc.array(instantNearMonthStart), timeZones, (instants, timeZone) => {
      const payments = instants.map((instant) => buildPayment(instant));

      const actual = groupPaymentsByMonth(payments, timeZone).flatMap((group) =>
        group.payments.map(({ id }) => `${id} ${group.month}`),
      );

      const expected = payments.map(
        ({ id, paidAt }) => `${id} ${getCountedMonth(paidAt, timeZone)}`,
      );
      expect(actual.sort()).toEqual(expected.sort());
    }),
  );
});
