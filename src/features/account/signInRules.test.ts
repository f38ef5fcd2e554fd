import { extractCode, findMergeTarget, needsWorkspaceChoice } from './signInRules';

test.each([
  ['012', '012'],
  ['012 345', '012345'],
  ['012-345\n', '012345'],
  ['0123456', '012345'],
  ['Vale por 10 minutos: 012345', '012345'],
  ['no code', ''],
])('the code in %j is %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

test.each([
  [1, 0, false],
  [2, 0, true],
  [1, 1, true],
  [0, 1, true],
])(
  '%d workspaces and %d invitations need a choice: %s',
  (workspaceCount, invitationCount, expected) => {
    const account = { memberships: Array(workspaceCount), invitations: Array(invitationCount) };

    expect(needsWorkspaceChoice(account)).toBe(expected);
  },
);

test.each([
  ['owner', false, false],
  ['owner', true, true],
  ['tech', false, true],
])('a workspace joined as %s with hasData=%s is a merge target: %s', (role, hasData, expected) => {
  const account = { memberships: [{ memberId: 'm1', role, hasData }], invitations: [] };

  expect(Boolean(findMergeTarget({ member: { id: 'm1' } }, account))).toBe(expected);
});
