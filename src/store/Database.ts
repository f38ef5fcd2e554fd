import { getOrderId, type Mutation } from '@/domain/mutations';
import type { Collection, Order } from '@/domain/records';

import { OptimisticLayer } from './OptimisticLayer';
import type { StoreDependencies } from './dependencies';
import { getNamespace, type Identity } from './identity';
import { type RecordReader, RecordSet } from './records/RecordSet';
import type { RecordChange } from './records/collections';
import { Journal } from './storage/Journal';
import { NamespacedStorage, splitIntoBatches } from './storage/NamespacedStorage';
import { Outbox } from './storage/Outbox';
import { DOCUMENT_KEY_PREFIX, getDocumentKey, RecordRepository } from './storage/RecordRepository';
import { migrateStorage } from './storage/migrations';

function listKeys(collection: Collection, ids: (string | null | undefined)[]): string[] {
  return ids.flatMap((id) => (id ? getDocumentKey(collection, id) : []));
}

function listReferencedKeys({ customerId, assetId }: Order): string[] {
  return [...listKeys('customers', [customerId]), ...listKeys('assets', [assetId])];
}

/** The documents without which the reducer of an order's mutation would refuse it. */
function listRequiredKeys(mutation: Mutation): string[] {
  const orderKeys = listKeys('orders', [getOrderId(mutation)]);
  if (mutation.type !== 'saveOrder') return orderKeys;

  const { order, customer, asset, items = [] } = mutation;
  return [
    ...orderKeys,
    ...listKeys('customers', [order.customerId, customer?.id, asset?.customerId]),
    ...listKeys('assets', [order.assetId, asset?.id]),
    ...listKeys(
      'catalogItems',
      items.map((item) => item.catalogItemId),
    ),
  ];
}

/** One namespace's records and outbox, in storage and in memory. `Store` serializes its writes. */
export class Database {
  readonly records = new RecordSet();
  readonly storage: NamespacedStorage;
  readonly repository: RecordRepository;
  readonly outbox: Outbox;
  readonly optimisticLayer: OptimisticLayer;
  private readonly journal: Journal;

  constructor(
    readonly identity: Identity,
    { keyValueStorage, generateId }: StoreDependencies,
  ) {
    this.storage = new NamespacedStorage(keyValueStorage, getNamespace(identity));
    this.repository = new RecordRepository(this.storage, this.records);
    this.outbox = new Outbox(this.storage);
    this.optimisticLayer = new OptimisticLayer(this.records, identity, generateId);
    this.journal = new Journal(this.storage);
  }

  /** Loads what Home shows, in a time that does not depend on the size of the history. */
  async loadOpenOrders(): Promise<void> {
    await migrateStorage(this.storage);
    await this.outbox.loadStartupEntries();
    const mutations = this.outbox.entries.map((entry) => entry.mutation);
    await this.loadDocuments([
      getDocumentKey('workspaces', this.identity.workspaceId),
      getDocumentKey('members', this.identity.memberId),
      ...(await this.repository.readStartupKeys()),
      ...mutations.flatMap(listRequiredKeys),
    ]);
    this.replayOutbox();
    await this.loadDocuments(this.records.listOpenOrders().flatMap(listReferencedKeys));
  }

  /** `keys` is every key of the namespace. */
  async loadHistory(keys: readonly string[]): Promise<void> {
    await this.outbox.loadEntries(keys);
    const documentKeys = keys.filter((key) => key.startsWith(DOCUMENT_KEY_PREFIX));
    for (const batch of splitIntoBatches(documentKeys)) await this.loadDocuments(batch);
    this.stageChanges(await this.journal.read());
  }

  /** Reads the records without the pending mutations. */
  readConfirmed<Result>(read: (records: RecordReader) => Result): Result {
    return this.optimisticLayer.rebase(this.outbox.listPending(), () => read(this.records));
  }

  /** Brings the records in memory up to date after entries left or joined the outbox. */
  replayOutbox(): void {
    this.readConfirmed(() => undefined);
  }

  /** Stores confirmed changes. Not atomic: the caller must be able to repeat them after a kill. */
  async confirmChanges(changes: readonly RecordChange[]): Promise<void> {
    if (changes.length > 0) this.stageChanges(changes);
    await this.repository.flush();
  }

  /** Stores confirmed changes atomically. When it rejects, nothing has changed. */
  async commitChanges(changes: readonly RecordChange[]): Promise<void> {
    // The previous entry's documents must be stored before the journal is overwritten.
    await this.repository.flush();
    await this.journal.write(changes);
    try {
      await this.confirmChanges(changes);
      await this.journal.clear();
    } catch {
      // The changes are durable in the journal. The next commit stores them, or reports the error.
    }
  }

  private stageChanges(changes: readonly RecordChange[]): void {
    this.readConfirmed(() => this.repository.stageChanges(changes));
  }

  private async loadDocuments(keys: readonly string[]): Promise<void> {
    const changes = await this.repository.readDocuments(keys);
    // Replaying a long outbox after each batch would take longer than the loading itself.
    if (this.optimisticLayer.overlaps(changes))
      this.readConfirmed(() => this.records.applyChanges(changes));
    else this.records.applyChanges(changes);
  }
}
