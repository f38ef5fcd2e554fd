import { Store } from './Store';
import { buildNewOrder } from './testing/buildMutation';
import { buildRecord } from './testing/buildRecord';
import { createTestStore, reopenStore } from './testing/createTestStore';

function corruptValue(store, keySuffix) {
  const { values } = store.dependencies.keyValueStorage;
  values.set(
    [...values.keys()].find((key) => key.endsWith(keySuffix)),
    '{"orders": [{"id"',
  );
}

describe.each([
  ['guest', false],
  ['member', true],
])('as a %s', (_, isSignedIn) => {
  test('a saved order is there before the history loads after a restart', async () => {
    const store = await createTestStore({ isSignedIn });
    await store.dispatch(buildNewOrder({ totalCents: 12000 }));

    const { records } = await Store.open(store.identity, store.dependencies);

    const [order] = records.listOpenOrders();
    expect(order.totalCents).toBe(12000);
    expect(records.get('customers', order.customerId).name).toBe('Ana Souza');
  });

  test.each([0, 1, 2, 3, 4])(
    'a kill after %i writes keeps all of a save or none',
    async (count) => {
      const store = await createTestStore({ isSignedIn });
      store.dependencies.keyValueStorage.failWritesAfter(count);
      const [{ status }] = await Promise.allSettled([store.dispatch(buildNewOrder())]);
      store.dependencies.keyValueStorage.failWritesAfter(Infinity);

      const { records } = await reopenStore(store);

      const counts = ['orders', 'orderItems', 'customers'].map((name) => records.list(name).length);
      expect(counts).toEqual(status === 'fulfilled' ? [1, 1, 1] : [0, 0, 0]);
    },
  );

  test('a full disk refuses the save and changes nothing', async () => {
    const store = await createTestStore({ isSignedIn });
    store.dependencies.keyValueStorage.failWritesAfter(
      0,
      'database or disk is full (code 13 SQLITE_FULL)',
    );

    await expect(store.dispatch(buildNewOrder())).rejects.toMatchObject({ code: 'storage_full' });

    expect(store.records.list('orders')).toEqual([]);
  });

  test('a double tap on Save creates one order', async () => {
    const store = await createTestStore({ isSignedIn });
    const input = buildNewOrder();

    await Promise.all([store.dispatch(input), store.dispatch(input)]);

    expect(store.records.list('orders')).toHaveLength(1);
    expect(store.records.list('orderEvents')).toHaveLength(1);
  });
});

test("a guest's orders are numbered consecutively across restarts", async () => {
  const store = await createTestStore();
  await store.dispatch(buildNewOrder());
  const reopenedStore = await reopenStore(store);

  await reopenedStore.dispatch(buildNewOrder());

  expect(
    reopenedStore.records
      .list('orders')
      .map((order) => order.number)
      .sort(),
  ).toEqual([1, 2]);
});

test("a member's unsent order has no number", async () => {
  const store = await createTestStore({ isSignedIn: true });

  await store.dispatch(buildNewOrder());

  expect(store.records.list('orders')).toMatchObject([{ number: null, linkUrl: null }]);
});

test('closed orders load only with the history', async () => {
  const orders = [buildRecord('orders'), buildRecord('orders', { status: 'cancelled' })];
  const { identity, dependencies } = await createTestStore({ records: { orders } });

  const store = await Store.open(identity, dependencies);
  expect(store.records.list('orders')).toHaveLength(1);
  await store.loadHistory();
  expect(store.records.list('orders')).toHaveLength(2);
});

test('an unreadable record is counted, and the others open', async () => {
  const orders = [buildRecord('orders'), buildRecord('orders')];
  const store = await createTestStore({ records: { orders } });
  corruptValue(store, orders[0].id);

  const { records, state } = await reopenStore(store);

  expect(records.list('orders')).toEqual([orders[1]]);
  expect(state.getState().unreadableCount).toBe(1);
});

test('a failing multiGet falls back to reading each key', async () => {
  const store = await createTestStore({ records: { orders: [buildRecord('orders')] } });
  store.dependencies.keyValueStorage.multiGet = () => Promise.reject(new Error('Row too big'));

  expect((await reopenStore(store)).records.list('orders')).toHaveLength(1);
});

test('a new mutation does not overwrite an unreadable one', async () => {
  const store = await createTestStore({ isSignedIn: true });
  await store.dispatch(buildNewOrder());
  corruptValue(store, 'outbox/1');

  await (await reopenStore(store)).dispatch(buildNewOrder());

  const { outbox, unreadableCount } = (await reopenStore(store)).state.getState();
  expect([outbox.length, unreadableCount]).toEqual([1, 1]);
});

test("a save keeps the identity of other orders' records and lists", async () => {
  const store = await createTestStore({ isSignedIn: true });
  const input = buildNewOrder();
  await store.dispatch(input);
  const items = store.records.listBy('orderItems', 'orderId', input.order.id);

  await store.dispatch(buildNewOrder());

  expect(store.records.listBy('orderItems', 'orderId', input.order.id)).toBe(items);
});

test('erasing one namespace keeps the others', async () => {
  const guestStore = await createTestStore({ records: { orders: [buildRecord('orders')] } });
  const memberStore = await createTestStore({ isSignedIn: true }, guestStore.dependencies);

  await memberStore.erase();

  const keys = await guestStore.dependencies.keyValueStorage.getAllKeys();
  expect(keys.filter((key) => !key.startsWith('guest/'))).toEqual([]);
  expect((await reopenStore(guestStore)).records.list('orders')).toHaveLength(1);
});
