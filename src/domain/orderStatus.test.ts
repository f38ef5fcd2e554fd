import { getNextStep, listRemainingStatuses } from './orderStatus';

test.each([
  [{ status: 'quote' }, 'send_quote'],
  [{ status: 'quote', sentAt: '2027-01-05T12:00:00Z' }, 'await_approval'],
  [{ status: 'approved' }, 'start'],
  [{ status: 'in_progress' }, 'finish'],
  [{ status: 'completed' }, 'collect'],
  [{ status: 'completed', paidCents: 100 }, null],
  [{ status: 'completed', paidCents: null }, null],
  [{ status: 'cancelled' }, null],
])('the next step of %j is %s', (fields, expected) => {
  expect(getNextStep({ sentAt: null, totalCents: 100, paidCents: 0, ...fields })).toBe(expected);
});

test.each([
  ['quote', ['approved', 'in_progress', 'completed']],
  ['completed', []],
  ['cancelled', []],
])('finishing a %s order takes %j', (status, expected) => {
  expect(listRemainingStatuses(status)).toEqual(expected);
});
