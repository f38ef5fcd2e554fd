import { z } from 'zod';

import type { AnyRecord, Collection } from '@/domain/records';

import type { NamespacedStorage } from './NamespacedStorage';
import type { RecordSet } from '../records/RecordSet';
import {
  convertToChanges,
  ORDER_ROW_COLLECTIONS,
  type RecordChange,
  type RecordsByCollection,
} from '../records/collections';

export const DOCUMENT_KEY_PREFIX = 'records/';
const STARTUP_KEYS_KEY = 'startup/records';
const MAX_STARTUP_ORDERS = 200;

const orderRowCollections = new Set<Collection>(ORDER_ROW_COLLECTIONS);

interface RecordReference {
  collection: Collection;
  id: string;
}

export function getDocumentKey(collection: Collection, id: string): string {
  return `${DOCUMENT_KEY_PREFIX}${collection}/${id}`;
}

function getDocumentRoot(collection: Collection, record: AnyRecord): RecordReference {
  return orderRowCollections.has(collection) && 'orderId' in record && record.orderId
    ? { collection: 'orders', id: record.orderId }
    : { collection, id: record.id };
}

/** Checks the structure only: validating every field would slow down loading many times over. */
function parseDocument(document: unknown): RecordChange[] {
  const changes = convertToChanges(document as RecordsByCollection);
  const isValid = ({ id, record }: RecordChange): boolean =>
    typeof id === 'string' && typeof record?.createdAt === 'string';
  if (changes.length === 0 || !changes.every(isValid)) throw new TypeError('Invalid document.');
  return changes;
}

/**
 * Stores the confirmed records. A document is the value of one key: a single record, or an order
 * with its rows, so that an order is read and written atomically.
 */
export class RecordRepository {
  readonly unreadableKeys = new Set<string>();
  private readonly requestedKeys = new Set<string>();
  /** The documents that storage does not have yet. Null removes the key. */
  private readonly dirtyDocuments = new Map<string, RecordsByCollection | null>();
  private startupKeys: string[] = [];

  constructor(
    private readonly storage: NamespacedStorage,
    private readonly records: RecordSet,
  ) {}

  /** Returns the keys that Home needs. The list is a cache: loading all keys corrects it. */
  async readStartupKeys(): Promise<string[]> {
    this.startupKeys = (await this.storage.read(STARTUP_KEYS_KEY, z.string().array().parse)) ?? [];
    return this.startupKeys;
  }

  /** Reads the documents among `keys` that no earlier call has read. */
  async readDocuments(keys: readonly string[]): Promise<RecordChange[]> {
    const newKeys = [...new Set(keys)].filter((key) => !this.requestedKeys.has(key));
    const { values, unreadableKeys } = await this.storage.readMany(newKeys, parseDocument);
    newKeys.forEach((key) => this.requestedKeys.add(key));
    unreadableKeys.forEach((key) => this.unreadableKeys.add(key));
    return [...values.values()].flat();
  }

  /** Applies `changes` in memory, while `records` holds only confirmed state. */
  stageChanges(changes: readonly RecordChange[]): void {
    const roots = new Map<string, RecordReference>();
    for (const { collection, id, record } of changes) {
      const affectedRecord = record ?? this.records.get(collection, id);
      if (!affectedRecord) continue;
      const root = getDocumentRoot(collection, affectedRecord);
      roots.set(getDocumentKey(root.collection, root.id), root);
    }
    this.records.applyChanges(changes);
    roots.forEach((root, key) => this.dirtyDocuments.set(key, this.buildDocument(root)));
  }

  /** Writes the staged documents. After a failure they stay staged for the next call. */
  async flush(): Promise<void> {
    if (this.dirtyDocuments.size === 0) return;

    const entries = [...this.dirtyDocuments];
    await this.storage.remove(entries.filter(([, document]) => !document).map(([key]) => key));
    await this.storage.write(entries.filter(([, document]) => document));
    entries.forEach(([key]) => this.unreadableKeys.delete(key));
    this.dirtyDocuments.clear();
    await this.writeStartupKeys();
  }

  async removeUnreadable(): Promise<void> {
    await this.storage.remove([...this.unreadableKeys]);
    this.unreadableKeys.clear();
  }

  private buildDocument({ collection, id }: RecordReference): RecordsByCollection | null {
    const root = this.records.get(collection, id);
    // A paged pull can bring an order's rows before the order, so the root may be absent.
    const groups: [Collection, readonly AnyRecord[]][] = root ? [[collection, [root]]] : [];
    for (const rowCollection of collection === 'orders' ? ORDER_ROW_COLLECTIONS : []) {
      const rows = this.records.listBy(rowCollection, 'orderId', id);
      if (rows.length > 0) groups.push([rowCollection, rows]);
    }
    return groups.length > 0 ? Object.fromEntries(groups) : null;
  }

  private async writeStartupKeys(): Promise<void> {
    const openOrders = this.records.listOpenOrders().slice(0, MAX_STARTUP_ORDERS);
    const keys = [
      ...this.records.list('members').map(({ id }) => getDocumentKey('members', id)),
      ...this.records.list('stages').map(({ id }) => getDocumentKey('stages', id)),
      ...openOrders.map(({ id }) => getDocumentKey('orders', id)),
    ];
    if (keys.join() === this.startupKeys.join()) return;
    await this.storage.write([[STARTUP_KEYS_KEY, keys]]);
    this.startupKeys = keys;
  }
}
