import type { Member, Workspace } from '@/domain/records';

import { Store } from '../Store';
import { GUEST_IDENTITY, type Identity } from '../identity';
import { buildRecord } from './buildRecord';
import { createMemoryDependencies } from './memoryAdapters';
import { convertToChanges, type RecordsByCollection } from '../records/collections';

const MEMBER_IDENTITY = {
  userId: '11111111-1111-4111-8111-111111111111',
  workspaceId: '22222222-2222-4222-8222-222222222222',
  memberId: '33333333-3333-4333-8333-333333333333',
} satisfies Identity;

export interface TestStoreOptions {
  /** Defaults to a guest. */
  isSignedIn?: boolean;
  workspace?: Partial<Workspace>;
  member?: Partial<Member>;
  records?: RecordsByCollection;
}

/** Opens the real store over in-memory adapters, with `records` confirmed. */
export async function createTestStore(
  { isSignedIn, workspace, member, records = {} }: TestStoreOptions = {},
  dependencies = createMemoryDependencies(),
): Promise<Store> {
  const identity = isSignedIn ? MEMBER_IDENTITY : GUEST_IDENTITY;
  const store = await Store.open(identity, dependencies);
  const changes = convertToChanges({
    ...records,
    workspaces: [buildRecord('workspaces', { ...workspace, id: identity.workspaceId })],
    members: [
      buildRecord('members', { ...member, id: identity.memberId, userId: identity.userId }),
      ...(records.members ?? []),
    ],
  });
  await store.write((database) => database.confirmChanges(changes));
  return store;
}

/** Opens the same storage again with its history, as after the app was killed. */
export async function reopenStore(store: Store): Promise<Store> {
  const reopenedStore = await Store.open(store.identity, store.dependencies);
  await reopenedStore.loadHistory();
  return reopenedStore;
}
