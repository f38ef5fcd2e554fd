import type { AnyRecord } from '@/domain/records';

import { type Comparator, RecordIndex } from './RecordIndex';

/** The records of one collection. An index is built on first use and maintained afterwards. */
export class RecordTable<Value extends AnyRecord> {
  private readonly records = new Map<string, Value>();
  private readonly indexes = new Map<PropertyKey, RecordIndex<Value>>();

  constructor(private readonly compare: Comparator) {}

  get(id: string): Value | undefined {
    return this.records.get(id);
  }

  /** Stores `record`, or removes `id` when it is null. Returns the record that it replaces. */
  set(id: string, record: Value | null): Value | null {
    const previous = this.records.get(id) ?? null;
    if (record) this.records.set(id, record);
    else this.records.delete(id);

    this.indexes.forEach((index) => {
      if (previous) index.remove(previous);
      if (record) index.add(record);
    });
    return previous;
  }

  getIndex(name: PropertyKey, getKey: (record: Value) => unknown): RecordIndex<Value> {
    const existingIndex = this.indexes.get(name);
    if (existingIndex) return existingIndex;

    const index = new RecordIndex(getKey, this.compare);
    [...this.records.values()].sort(this.compare).forEach((record) => index.add(record));
    this.indexes.set(name, index);
    return index;
  }
}
