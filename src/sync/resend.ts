import type { components } from '@/api/schema';
import type { MutationInput } from '@/domain/mutations';
import type { AnyRecord, Order } from '@/domain/records';
import type { RecordReader } from '@/store/records/RecordSet';
import { splitIntoBatches } from '@/store/storage/NamespacedStorage';

type ResentRecords = components['schemas']['ResentRecordsRequest'];

const MAX_RECORDS_PER_MUTATION = 20;
/** The resendable collections that orders refer to, each after those that it refers to. */
const REFERENCED_COLLECTIONS = [
  'customers',
  'assets',
  'catalogItems',
  'checklistTemplates',
  'stages',
  'contracts',
] as const;

function isServerOrder(order: Order): order is components['schemas']['Order'] {
  return order.number !== null && order.linkToken !== null && order.linkUrl !== null;
}

/** Builds the mutations that give a restored server the confirmed records that it lost. */
export function buildResendMutations(
  records: RecordReader,
  backupVersion: number,
): MutationInput[] {
  const isLost = (record: AnyRecord): boolean => record.version > backupVersion;

  function listLostBatches(collection: keyof ResentRecords): ResentRecords[] {
    const lostRecords = records.list(collection).filter(isLost);
    const batches = splitIntoBatches(lostRecords, MAX_RECORDS_PER_MUTATION);
    return batches.map((batch) => ({ [collection]: batch }));
  }

  // The server removes the rows that a resent order lacks, so each order travels with all of them.
  const lostOrders = records
    .list('orders')
    .filter(isServerOrder)
    .reverse()
    .map((order) => ({
      orders: [order],
      orderItems: [...records.listBy('orderItems', 'orderId', order.id)],
      orderEvents: [...records.listBy('orderEvents', 'orderId', order.id)],
      checklistEntries: [...records.listBy('checklistEntries', 'orderId', order.id)],
      attachments: [...records.listBy('attachments', 'orderId', order.id)],
      paymentRequests: [...records.listBy('paymentRequests', 'orderId', order.id)],
      payments: [...records.listBy('payments', 'orderId', order.id)],
    }))
    .filter((orderRecords) => Object.values(orderRecords).flat().some(isLost));

  return [
    ...REFERENCED_COLLECTIONS.flatMap(listLostBatches),
    ...lostOrders,
    ...listLostBatches('appointments'),
  ].map((lostRecords) => ({ type: 'resendRecords', records: lostRecords }));
}
