import { z } from 'zod';

import type { NamespacedStorage } from './NamespacedStorage';
import type { RecordChange } from '../records/collections';

const JOURNAL_KEY = 'journal';

const changesSchema = z.custom<RecordChange>().array();

/** A write-ahead log of one entry, which makes a guest's change of several documents atomic. */
export class Journal {
  constructor(private readonly storage: NamespacedStorage) {}

  async read(): Promise<RecordChange[]> {
    return (await this.storage.read(JOURNAL_KEY, changesSchema.parse)) ?? [];
  }

  write(changes: readonly RecordChange[]): Promise<void> {
    return this.storage.write([[JOURNAL_KEY, changes]]);
  }

  clear(): Promise<void> {
    return this.storage.remove([JOURNAL_KEY]);
  }
}
