import { createContext, use, useMemo } from 'react';
import { useStore as useZustandStore } from 'zustand';

import type { ApiClient } from '@/api/client';
import { getOrderId, type MutationOf } from '@/domain/mutations';
import { useDerivedValue, useStoreSelector } from '@/store/hooks';

import type { DataLayer } from './DataLayer';
import { listUnsentAttachments, type UploadState } from './MediaUploader';
import type { Session } from './SessionManager';
import type { SyncEngine, SyncState } from './SyncEngine';
import { listRejectedMutations, type RejectedMutation } from './rejections';

export const DataLayerContext = createContext<DataLayer | null>(null);

/** For `startSession`, `signOut`, and `store` when it is read after a sign-in. */
export function useDataLayer(): DataLayer {
  const dataLayer = use(DataLayerContext);
  if (!dataLayer) throw new Error('Sync hooks require a DataProvider above them.');
  return dataLayer;
}

export function useSyncEngine(): SyncEngine {
  return useZustandStore(useDataLayer().state, (state) => state.engine);
}

/** Null for a guest. */
export function useSession(): Session | null {
  const isGuest = useStoreSelector((store) => store.isGuest);
  const session = useZustandStore(useDataLayer().sessions.state, (state) => state.session);
  return isGuest ? null : session;
}

export function useIsSignedIn(): boolean {
  return useSession()?.status === 'active';
}

export function useApiClient(): ApiClient {
  return useDataLayer().apiClient;
}

export function useIsOnline(): boolean {
  return useZustandStore(useDataLayer().state, (state) => state.isOnline);
}

/** The function resolves once every change is pushed and pulled, or rejects with a coded error. */
export function useSyncNow(): () => Promise<void> {
  return useDataLayer().syncNow;
}

export function useUploadState(): UploadState {
  return useZustandStore(useSyncEngine().uploader.state);
}

export function useRejectedMutations(): RejectedMutation[] {
  const outbox = useStoreSelector((_, state) => state.outbox);
  return useMemo(() => listRejectedMutations(outbox), [outbox]);
}

/** Money that was received but that the server refused to record. It counts in no total. */
export function useRejectedPayments(): MutationOf<'recordPayment'>[] {
  const outbox = useStoreSelector((_, state) => state.outbox);
  return useMemo(
    () =>
      outbox.flatMap(({ mutation, rejection }) =>
        rejection && mutation.type === 'recordPayment' ? [mutation] : [],
      ),
    [outbox],
  );
}

/** Whether the server has every change that this phone made to an order. A guest's is `synced`. */
export function useOrderSyncStatus(orderId: string): 'synced' | 'unsent' | 'rejected' {
  return useStoreSelector((_, { outbox }) => {
    const entries = outbox.filter(({ mutation }) => getOrderId(mutation) === orderId);
    if (entries.length === 0) return 'synced';
    return entries.some((entry) => entry.rejection) ? 'rejected' : 'unsent';
  });
}

export interface SyncStatus extends SyncState {
  unsentCount: number;
  unsentFileCount: number;
  rejectedCount: number;
  rejectedFileCount: number;
  unreadableCount: number;
}

export function useSyncStatus(): SyncStatus {
  const attachments = useDerivedValue(listUnsentAttachments);
  const errorCodes = useZustandStore(useSyncEngine().uploader.state, (state) => state.errorCodes);
  const rejectedFileCount = attachments.filter(({ id }) => errorCodes[id]).length;
  return {
    ...useZustandStore(useSyncEngine().state),
    unsentCount: useStoreSelector(
      (_, state) => state.outbox.filter((entry) => !entry.rejection).length,
    ),
    unsentFileCount: attachments.length - rejectedFileCount,
    rejectedFileCount,
    rejectedCount: useRejectedMutations().length,
    unreadableCount: useStoreSelector((_, state) => state.unreadableCount),
  };
}
