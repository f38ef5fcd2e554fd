import { getMemberStatus, getSeatUsage } from './teamRules';

const ACTIVE = { active: true, userId: 'u1' };
const INVITED = { active: true, userId: null };
const DEACTIVATED = { active: false, userId: 'u2' };

test('the status follows from `active` and `userId`', () => {
  expect([ACTIVE, INVITED, DEACTIVATED].map(getMemberStatus)).toEqual([
    'active',
    'invited',
    'deactivated',
  ]);
});

test('an invitation takes a seat and a deactivated member does not', () => {
  expect(getSeatUsage('pro', [ACTIVE, INVITED, DEACTIVATED]).usedCount).toBe(2);
});

test.each([
  [1, 'starter'],
  [2, 'pro'],
  [5, 'business'],
  [20, null],
])('with %d people, the lowest plan with a free seat is %s', (memberCount, expectedPlan) => {
  expect(getSeatUsage('free', Array(memberCount).fill(ACTIVE)).planWithFreeSeat).toBe(expectedPlan);
});
