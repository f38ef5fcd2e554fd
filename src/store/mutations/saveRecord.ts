import { prettifyError } from 'zod';

import type { Collection, RecordOf } from '@/domain/records';

import { StoreError } from '../StoreError';
import type { MutationContext } from './context';
import { buildDefaultRecord } from './recordDefaults';
import { RECORD_SCHEMAS } from './recordSchemas';

export type Patch<Name extends Collection> = Partial<RecordOf<Name>> & { id: string };

/** Returns the record that `patch` changes or creates, with the patch applied. Stores nothing. */
export function applyPatch<Name extends Collection>(
  context: MutationContext,
  collection: Name,
  patch: Patch<Name>,
): RecordOf<Name> {
  const existing = context.records.get(collection, patch.id);
  if (existing) return { ...existing, ...patch, createdAt: existing.createdAt };
  if (!context.canCreate(patch.id)) {
    throw new StoreError('record_deleted', `Record ${patch.id} of ${collection} was deleted.`);
  }
  return { ...buildDefaultRecord(collection, patch.id, context.time), ...patch };
}

/** Changes or creates a record, after validating its fields. */
export function saveRecord<Name extends Collection>(
  context: MutationContext,
  collection: Name,
  patch: Patch<Name>,
): RecordOf<Name> {
  const record = applyPatch(context, collection, patch);
  const result = RECORD_SCHEMAS[collection]?.safeParse(record);
  if (result?.error) {
    throw new StoreError('validation_error', `${collection}: ${prettifyError(result.error)}`);
  }
  return context.records.put(collection, { ...record, ...result?.data });
}
