import { createStore } from 'zustand/vanilla';

import {
  type Mutation,
  type MutationInput,
  type MutationOf,
  sanitizeMutation,
} from '@/domain/mutations';
import type { Member, Workspace } from '@/domain/records';

import { Database } from './Database';
import { StoreError } from './StoreError';
import type { StoreDependencies } from './dependencies';
import type { Identity } from './identity';
import type { RecordReader } from './records/RecordSet';
import { SearchIndex } from './records/SearchIndex';
import { LocalFiles, LOGO_FILE_ID } from './storage/LocalFiles';
import { LocalValues } from './storage/LocalValues';
import type { OutboxEntry } from './storage/Outbox';
import { TaskQueue } from './storage/TaskQueue';

export interface StoreState {
  /** Incremented after every write, so that subscribers select from the records again. */
  revision: number;
  /** False just after start-up, while only the open orders are in memory. */
  isHistoryLoaded: boolean;
  /** The pending and the rejected mutations, in queue order. Always empty for a guest. */
  outbox: readonly OutboxEntry[];
  /** The number of stored records and mutations that cannot be read. */
  unreadableCount: number;
}

/** The local data of one user in one workspace. */
export class Store {
  readonly state = createStore<StoreState>(() => ({
    revision: 0,
    isHistoryLoaded: false,
    outbox: [],
    unreadableCount: 0,
  }));
  /** The confirmed records with the pending mutations applied. */
  readonly records: RecordReader;
  readonly search: SearchIndex;
  readonly localValues: LocalValues;
  readonly files: LocalFiles;
  private readonly database: Database;
  private readonly writeQueue = new TaskQueue();
  private isErased = false;
  private lastGuestOrderNumber: number | undefined;

  private constructor(
    readonly identity: Identity,
    readonly dependencies: StoreDependencies,
  ) {
    this.database = new Database(identity, dependencies);
    this.records = this.database.records;
    this.search = new SearchIndex(this.database.records);
    this.localValues = new LocalValues(this.database.storage);
    this.files = new LocalFiles(this.database.storage, dependencies, (task) => this.write(task));
  }

  /** Resolves once the open orders are in memory. `loadHistory` or any write loads the rest. */
  static async open(identity: Identity, dependencies: StoreDependencies): Promise<Store> {
    const { userId, workspaceId, memberId } = identity;
    const store = new Store({ userId, workspaceId, memberId }, dependencies);
    await store.database.loadOpenOrders();
    // After a kill during onboarding, the workspace may be in the journal only.
    if (!store.hasWorkspace) await store.loadHistory();
    store.publishState();
    return store;
  }

  get isGuest(): boolean {
    return this.identity.userId === null;
  }

  /** False before onboarding or sign-in. */
  get hasWorkspace(): boolean {
    return Boolean(this.workspace && this.member);
  }

  get workspace(): Workspace | undefined {
    return this.records.get('workspaces', this.identity.workspaceId);
  }

  get member(): Member | undefined {
    return this.records.get('members', this.identity.memberId);
  }

  /** Resolves once every record is in memory and every earlier write has finished. */
  loadHistory(): Promise<void> {
    return this.write(async () => undefined);
  }

  /**
   * Validates a change as the server does, and resolves with its `mutationId` once it is durable
   * and visible. Rejects with a `StoreError`, and then nothing has changed.
   */
  readonly dispatch = async (input: MutationInput): Promise<string> => {
    const { mutationId, fileIds } = await this.write(async () => {
      const mutation = this.createMutation(input);
      // The server creates an order only from a patch that has `createdAt`.
      if (this.isNewOrder(mutation)) mutation.order.createdAt ??= mutation.createdAt;
      const fileIds = this.listRemovedFileIds(mutation);
      await (this.isGuest ? this.commitGuestMutation(mutation) : this.enqueueMutation(mutation));
      return { mutationId: mutation.mutationId, fileIds };
    });
    await Promise.allSettled(fileIds.map((id) => this.files.remove(id)));
    return mutationId;
  };

  createMutation(input: MutationInput): Mutation {
    const { generateId, getCurrentTime } = this.dependencies;
    const header = { mutationId: generateId(), createdAt: getCurrentTime().toISOString() };
    return sanitizeMutation({ ...input, ...header });
  }

  /** Runs `task` after the history and all earlier writes, then notifies the subscribers. */
  write<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
    return this.writeQueue.run(async () => {
      if (this.isErased) throw new StoreError('storage_failed', 'The store was erased.');
      try {
        if (!this.state.getState().isHistoryLoaded) await this.loadAllKeys();
        return await task(this.database);
      } finally {
        this.publishState();
      }
    });
  }

  /** Deletes the stored values that cannot be read. */
  removeUnreadable(): Promise<void> {
    return this.write(async ({ repository, outbox }) => {
      // A member's documents stay until a full pull, which their presence starts, replaces them.
      if (this.isGuest) await repository.removeUnreadable();
      await outbox.removeUnreadable();
    });
  }

  /** Deletes every key and file of the namespace. The store must not be used afterwards. */
  erase(): Promise<void> {
    return this.writeQueue.run(async () => {
      this.isErased = true;
      const { storage } = this.database;
      await storage.remove(await storage.listKeys());
      await this.dependencies.fileStorage.deleteDirectory(storage.namespace);
    });
  }

  private async loadAllKeys(): Promise<void> {
    const keys = await this.database.storage.listKeys();
    await this.files.load(keys);
    await this.database.loadHistory(keys);
    this.state.setState({ isHistoryLoaded: true });
  }

  private async enqueueMutation(mutation: Mutation): Promise<void> {
    const { optimisticLayer, outbox } = this.database;
    const { undoLog } = optimisticLayer.previewMutation(mutation, null);
    const createdIds = undoLog.filter(({ record }) => record === null).map(({ id }) => id);
    await outbox.append([{ mutation, createdIds }]);
    optimisticLayer.addEntry({ mutation, createdIds });
  }

  private async commitGuestMutation(mutation: Mutation): Promise<void> {
    this.lastGuestOrderNumber ??= this.records
      .list('orders')
      .reduce((lastNumber, order) => Math.max(lastNumber, order.number ?? 0), 0);
    const isNewOrder = this.isNewOrder(mutation);
    const orderNumber = this.lastGuestOrderNumber + 1;
    const { changes } = this.database.optimisticLayer.previewMutation(mutation, orderNumber);
    await this.database.commitChanges(changes);
    if (isNewOrder) this.lastGuestOrderNumber = orderNumber;
  }

  private isNewOrder(mutation: Mutation): mutation is MutationOf<'saveOrder'> {
    return mutation.type === 'saveOrder' && !this.records.get('orders', mutation.order.id);
  }

  private listRemovedFileIds(mutation: Mutation): string[] {
    if (mutation.type === 'removeLogo') return [LOGO_FILE_ID];
    // A member's files stay until the server confirms the removal, which it may reject.
    if (!this.isGuest) return [];
    if (mutation.type === 'saveOrder') return mutation.removedAttachmentIds ?? [];
    if (mutation.type !== 'deleteOrder') return [];
    return this.records.listBy('attachments', 'orderId', mutation.orderId).map(({ id }) => id);
  }

  private publishState(): void {
    const { outbox, repository } = this.database;
    this.state.setState(({ revision }) => ({
      revision: revision + 1,
      outbox: outbox.entries,
      unreadableCount: outbox.unreadableKeys.size + repository.unreadableKeys.size,
    }));
  }
}
