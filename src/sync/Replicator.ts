import { ApiError, CONNECTION_ERROR_CODE } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import { requestWithProgressTimeout } from '@/api/progressTimeout';
import type { components } from '@/api/schema';
import type { Mutation } from '@/domain/mutations';
import type { Database } from '@/store/Database';
import type { Store } from '@/store/Store';
import { convertToChanges } from '@/store/records/collections';
import type { OutboxEntry } from '@/store/storage/Outbox';

import { PullProgress } from './PullProgress';
import { rejectDependents } from './rejections';
import { buildResendMutations } from './resend';

type SyncRequest = components['schemas']['SyncRequest'];
type SyncResponse = components['schemas']['SyncResponse'];

const MAX_BATCH_MUTATIONS = 50;
const MAX_BATCH_CHARACTERS = 500_000;

function takeBatch(entries: readonly OutboxEntry[]): Mutation[] {
  const batch: Mutation[] = [];
  let characterCount = 0;
  for (const { mutation } of entries.slice(0, MAX_BATCH_MUTATIONS)) {
    characterCount += JSON.stringify(mutation).length;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTERS) break;
    batch.push(mutation);
  }
  return batch;
}

/** The phone's side of `POST /sync`. Writes go in the order: records, outbox, cursor. */
export class Replicator {
  readonly progress = new PullProgress();
  /** Mutations that the server applied. They stay in the outbox until their records are pulled. */
  private readonly appliedIds = new Set<string>();

  constructor(
    private readonly store: Store,
    private readonly client: ApiClient,
  ) {}

  listUnsent(): OutboxEntry[] {
    return this.store.state
      .getState()
      .outbox.filter(
        (entry) => !entry.rejection && !this.appliedIds.has(entry.mutation.mutationId),
      );
  }

  /** Pushes every pending mutation and pulls every change. After `signal`, it writes nothing. */
  async synchronize(signal: AbortSignal): Promise<void> {
    if (!this.progress.isLoaded) await this.store.write((database) => this.progress.load(database));

    while (!signal.aborted) {
      const response = await this.sendRequest();
      if (signal.aborted) return;
      await this.storeResponse(response);

      if (response.results.some((result) => result.status === 'retry')) {
        throw new ApiError(CONNECTION_ERROR_CODE, 'A mutation raised a server error.');
      }
      if (!response.hasMore && this.listUnsent().length === 0) return;
    }
  }

  private async sendRequest(): Promise<SyncResponse> {
    const data: SyncRequest = {
      cursor: this.progress.cursor,
      mutations: takeBatch(this.listUnsent()),
    };
    const request = { method: 'POST', url: '/sync', data };
    return (await requestWithProgressTimeout<SyncResponse>(this.client, request)).data;
  }

  private async storeResponse(response: SyncResponse): Promise<void> {
    // A captive portal answers 200 with a page of its own.
    if (!response?.cursor) throw new ApiError(CONNECTION_ERROR_CODE, 'The response has no cursor.');
    const hasResults = response.results.length > 0 || this.appliedIds.size > 0;
    if (!hasResults && this.progress.isCompleteAt(response.cursor)) return;

    await this.store.write(async (database) => {
      if (response.epochChange) await this.startEpoch(database, response);
      await this.storeChanges(database, response);
      await this.storeResults(database, response);
      await this.progress.advance(database, response.cursor);
    });

    const removedFiles = response.tombstones.filter(({ id }) => this.store.files.get(id));
    await Promise.all(removedFiles.map(({ id }) => this.store.files.remove(id)));
  }

  private async startEpoch(
    database: Database,
    { epochChange, cursor }: SyncResponse,
  ): Promise<void> {
    if (epochChange?.kind === 'restore') {
      const backupVersion = epochChange.backupVersion ?? 0;
      const inputs = database.readConfirmed((records) =>
        buildResendMutations(records, backupVersion),
      );
      await database.outbox.prepend(
        inputs.map((input) => ({ mutation: this.store.createMutation(input), createdIds: [] })),
      );
      // The restore may have undone them.
      this.appliedIds.clear();
    }
    await this.progress.restart(database, cursor);
  }

  private async storeChanges(database: Database, response: SyncResponse): Promise<void> {
    const changes = [
      ...convertToChanges(response.changes),
      ...response.tombstones.map((tombstone) => ({ ...tombstone, record: null })),
    ];
    await database.confirmChanges(changes);
    this.progress.markPulled(changes);
    if (!response.hasMore) await this.progress.removeStaleRecords(database);
  }

  private async storeResults(
    database: Database,
    { results, hasMore }: SyncResponse,
  ): Promise<void> {
    const { outbox } = database;
    const resultsById = new Map(results.map((result) => [result.mutationId, result]));
    const rejectedEntries: OutboxEntry[] = [];
    const unsentEntries: OutboxEntry[] = [];
    for (const entry of outbox.listPending()) {
      const { mutationId } = entry.mutation;
      const result = resultsById.get(mutationId);
      if (result?.status === 'applied') this.appliedIds.add(mutationId);
      else if (result?.status === 'rejected')
        rejectedEntries.push({ ...entry, rejection: result.error });
      else if (!this.appliedIds.has(mutationId)) unsentEntries.push(entry);
    }

    try {
      await outbox.put([...rejectedEntries, ...rejectDependents(rejectedEntries, unsentEntries)]);
      if (hasMore) return;
      await outbox.remove(
        outbox.entries.filter((entry) => this.appliedIds.has(entry.mutation.mutationId)),
      );
      this.appliedIds.clear();
    } finally {
      database.replayOutbox();
    }
  }
}
