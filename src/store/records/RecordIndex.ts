import type { AnyRecord } from '@/domain/records';

export type Comparator = (first: AnyRecord, second: AnyRecord) => number;

interface Group<Value> {
  sortedRecords: Value[];
  /** The copy that readers hold. Its identity changes only when the group does. */
  snapshot: readonly Value[] | null;
}

const NO_RECORDS: readonly never[] = [];

/** Groups records by a key and keeps each group sorted, without copying a group on each write. */
export class RecordIndex<Value extends AnyRecord> {
  private readonly groups = new Map<unknown, Group<Value>>();

  constructor(
    private readonly getKey: (record: Value) => unknown,
    private readonly compare: Comparator,
  ) {}

  list(key: unknown): readonly Value[] {
    const group = this.groups.get(key);
    if (!group) return NO_RECORDS;
    group.snapshot ??= group.sortedRecords.slice();
    return group.snapshot;
  }

  /** A record whose key is null is not indexed. */
  add(record: Value): void {
    const key = this.getKey(record);
    if (key === null) return;

    const group = this.groups.get(key);
    if (group) {
      group.sortedRecords.splice(this.findSortedIndex(group, record), 0, record);
      group.snapshot = null;
    } else {
      this.groups.set(key, { sortedRecords: [record], snapshot: null });
    }
  }

  remove(record: Value): void {
    const group = this.groups.get(this.getKey(record));
    if (!group) return;
    group.sortedRecords.splice(this.findSortedIndex(group, record), 1);
    group.snapshot = null;
  }

  private findSortedIndex({ sortedRecords }: Group<Value>, record: Value): number {
    let low = 0;
    let high = sortedRecords.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.compare(sortedRecords[middle] ?? record, record) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
