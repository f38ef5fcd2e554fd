import { buildRecord } from '@/store/testing/buildRecord';
import { createTestStore } from '@/store/testing/createTestStore';

import { applyBulkChange } from './bulkActions';

const stage = buildRecord('stages');

async function createShop(statuses) {
  const orders = statuses.map((status) => buildRecord('orders', { status }));
  const store = await createTestStore({
    isSignedIn: true,
    workspace: { plan: 'business' },
    records: { orders, stages: [stage] },
  });
  const readOrders = () => orders.map(({ id }) => store.records.get('orders', id));
  return { store, orders, readOrders };
}

test('a status change has a result for each order and skips no step', async () => {
  const { store, orders, readOrders } = await createShop(['approved', 'in_progress', 'quote']);

  const results = await applyBulkChange(store, orders, { field: 'status', value: 'in_progress' });

  expect(results.map(({ outcome }) => outcome)).toEqual(['changed', 'unchanged', 'not_allowed']);
  expect(readOrders().map(({ status }) => status)).toEqual(['in_progress', 'in_progress', 'quote']);
});

test('a cancelled order takes no stage', async () => {
  const { store, orders, readOrders } = await createShop(['quote', 'cancelled']);

  await applyBulkChange(store, orders, { field: 'stageId', value: stage.id });

  expect(readOrders().map(({ stageId }) => stageId)).toEqual([stage.id, null]);
});

test('assigning an approved order keeps its approval', async () => {
  const { store, orders, readOrders } = await createShop(['approved']);

  await applyBulkChange(store, orders, { field: 'assigneeId', value: store.member.id });

  expect(readOrders()).toMatchObject([{ status: 'approved', assigneeId: store.member.id }]);
});

test.each([
  { field: 'status', value: 'approved' },
  { field: 'stageId', value: stage.id },
])('an order deleted before a change of $field fails alone and stays deleted', async (change) => {
  const { store, orders, readOrders } = await createShop(['quote', 'quote']);
  await store.dispatch({ type: 'deleteOrder', orderId: orders[0].id });

  const results = await applyBulkChange(store, orders, change);

  expect(results).toMatchObject([
    { outcome: 'failed', error: { code: 'not_found' } },
    { outcome: 'changed' },
  ]);
  expect(readOrders()[0]).toBeUndefined();
});
