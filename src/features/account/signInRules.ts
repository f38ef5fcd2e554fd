import type { Account, IssuedSession, Membership } from './accountApi';

export const CODE_LENGTH = 6;

/** Returns the code in typed or pasted text, such as a whole subject line or `123 456`. */
export function extractCode(text: string): string {
  const wholeCode = text.match(/\d+/g)?.find((digits) => digits.length === CODE_LENGTH);
  return wholeCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function needsWorkspaceChoice({ memberships, invitations }: Account): boolean {
  return invitations.length > 0 || memberships.length > 1;
}

/** Returns the session's membership, unless it is in an empty workspace that the user owns. */
export function findMergeTarget(
  { member }: IssuedSession,
  { memberships, invitations }: Account,
): Membership | undefined {
  return [...memberships, ...invitations].find(
    ({ memberId, hasData, role }) => memberId === member.id && (hasData || role !== 'owner'),
  );
}
