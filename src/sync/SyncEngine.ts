import { createStore } from 'zustand/vanilla';

import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { Store } from '@/store/Store';
import { StoreError } from '@/store/StoreError';
import { LOGO_FILE_ID } from '@/store/storage/LocalFiles';

import { LiveConnection, type LiveSocket } from './LiveConnection';
import { MediaUploader } from './MediaUploader';
import { Replicator } from './Replicator';
import { RetryingTask } from './RetryingTask';

export const POLL_INTERVAL_MS = 30_000;

export interface SyncState {
  isSyncing: boolean;
  /** The end of the last complete sync since the app started. */
  lastSyncedAt: string | null;
  /** Why the last sync failed. Null after a success. */
  errorCode: string | null;
}

interface SyncEngineOptions {
  client: ApiClient;
  openSocket: () => LiveSocket;
  getAccessToken: () => string | undefined;
}

/** Decides when one store syncs: after a change, on a live update, at the poll, after a failure. */
export class SyncEngine {
  readonly state = createStore<SyncState>(() => ({
    isSyncing: false,
    lastSyncedAt: null,
    errorCode: null,
  }));
  readonly uploader: MediaUploader;
  private readonly replicator: Replicator;
  private readonly liveConnection: LiveConnection;
  private readonly stopController = new AbortController();
  private readonly syncTask = new RetryingTask(() => this.synchronize(), POLL_INTERVAL_MS);
  private readonly uploadTask = new RetryingTask(() =>
    this.uploader.uploadAll(this.stopController.signal),
  );
  private readonly unsubscribe: () => void;
  private announcedVersion = 0;

  constructor(
    private readonly store: Store,
    { client, ...socketOptions }: SyncEngineOptions,
  ) {
    this.replicator = new Replicator(store, client);
    this.uploader = new MediaUploader(store, client, () => this.syncNow());
    this.liveConnection = new LiveConnection({
      ...socketOptions,
      onVersion: (version) => {
        this.announcedVersion = version;
        if (!this.state.getState().isSyncing) this.pullAnnouncedVersion();
      },
    });
    this.unsubscribe = store.state.subscribe(() => this.handleStoreChange());
  }

  /** Automatic syncing runs only in the foreground, online, with an active session. */
  setEnabled(isEnabled: boolean): void {
    this.syncTask.setEnabled(isEnabled);
    this.uploadTask.setEnabled(isEnabled);
    this.liveConnection.setEnabled(isEnabled);
  }

  /** Resolves once every pending mutation has its result and every change is pulled. */
  syncNow(): Promise<void> {
    return this.syncTask.run();
  }

  /** Uploads the waiting files, including those that failed before. */
  uploadNow(): Promise<void> {
    this.uploader.clearErrors();
    return this.uploadTask.run();
  }

  /** Stops for good. A response that is still on its way is dropped. */
  stop(): void {
    this.stopController.abort();
    this.setEnabled(false);
    this.unsubscribe();
  }

  /** A phone is also told of its own writes, which the response of its push already brings. */
  private pullAnnouncedVersion(): void {
    const pulledVersion = this.replicator.progress.cursor?.version ?? 0;
    if (this.announcedVersion > pulledVersion) this.syncTask.requestRun();
    this.announcedVersion = 0;
  }

  private handleStoreChange(): void {
    // A running sync sends new mutations before it ends.
    if (this.state.getState().isSyncing) return;
    const hasWork = this.replicator.listUnsent().length > 0 || this.store.files.get(LOGO_FILE_ID);
    if (hasWork) this.syncTask.requestRun();
  }

  private async synchronize(): Promise<void> {
    this.state.setState({ isSyncing: true });
    try {
      await this.replicator.synchronize(this.stopController.signal);
    } catch (error) {
      const hasCode = error instanceof ApiError || error instanceof StoreError;
      this.state.setState({ isSyncing: false, errorCode: hasCode ? error.code : 'unknown' });
      throw error;
    }
    const lastSyncedAt = this.store.dependencies.getCurrentTime().toISOString();
    this.state.setState({ isSyncing: false, errorCode: null, lastSyncedAt });
    this.pullAnnouncedVersion();
    if (!this.uploadTask.isBackingOff) this.uploadTask.requestRun();
  }
}
