import { z } from 'zod';

import type { components } from '@/api/schema';
import type { Mutation } from '@/domain/mutations';

import type { NamespacedStorage, StorageEntry } from './NamespacedStorage';

const ENTRY_KEY_PREFIX = 'outbox/';
const STARTUP_SEQUENCES_KEY = 'startup/outbox';
const MAX_STARTUP_ENTRIES = 1000;

export type Rejection = components['schemas']['Error'];

export interface OutboxEntry {
  /** The position in the queue. It is a counter, because the phone's clock can go back. */
  sequence: number;
  mutation: Mutation;
  /** The ids of the records that the mutation creates. Mutations that name one depend on it. */
  createdIds: string[];
  /** Why the mutation was rejected. Null while it is pending. */
  rejection: Rejection | null;
}

export type NewOutboxEntry = Pick<OutboxEntry, 'mutation' | 'createdIds'>;

const mutationHeaderSchema = z.object({ mutationId: z.string(), type: z.string() });
const entrySchema = z.object({
  sequence: z.int(),
  mutation: z.custom<Mutation>((value) => mutationHeaderSchema.safeParse(value).success),
  createdIds: z.string().array(),
  rejection: z.looseObject({ code: z.string(), message: z.string() }).nullable(),
});

function getEntryKey(sequence: number): string {
  return `${ENTRY_KEY_PREFIX}${sequence}`;
}

function getSequence(entryKey: string): number {
  return Number(entryKey.slice(ENTRY_KEY_PREFIX.length));
}

/** The mutations that the server has not applied, each under its own key. Storage changes first. */
export class Outbox {
  /** Pending and rejected entries, in queue order. */
  entries: readonly OutboxEntry[] = [];
  readonly unreadableKeys = new Set<string>();

  constructor(private readonly storage: NamespacedStorage) {}

  /** Loads entries without listing all keys. The list is a cache: `loadEntries` corrects it. */
  async loadStartupEntries(): Promise<void> {
    const sequences = await this.storage.read(STARTUP_SEQUENCES_KEY, z.int().array().parse);
    await this.loadEntries((sequences ?? []).map(getEntryKey));
  }

  async loadEntries(keys: readonly string[]): Promise<void> {
    const entryKeys = keys.filter((key) => key.startsWith(ENTRY_KEY_PREFIX));
    const { values, unreadableKeys } = await this.storage.readMany(entryKeys, entrySchema.parse);
    unreadableKeys.forEach((key) => this.unreadableKeys.add(key));
    this.entries = this.mergeEntries([...values.values()]);
  }

  listPending(): OutboxEntry[] {
    return this.entries.filter((entry) => !entry.rejection);
  }

  append(newEntries: readonly NewOutboxEntry[]): Promise<void> {
    return this.insertEntries(newEntries, Math.max(...this.listBoundarySequences()) + 1);
  }

  prepend(newEntries: readonly NewOutboxEntry[]): Promise<void> {
    const firstSequence = Math.min(...this.listBoundarySequences()) - newEntries.length;
    return this.insertEntries(newEntries, firstSequence);
  }

  /** Stores each entry at its `sequence`. */
  async put(entries: readonly OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;

    const mergedEntries = this.mergeEntries(entries);
    const sequences = mergedEntries.slice(0, MAX_STARTUP_ENTRIES).map((entry) => entry.sequence);
    await this.storage.write([
      [STARTUP_SEQUENCES_KEY, sequences],
      ...entries.map((entry): StorageEntry => [getEntryKey(entry.sequence), entry]),
    ]);
    this.entries = mergedEntries;
  }

  async remove(entries: readonly OutboxEntry[]): Promise<void> {
    if (entries.length === 0) return;

    const sequences = new Set(entries.map((entry) => entry.sequence));
    await this.storage.remove([...sequences].map(getEntryKey));
    this.entries = this.entries.filter((entry) => !sequences.has(entry.sequence));
  }

  async removeUnreadable(): Promise<void> {
    await this.storage.remove([...this.unreadableKeys]);
    this.unreadableKeys.clear();
  }

  private async insertEntries(
    newEntries: readonly NewOutboxEntry[],
    firstSequence: number,
  ): Promise<void> {
    const entries = newEntries.map((entry, index) => ({
      ...entry,
      sequence: firstSequence + index,
      rejection: null,
    }));
    try {
      await this.put(entries);
    } catch (error) {
      // A partial write must not be sent after a restart: the caller was told that it failed.
      await this.remove(entries).catch(() => undefined);
      throw error;
    }
  }

  /** Includes the unreadable entries, so that no new entry overwrites one. */
  private listBoundarySequences(): number[] {
    const sequences = [this.entries[0]?.sequence ?? 0, this.entries.at(-1)?.sequence ?? 0];
    return [...sequences, ...[...this.unreadableKeys].map(getSequence)];
  }

  private mergeEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
    const bySequence = new Map(
      [...this.entries, ...entries].map((entry) => [entry.sequence, entry]),
    );
    return [...bySequence.values()].sort((first, second) => first.sequence - second.sequence);
  }
}
