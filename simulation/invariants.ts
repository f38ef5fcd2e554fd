import assert from 'node:assert/strict';

import { getOrderId, type Mutation } from '@/domain/mutations';
import type { AnyRecord, Collection, RecordOf } from '@/domain/records';
import type { Store } from '@/store/Store';
import { COLLECTIONS } from '@/store/records/collections';
import { createTestStore } from '@/store/testing/createTestStore';

import type { Phone } from './Phone';
import type { ServerState } from './Server';

/** The fields that the mutations alone determine: no server id, version or clamped time. */
const REPLAYED_FIELDS: { [Name in Collection]?: (keyof RecordOf<Name> & string)[] } = {
  customers: ['id', 'name', 'phone', 'notes'],
  assets: ['id', 'customerId', 'kind', 'label', 'plate'],
  catalogItems: ['id', 'name', 'priceCents'],
  orders: [
    'id',
    'customerId',
    'status',
    'revision',
    'totalCents',
    'paidCents',
    'customerNotes',
    'internalNotes',
    'signerName',
  ],
  orderItems: ['id', 'orderId', 'name', 'qty', 'unitPriceCents'],
  orderEvents: ['orderId', 'position', 'type', 'amountCents'],
  checklistEntries: ['id', 'orderId', 'state'],
  attachments: ['id', 'orderId'],
  appointments: ['id', 'orderId'],
  paymentRequests: ['id', 'orderId', 'amountCents', 'status'],
  payments: ['id', 'orderId', 'amountCents', 'method'],
};

function serializeRecord(record: AnyRecord, fields = Object.keys(record).sort()): string {
  return JSON.stringify(record, fields);
}

function assertSameRows(actualRows: string[], expectedRows: string[], description: string): void {
  const unexpected = actualRows.filter((row) => !expectedRows.includes(row));
  const missing = expectedRows.filter((row) => !actualRows.includes(row));
  assert.ok(
    unexpected.length + missing.length === 0 && actualRows.length === expectedRows.length,
    `${description}\nunexpected:\n${unexpected.join('\n')}\nmissing:\n${missing.join('\n')}`,
  );
}

function getNewestVersion(listRecords: (collection: Collection) => readonly AnyRecord[]): number {
  return Math.max(...COLLECTIONS.flatMap(listRecords).map((record) => record.version));
}

export function assertPhoneEqualsServer(phone: Phone, store: Store, state: ServerState): void {
  const phoneVersion = getNewestVersion((collection) => store.records.list(collection));
  const serverVersion = getNewestVersion((collection) => state.records[collection] ?? []);
  for (const collection of COLLECTIONS) {
    assertSameRows(
      store.records.list(collection).map((record) => serializeRecord(record)),
      state.records[collection]?.map((record) => serializeRecord(record)) ?? [],
      `Divergence: the ${collection} of ${phone.name} (version ${phoneVersion}) differ from the server's (version ${serverVersion}).`,
    );
  }
}

/**
 * Returns the markers that reached the server: each applied mutation's `createdAt`, and the id of
 * each stored order and payment. For a deleted order, its mutations stand in for its records.
 */
export function listArrivals({ records }: ServerState, mutations: readonly Mutation[]): unknown[] {
  const deletedOrderIds = mutations.filter(({ type }) => type === 'deleteOrder').map(getOrderId);
  return [
    mutations.map((mutation) => mutation.createdAt),
    records.orders?.map(({ id }) => id),
    records.payments?.map(({ id }) => id),
    mutations.filter((mutation) => deletedOrderIds.includes(getOrderId(mutation))),
  ];
}

/** `evidence` is the arrivals on the server, and the rejected mutations that the phone shows. */
export function assertNothingLost(phone: Phone, evidence: readonly unknown[]): void {
  const text = JSON.stringify(evidence);
  const lostMarkers = [...phone.disk.expectedMarkers].filter((marker) => !text.includes(marker));
  assert.ok(
    lostMarkers.length === 0,
    `Loss: ${phone.name} accepted changes that are neither applied nor shown as rejected: ${lostMarkers}.`,
  );
}

/** `after` may have more: a record that was deleted after the backup comes back. */
export function assertRecordsRecovered(before: ServerState, after: ServerState): void {
  for (const collection of COLLECTIONS) {
    const [expectedRows = [], rows = []] = [before, after].map(({ records }) =>
      records[collection]?.map((record) =>
        serializeRecord(record, REPLAYED_FIELDS[collection] ?? ['id']),
      ),
    );
    assertSameRows(
      rows.filter((row) => expectedRows.includes(row)),
      expectedRows,
      `Loss: the restored server did not get back all of its ${collection}.`,
    );
  }
}

export function assertUniqueOrderNumbers({ records }: ServerState): void {
  const numbers = records.orders?.map((order) => order.number) ?? [];
  assert.equal(new Set(numbers).size, numbers.length, `Duplicate order numbers: ${numbers}.`);
}

/**
 * Applies each applied mutation once, in commit order, with the app's reducers. The server has the
 * same result only if it applied each exactly once, and only if both sides have the same rules.
 */
export async function assertAppliedExactlyOnce(
  state: ServerState,
  mutations: readonly Mutation[],
): Promise<void> {
  const store = await createTestStore({ workspace: state.records.workspaces?.[0] });
  const deletedIds = new Set<string>();
  const options = { orderNumber: null, canCreate: (id: string) => !deletedIds.has(id) };
  await store.write(async ({ optimisticLayer }) => {
    for (const mutation of mutations) {
      assert.doesNotThrow(
        () => {
          const { changes } = optimisticLayer.runMutation(mutation, options);
          changes.filter(({ record }) => !record).forEach(({ id }) => deletedIds.add(id));
        },
        `The server applied a mutation that the app refuses: ${JSON.stringify(mutation)}`,
      );
    }
  });

  for (const collection of COLLECTIONS) {
    const fields = REPLAYED_FIELDS[collection];
    if (!fields) continue;
    assertSameRows(
      state.records[collection]?.map((record) => serializeRecord(record, fields)) ?? [],
      store.records.list(collection).map((record) => serializeRecord(record, fields)),
      `Loss or duplicate: the server's ${collection} differ from one replay of its mutations.`,
    );
  }
}
