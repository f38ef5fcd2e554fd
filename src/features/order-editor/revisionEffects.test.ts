import { listRevisionEffects } from './revisionEffects';

const QUOTE = { status: 'quote', totalCents: 30000, paidCents: 0, signedAt: null };

test('an unsigned, unpaid quote changes without a confirmation', () => {
  expect(listRevisionEffects(QUOTE, 20000, [])).toEqual([]);
});

test.each(['approved', 'in_progress', 'completed'])('status %s is reset to quote', (status) => {
  expect(listRevisionEffects({ ...QUOTE, status }, 20000, [])).toEqual(['reset']);
});

test('a total below the paid amount needs a refund', () => {
  expect(listRevisionEffects({ ...QUOTE, paidCents: 25000 }, 20000, [])).toEqual(['refund']);
});

test('a signed drop-off receipt loses its signature', () => {
  const order = { ...QUOTE, totalCents: 0, signedAt: '2026-03-02T12:00:00.000Z' };

  expect(listRevisionEffects(order, 20000, [])).toEqual(['signature']);
});

test('only an active invoice is reported', () => {
  expect(listRevisionEffects(QUOTE, 20000, [{ status: 'issued' }])).toEqual(['invoice']);
  expect(listRevisionEffects(QUOTE, 20000, [{ status: 'cancelled' }])).toEqual([]);
});
