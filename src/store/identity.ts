/** Whose data a store holds. */
export interface Identity {
  /** Null for a guest. */
  userId: string | null;
  workspaceId: string;
  memberId: string;
}

export const GUEST_IDENTITY: Identity = {
  userId: null,
  workspaceId: '00000000-0000-4000-8000-000000000001',
  memberId: '00000000-0000-4000-8000-000000000002',
};

/** Returns the prefix of an identity's storage keys, which is also its files' directory. */
export function getNamespace({ userId, workspaceId }: Identity): string {
  return userId ? `${userId}.${workspaceId}` : 'guest';
}
