import { buildRecord } from '@/store/testing/buildRecord';
import { createTestStore } from '@/store/testing/createTestStore';

import { readOrderContext } from '../orderContext';

/** The context of Ana's quote for one oil change, in English. Each option overrides fields. */
export async function createOrderContext({
  workspace = {},
  customer = {},
  asset = {},
  order = {},
  ...rows
} = {}) {
  const rowRecords = Object.entries({ orderItems: [{}], ...rows }).map(([collection, list]) => [
    collection,
    list.map((fields) => buildRecord(collection, { orderId: 'o', ...fields })),
  ]);
  const orderFields = { id: 'o', customerId: 'c', assetId: 'a', totalCents: 12000, ...order };
  const store = await createTestStore({
    workspace: { locale: 'en', ...workspace },
    records: {
      customers: [buildRecord('customers', { id: 'c', ...customer })],
      assets: [buildRecord('assets', { id: 'a', ...asset })],
      orders: [buildRecord('orders', orderFields)],
      ...Object.fromEntries(rowRecords),
    },
  });
  return readOrderContext(store, 'o');
}
