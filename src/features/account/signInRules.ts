import type { RecordReader } from '@/store/records/RecordSet';

import type { Account, IssuedSession } from './accountApi';

export const CODE_LENGTH = 6;

export const COUNTED_COLLECTIONS = ['orders', 'customers', 'catalogItems', 'appointments'] as const;

export type RecordCounts = Record<(typeof COUNTED_COLLECTIONS)[number], number>;

/** Returns the code in typed or pasted text, such as a whole subject line or `123 456`. */
export function extractCode(text: string): string {
  const wholeCode = text.match(/\d+/g)?.find((digits) => digits.length === CODE_LENGTH);
  return wholeCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function countRecords(records: RecordReader): RecordCounts {
  return {
    orders: records.list('orders').length,
    customers: records.list('customers').filter((customer) => !customer.deletedAt).length,
    catalogItems: records.list('catalogItems').length,
    appointments: records.list('appointments').length,
  };
}

export function needsWorkspaceChoice({ memberships, invitations }: Account): boolean {
  return invitations.length > 0 || memberships.length > 1;
}

/** A guest's records move without a question only into an empty workspace of their own. */
export function needsMergeConfirmation(
  guestCounts: RecordCounts,
  { member }: IssuedSession,
  { memberships }: Account,
): boolean {
  if (Object.values(guestCounts).every((count) => count === 0)) return false;
  const hasData = memberships.some(({ memberId, hasData }) => memberId === member.id && hasData);
  return hasData || member.role !== 'owner';
}
