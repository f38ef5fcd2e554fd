import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SecureStorage } from '@/adapters/secureStorage';
import { ApiError } from '@/api/ApiError';
import { type ApiClient, type ApiClientOptions, createApiClient } from '@/api/client';
import type { components } from '@/api/schema';
import { Store } from '@/store/Store';
import type { StoreDependencies } from '@/store/dependencies';
import { GUEST_IDENTITY, type Identity } from '@/store/identity';
import { convertToChanges } from '@/store/records/collections';

import type { LiveSocket } from './LiveConnection';
import { type Session, SessionManager } from './SessionManager';
import { SyncEngine } from './SyncEngine';
import { copyGuestData } from './guestUpload';

export interface DataDependencies extends StoreDependencies {
  apiUrl: string;
  secureStorage: SecureStorage;
  openSocket: (url: string) => LiveSocket;
  httpAdapter?: ApiClientOptions['adapter'];
}

/** What every sign-in route answers. */
export type SignIn = components['schemas']['Session'];

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
}

interface DataState extends DeviceState {
  store: Store;
  engine: SyncEngine;
}

/** Ties the session to its store and sync engine, and replaces them at sign-in and sign-out. */
export class DataLayer {
  readonly state: StoreApi<DataState>;
  /** Sends the Bearer header of whoever is signed in, and none for a guest. */
  readonly apiClient: ApiClient;

  private constructor(
    readonly dependencies: DataDependencies,
    readonly sessions: SessionManager,
    store: Store,
  ) {
    this.apiClient = createClient(dependencies, sessions.createTokenProvider());
    const engine = this.createEngine(store);
    this.state = createStore<DataState>(() => ({
      store,
      engine,
      isOnline: true,
      isForeground: false,
    }));
    this.state.subscribe(() => this.updateEngine());
    sessions.state.subscribe(() => this.updateEngine());
  }

  static async open(dependencies: DataDependencies): Promise<DataLayer> {
    const sessions = new SessionManager(dependencies.secureStorage, createClient(dependencies));
    await sessions.loadSession();
    const { session } = sessions;
    const isMerging = Boolean(session?.guestMergeStep);
    const store = await Store.open(session && !isMerging ? session : GUEST_IDENTITY, dependencies);
    const dataLayer = new DataLayer(dependencies, sessions, store);

    if (session && isMerging) {
      await dataLayer.activateSession(session, await Store.open(session, dependencies));
    } else if (session && !store.hasWorkspace) {
      // The iOS keychain outlives an uninstall, which the records do not. A failed pull leads to
      // onboarding, where the user can sign in again.
      await dataLayer.syncNow().catch(() => undefined);
      if (!store.hasWorkspace) await dataLayer.signOut();
    }
    return dataLayer;
  }

  get store(): Store {
    return this.state.getState().store;
  }

  get engine(): SyncEngine {
    return this.state.getState().engine;
  }

  setDeviceState(deviceState: Partial<DeviceState>): void {
    this.state.setState(deviceState);
  }

  /** Resolves once every pending mutation has its result and every change is pulled. */
  readonly syncNow = async (): Promise<void> => {
    if (this.store.isGuest) throw new ApiError('not_authenticated', 'A guest cannot sync.');
    await this.engine.syncNow();
  };

  /**
   * Switches to the signed-in member's store. With `mergeGuestData` the guest's data moves into it;
   * otherwise that data stays on the phone and returns at sign-out.
   */
  async startSession(signIn: SignIn, options: { mergeGuestData: boolean }): Promise<void> {
    const { member, workspace } = signIn;
    const mergeGuestData = options.mergeGuestData && this.store.isGuest;
    const session: Session = {
      userId: signIn.userId,
      workspaceId: workspace.id,
      memberId: member.id,
      email: signIn.email,
      accessToken: signIn.access,
      refreshToken: signIn.refresh,
      status: 'active',
      guestMergeStep: mergeGuestData ? 'copy' : null,
    };
    const store = await this.openStore(session);
    if (!store.hasWorkspace) {
      const changes = convertToChanges({ workspaces: [workspace], members: [member] });
      await store.write((database) => database.confirmChanges(changes));
    }

    await this.sessions.saveSession(session);
    await this.activateSession(session, store);
  }

  /** Keeps the member's records and outbox for their next sign-in, unless `eraseData` is set. */
  async signOut({ eraseData = false } = {}): Promise<void> {
    const previousStore = this.store;
    const guestStore = await this.openStore(GUEST_IDENTITY);
    await this.sessions.saveSession(null);
    this.replaceStore(guestStore);
    if (eraseData && !previousStore.isGuest) await previousStore.erase();
  }

  /** `store` is shown only after the merge, so a repeated step never overwrites a later edit. */
  private async activateSession(session: Session, store: Store): Promise<void> {
    const guestStore = this.store;
    if (session.guestMergeStep === 'copy') {
      try {
        await copyGuestData(guestStore, store);
      } catch (error) {
        await this.sessions.saveSession(null);
        throw error;
      }
    }
    try {
      if (!session.guestMergeStep) return;
      await this.sessions.saveSession({ ...session, guestMergeStep: 'erase' });
      await guestStore.erase();
      await this.sessions.saveSession({ ...session, guestMergeStep: null });
    } finally {
      this.replaceStore(store);
    }
  }

  /** Two stores must never write one namespace, so the current one is reused. */
  private async openStore(identity: Identity): Promise<Store> {
    const isCurrent = identity.memberId === this.store.identity.memberId;
    return isCurrent ? this.store : Store.open(identity, this.dependencies);
  }

  private replaceStore(store: Store): void {
    if (store === this.store) return;
    this.engine.stop();
    this.state.setState({ store, engine: this.createEngine(store) });
  }

  private createEngine(store: Store): SyncEngine {
    const { dependencies, sessions } = this;
    return new SyncEngine(store, {
      client: createClient(
        dependencies,
        sessions.createMemberTokenProvider(store.identity.memberId),
      ),
      openSocket: () =>
        dependencies.openSocket(`${dependencies.apiUrl.replace(/^http/, 'ws')}/live`),
      getAccessToken: () => sessions.session?.accessToken,
    });
  }

  private updateEngine(): void {
    const { store, engine, isOnline, isForeground } = this.state.getState();
    const { session } = this.sessions;
    const isActive = session?.status === 'active' && session.memberId === store.identity.memberId;
    engine.setEnabled(isActive && isOnline && isForeground);
  }
}

function createClient(
  { apiUrl, httpAdapter }: DataDependencies,
  tokenProvider?: ApiClientOptions['tokenProvider'],
): ApiClient {
  return createApiClient({ baseUrl: apiUrl, adapter: httpAdapter, tokenProvider });
}
