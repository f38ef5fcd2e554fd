import type { components } from '@/api/schema';
import { COLLECTIONS, type RecordsByCollection } from '@/store/records/collections';

type Schemas = components['schemas'];

export function buildCursor(version: number, restoreEpoch = 0): Schemas['SyncCursor'] {
  return { restoreEpoch, permissionsEpoch: '', version, id: null };
}

/** Answers `request` with every mutation applied and the cursor one version further. */
export function buildSyncResponse(
  request: Schemas['SyncRequest'],
  {
    changes,
    ...fields
  }: Partial<Omit<Schemas['SyncResponse'], 'changes'>> & { changes?: RecordsByCollection } = {},
) {
  return {
    data: {
      results: request.mutations.map(({ mutationId }) => ({
        mutationId,
        status: 'applied',
        error: null,
      })),
      changes: { ...Object.fromEntries(COLLECTIONS.map((name) => [name, []])), ...changes },
      tombstones: [],
      cursor: buildCursor((request.cursor?.version ?? 0) + 1, request.cursor?.restoreEpoch),
      hasMore: false,
      epochChange: null,
      ...fields,
    },
  };
}
