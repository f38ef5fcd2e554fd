import type { AnyRecord, Collection, RecordOf } from '@/domain/records';

/** The collections whose records belong to one order, and are stored and deleted with it. */
export const ORDER_ROW_COLLECTIONS = [
  'orderItems',
  'orderEvents',
  'checklistEntries',
  'attachments',
  'paymentRequests',
  'payments',
  'invoices',
] as const satisfies Collection[];

/** Every collection, each after those that it refers to. */
export const COLLECTIONS: readonly Collection[] = [
  'workspaces',
  'members',
  'customers',
  'assets',
  'catalogItems',
  'checklistTemplates',
  'stages',
  'contracts',
  'orders',
  ...ORDER_ROW_COLLECTIONS,
  'appointments',
];

export type RecordsByCollection = { [Name in Collection]?: readonly RecordOf<Name>[] };

export interface RecordChange {
  collection: Collection;
  id: string;
  /** Null removes the record. */
  record: AnyRecord | null;
}

export function convertToChanges(records: RecordsByCollection): RecordChange[] {
  const changes: RecordChange[] = [];
  for (const collection of COLLECTIONS) {
    records[collection]?.forEach((record) => changes.push({ collection, id: record.id, record }));
  }
  return changes;
}
