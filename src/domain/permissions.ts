import type { Member, Permission } from './records';

export const PERMISSIONS: readonly Permission[] = ['finance', 'price_edits', 'deleting'];

export function hasPermission(
  member: Pick<Member, 'role' | 'permissions'>,
  permission: Permission,
): boolean {
  return member.role === 'owner' || member.permissions.includes(permission);
}
