import { getNextStep } from '@/domain/orderStatus';
import type { AnyRecord, Collection, Order, RecordOf } from '@/domain/records';

import { RecordTable } from './RecordTable';
import { ORDER_ROW_COLLECTIONS, type RecordChange } from './collections';

export interface Transaction {
  changes: RecordChange[];
  /** Restores the previous records when applied from last to first. */
  undoLog: RecordChange[];
}

export type RecordReader = Pick<RecordSet, 'get' | 'list' | 'listBy' | 'listOpenOrders'>;

/** Receives each record that enters or leaves the set. */
type WriteListener = (collection: Collection, record: AnyRecord) => void;

function compareOldestFirst(first: AnyRecord, second: AnyRecord): number {
  if ('position' in first && 'position' in second && first.position !== second.position) {
    return first.position - second.position;
  }
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

function compareNewestFirst(first: AnyRecord, second: AnyRecord): number {
  return compareOldestFirst(second, first);
}

/**
 * A workspace's records in memory. Records and returned lists are immutable, and keep their
 * identity until they change. Orders are listed newest first; other records by `position`, then
 * oldest first.
 */
export class RecordSet {
  private readonly tables: { [Name in Collection]?: RecordTable<RecordOf<Name>> } = {};
  private readonly writeListeners: WriteListener[] = [];
  private transaction: Transaction | null = null;

  constructor() {
    // Built while the set is empty, so that opening the first order scans no collection.
    ORDER_ROW_COLLECTIONS.forEach((collection) => this.listBy(collection, 'orderId', null));
  }

  get<Name extends Collection>(
    collection: Name,
    id: string | null | undefined,
  ): RecordOf<Name> | undefined {
    return id ? this.getTable(collection).get(id) : undefined;
  }

  list<Name extends Collection>(collection: Name): readonly RecordOf<Name>[] {
    const index = this.getTable(collection).getIndex('all', () => true);
    return index.list(true);
  }

  /** Lists the records whose `field` equals `value`, through an index. Null matches nothing. */
  listBy<Name extends Collection, Field extends keyof RecordOf<Name>>(
    collection: Name,
    field: Field,
    value: RecordOf<Name>[Field] | null | undefined,
  ): readonly RecordOf<Name>[] {
    const index = this.getTable(collection).getIndex(field, (record) => record[field]);
    return index.list(value);
  }

  /** Lists the orders that have a next step. Every order that is owed is among them. */
  listOpenOrders(): readonly Order[] {
    const index = this.getTable('orders').getIndex('open', (order) => getNextStep(order) && true);
    return index.list(true);
  }

  put<Name extends Collection>(collection: Name, record: RecordOf<Name>): RecordOf<Name> {
    this.applyChanges([{ collection, id: record.id, record }]);
    return record;
  }

  remove(collection: Collection, id: string): void {
    this.applyChanges([{ collection, id, record: null }]);
  }

  applyChanges(changes: readonly RecordChange[]): void {
    for (const change of changes) {
      const previous = this.getTable(change.collection).set(change.id, change.record);
      if (previous === change.record) continue;

      this.transaction?.changes.push(change);
      this.transaction?.undoLog.push({ ...change, record: previous });
      for (const listener of this.writeListeners) {
        if (previous) listener(change.collection, previous);
        if (change.record) listener(change.collection, change.record);
      }
    }
  }

  /** Runs `write` and returns what it changed. When `write` throws, nothing is changed. */
  runTransaction(write: () => void): Transaction {
    const transaction: Transaction = { changes: [], undoLog: [] };
    this.transaction = transaction;
    try {
      write();
      return transaction;
    } catch (error) {
      this.rollBack(transaction);
      throw error;
    } finally {
      this.transaction = null;
    }
  }

  rollBack({ undoLog }: Transaction): void {
    this.applyChanges([...undoLog].reverse());
  }

  addWriteListener(listener: WriteListener): void {
    this.writeListeners.push(listener);
  }

  private getTable<Name extends Collection>(collection: Name): RecordTable<RecordOf<Name>> {
    const tables: { [Key in Name]?: RecordTable<RecordOf<Key>> } = this.tables;
    const compare = collection === 'orders' ? compareNewestFirst : compareOldestFirst;
    return (tables[collection] ??= new RecordTable<RecordOf<Name>>(compare));
  }
}
