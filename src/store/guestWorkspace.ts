import type { Workspace } from '@/domain/records';

import type { Store } from './Store';
import { buildDefaultRecord } from './mutations/recordDefaults';
import { convertToChanges } from './records/collections';

type GuestProfile = Pick<Workspace, 'lineOfWork' | 'locale' | 'timeZone'> &
  Partial<Pick<Workspace, 'name' | 'currency'>>;

/** Finishes onboarding: gives the guest's store a workspace and an owner. */
export function createGuestWorkspace(store: Store, profile: GuestProfile): Promise<void> {
  const { workspaceId, memberId } = store.identity;
  const createdAt = store.dependencies.getCurrentTime().toISOString();
  const defaults = buildDefaultRecord('workspaces', workspaceId, createdAt);
  const { name = defaults.name, currency = defaults.currency } = profile;
  const changes = convertToChanges({
    workspaces: [{ ...defaults, ...profile, name: name.trim(), currency }],
    members: [buildDefaultRecord('members', memberId, createdAt)],
  });
  return store.write((database) => database.commitChanges(changes));
}
