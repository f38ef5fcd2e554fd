import fc from 'fast-check';

import { calculateBalance } from '@/domain/balance';
import { buildRecord } from '@/store/testing/buildRecord';

import { allocatePayment, calculateTotalBalance } from './paymentAllocation';

test('a payment settles the oldest order first', () => {
  const older = buildRecord('orders', { totalCents: 300, createdAt: '2026-11-01T12:00:00.000Z' });
  const newer = buildRecord('orders', { totalCents: 500, createdAt: '2026-12-01T12:00:00.000Z' });

  expect(allocatePayment([newer, older], 400)).toEqual([
    { order: older, amountCents: 300 },
    { order: newer, amountCents: 100 },
  ]);
});

test('the shares add up to the amount, and each fits its order', () => {
  const amounts = fc.record({ totalCents: fc.nat(100_000), paidCents: fc.nat(100_000) });

  fc.assert(
    fc.property(fc.array(amounts), fc.nat(), (orderAmounts, seed) => {
      const orders = orderAmounts.map((fields) => buildRecord('orders', fields));
      const amountCents = seed % (calculateTotalBalance(orders) + 1);

      const shares = allocatePayment(orders, amountCents);

      expect(shares.reduce((sum, share) => sum + share.amountCents, 0)).toBe(amountCents);
      for (const share of shares) {
        expect(share.amountCents).toBeGreaterThan(0);
        expect(share.amountCents).toBeLessThanOrEqual(calculateBalance(share.order));
      }
    }),
  );
});
