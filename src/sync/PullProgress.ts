import { z, type ZodType } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import type { components } from '@/api/schema';
import type { Database } from '@/store/Database';
import { COLLECTIONS, type RecordChange } from '@/store/records/collections';

type Cursor = components['schemas']['SyncCursor'];

const CURSOR_KEY = 'cursor';

const cursorSchema: ZodType<Cursor> = z.looseObject({
  restoreEpoch: z.number(),
  permissionsEpoch: z.string(),
  version: z.number(),
  id: z.string().nullable(),
});

/**
 * The pull cursor. A pull from version 0 is a full pull: the phone keeps showing its records
 * meanwhile, and at the end removes those that the server did not send.
 */
export class PullProgress {
  cursor: Cursor | null = null;
  isLoaded = false;
  /** The removal of each record that the current full pull has not brought yet, by id. */
  private readonly staleRecords = new Map<string, RecordChange>();

  async load(database: Database): Promise<void> {
    this.cursor = await database.storage.read(CURSOR_KEY, cursorSchema.parse);
    // A full pull also replaces the documents that cannot be read.
    const needsFullPull = !this.cursor?.version || database.repository.unreadableKeys.size > 0;
    if (needsFullPull) await this.restart(database, this.cursor);
    this.isLoaded = true;
  }

  isCompleteAt(cursor: Cursor): boolean {
    return this.staleRecords.size === 0 && shallow(cursor, this.cursor);
  }

  /** Starts a full pull in the epoch of `cursor`. */
  async restart(database: Database, cursor: Cursor | null): Promise<void> {
    const initialCursor = cursor && { ...cursor, version: 0, id: null };
    if (initialCursor) await database.storage.write([[CURSOR_KEY, initialCursor]]);
    this.cursor = initialCursor;

    database.readConfirmed((records) => {
      for (const collection of COLLECTIONS) {
        for (const { id } of records.list(collection)) {
          this.staleRecords.set(id, { collection, id, record: null });
        }
      }
    });
    // These two came with the sign-in. Without them, a first sync can resume after a kill.
    this.staleRecords.delete(database.identity.workspaceId);
    this.staleRecords.delete(database.identity.memberId);
  }

  markPulled(changes: readonly RecordChange[]): void {
    changes.forEach(({ id }) => this.staleRecords.delete(id));
  }

  /** Call it after the last page. */
  async removeStaleRecords(database: Database): Promise<void> {
    await database.confirmChanges([...this.staleRecords.values()]);
    await database.repository.removeUnreadable();
    this.staleRecords.clear();
  }

  async advance(database: Database, cursor: Cursor): Promise<void> {
    // The stale records are known only in memory, so a kill must restart their full pull.
    if (this.staleRecords.size === 0) await database.storage.write([[CURSOR_KEY, cursor]]);
    this.cursor = cursor;
  }
}
