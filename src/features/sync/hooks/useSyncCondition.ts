import type { IconName } from '@/components/ui/Icon';
import { useIsOnline, useSession, useSyncStatus } from '@/sync/hooks';
import type { Tone } from '@/theme/tokens';

export const CONDITION_STYLES = {
  guest: { icon: 'phone-portrait-outline', tone: 'neutral' },
  session_expired: { icon: 'key-outline', tone: 'warning' },
  member_removed: { icon: 'person-remove-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  storage_full: { icon: 'server-outline', tone: 'danger' },
  failed: { icon: 'cloud-offline-outline', tone: 'warning' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type SyncCondition = keyof typeof CONDITION_STYLES;

export function needsSignIn(condition: SyncCondition): boolean {
  return ['guest', 'session_expired', 'member_removed'].includes(condition);
}

/** Whether changes are reaching the server, and if not, the first obstacle. */
export function useSyncCondition(): SyncCondition {
  const session = useSession();
  const isOnline = useIsOnline();
  const { errorCode, unsentCount, unsentFileCount, lastSyncedAt } = useSyncStatus();

  if (!session) return 'guest';
  if (session.status !== 'active') return session.status;
  if (!isOnline) return 'offline';
  if (errorCode) return errorCode === 'storage_full' ? errorCode : 'failed';
  return unsentCount + unsentFileCount > 0 || !lastSyncedAt ? 'sending' : 'synced';
}
