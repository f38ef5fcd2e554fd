import type { MutationInput } from '@/domain/mutations';
import type { Order, Workspace } from '@/domain/records';
import type { Store } from '@/store/Store';
import { buildDefaultRecord } from '@/store/mutations/recordDefaults';
import type { RecordReader } from '@/store/records/RecordSet';
import { LOGO_FILE_ID } from '@/store/storage/LocalFiles';
import type { NewOutboxEntry } from '@/store/storage/Outbox';

const PROFILE_FIELDS = [
  'name',
  'taxId',
  'phone',
  'email',
  'address',
  'city',
  'pixKey',
  'pixKeyType',
  'quoteValidityDays',
  'paymentTerms',
  'warrantyDays',
  'warrantyText',
] as const;

// Whole records serve as patches here: the server ignores the fields that only it may set.

function buildEntry(
  store: Store,
  input: MutationInput,
  createdRecords: readonly { id: string }[],
): NewOutboxEntry {
  return { mutation: store.createMutation(input), createdIds: createdRecords.map(({ id }) => id) };
}

function buildOrderEntry(store: Store, records: RecordReader, order: Order): NewOutboxEntry {
  const { id, createdAt, customerId, assetId, discountCents, customerNotes, internalNotes } = order;
  const { number, status, revision, signaturePath, signerName, signedAt } = order;
  const { sentAt, approvedAt, startedAt, completedAt, cancelledAt } = order;
  const content = {
    id,
    createdAt,
    customerId,
    assetId,
    discountCents,
    customerNotes,
    internalNotes,
  };
  const progress = { number: number ?? undefined, status, revision, signaturePath, signerName };
  const times = { sentAt, approvedAt, startedAt, completedAt, cancelledAt, signedAt };

  const items = [...records.listBy('orderItems', 'orderId', id)];
  const checklistEntries = [...records.listBy('checklistEntries', 'orderId', id)];
  const attachments = [...records.listBy('attachments', 'orderId', id)];
  const events = [...records.listBy('orderEvents', 'orderId', id)];
  const payments = [...records.listBy('payments', 'orderId', id)];
  const input: MutationInput = {
    type: 'saveOrder',
    order: { ...content, assigneeId: order.assigneeId && store.identity.memberId },
    items,
    checklistEntries,
    attachments,
    history: { ...progress, ...times, events, payments },
  };
  const rows = [...items, ...checklistEntries, ...attachments, ...events, ...payments];
  return buildEntry(store, input, [order, ...rows]);
}

/**
 * The server reads `history` only for a new order. A phone restored to its guest days uploads an
 * order again, so each payment follows by itself too, which changes nothing when its id is known.
 */
function buildPaymentEntries(store: Store, records: RecordReader): NewOutboxEntry[] {
  return records
    .list('payments')
    .filter((payment) => !payment.voidedAt)
    .map(({ id: paymentId, orderId, amountCents, method, paidAt }) =>
      buildEntry(
        store,
        { type: 'recordPayment', paymentId, orderId, amountCents, method, paidAt },
        [],
      ),
    );
}

function buildEntries(store: Store, records: RecordReader): NewOutboxEntry[] {
  const customers = records.list('customers');
  const assets = records.list('assets');
  const orders = [...records.list('orders')];
  orders.sort((first, second) => (first.number ?? 0) - (second.number ?? 0));

  return [
    ...customers.map((patch) => buildEntry(store, { type: 'saveCustomer', patch }, [patch])),
    ...assets.map((patch) => buildEntry(store, { type: 'saveAsset', patch }, [patch])),
    ...records
      .list('catalogItems')
      .map((patch) => buildEntry(store, { type: 'saveCatalogItem', patch }, [patch])),
    ...orders.map((order) => buildOrderEntry(store, records, order)),
    ...buildPaymentEntries(store, records),
    ...records.list('appointments').map((appointment) => {
      const patch = { ...appointment, memberId: appointment.memberId && store.identity.memberId };
      return buildEntry(store, { type: 'saveAppointment', patch }, [patch]);
    }),
    ...customers
      .filter((customer) => customer.deletedAt)
      .map(({ id }) => buildEntry(store, { type: 'deleteCustomer', id }, [])),
    ...assets
      .filter((asset) => asset.deletedAt)
      .map(({ id }) => buildEntry(store, { type: 'deleteAsset', id }, [])),
  ];
}

/** The guest's business profile fills only the fields that the workspace has left at default. */
function buildProfileEntries(
  store: Store,
  guestWorkspace: Workspace | undefined,
): NewOutboxEntry[] {
  const { workspace, member } = store;
  if (!guestWorkspace || !workspace || member?.role !== 'owner') return [];

  const defaults = buildDefaultRecord('workspaces', workspace.id, workspace.createdAt);
  const fields = PROFILE_FIELDS.filter(
    (field) => workspace[field] === defaults[field] && guestWorkspace[field] !== defaults[field],
  );
  const patch = Object.fromEntries(fields.map((field) => [field, guestWorkspace[field]]));
  return fields.length > 0 ? [buildEntry(store, { type: 'updateWorkspace', patch }, [])] : [];
}

/**
 * Queues the guest's records as create mutations in `store`, with their files and local values.
 * Repeating it after a kill is harmless: records keep their ids, so the server stores each once.
 */
export async function copyGuestData(guestStore: Store, store: Store): Promise<void> {
  await guestStore.loadHistory();
  const takesLogo = store.member?.role === 'owner' && !store.workspace?.logoUrl;
  await guestStore.files.copyTo(store.files, (fileId) => takesLogo || fileId !== LOGO_FILE_ID);
  await guestStore.localValues.copyTo(store.localValues);
  await store.write(async (database) => {
    await database.outbox.append([
      ...buildProfileEntries(store, guestStore.workspace),
      ...buildEntries(store, guestStore.records),
    ]);
    database.replayOutbox();
  });
}
