import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';

import { getNextStep, ORDER_STATUSES } from '@/domain/orderStatus';
import { buildRecord } from '@/store/testing/buildRecord';
import { createTestStore } from '@/store/testing/createTestStore';

import { listHomeEntries } from './homeList';

const PAID_ORDER = { status: 'completed', totalCents: 500, paidCents: 500 };

async function listEntries(orderFields, filter = {}) {
  const customer = buildRecord('customers', { name: 'João Souza' });
  const orders = orderFields.map((fields) =>
    buildRecord('orders', { customerId: customer.id, ...fields }),
  );
  const store = await createTestStore({ records: { customers: [customer], orders } });
  const entries = listHomeEntries(store, { query: '', status: null, ...filter });
  return {
    groups: entries.filter((entry) => entry.type === 'group'),
    orders: entries.flatMap((entry) => entry.order ?? []),
  };
}

test('groups follow the order of the work', async () => {
  const { groups } = await listEntries([
    { status: 'completed', totalCents: 100 },
    { status: 'in_progress' },
    { status: 'approved' },
    { status: 'quote', sentAt: '2027-01-05T12:00:00Z' },
    { status: 'quote' },
  ]);

  expect(groups.map(({ name }) => name)).toEqual([
    'send_quote',
    'await_approval',
    'start',
    'finish',
    'collect',
  ]);
});

test('a group has the count and the total of its orders', async () => {
  const { groups } = await listEntries([{ totalCents: 100 }, { totalCents: 250 }]);

  expect(groups).toMatchObject([{ orderCount: 2, sumCents: 350 }]);
});

test('the collect group sums what is still owed', async () => {
  const { groups } = await listEntries([
    { status: 'completed', totalCents: 30000, paidCents: 10000 },
  ]);

  expect(groups).toMatchObject([{ name: 'collect', sumCents: 20000 }]);
});

test('there is no collect group without the finance permission', async () => {
  const { groups } = await listEntries([{ status: 'completed', totalCents: 100, paidCents: null }]);

  expect(groups).toEqual([]);
});

test('the completed filter lists owed orders before paid ones', async () => {
  const { groups } = await listEntries([PAID_ORDER, { ...PAID_ORDER, paidCents: 0 }, {}], {
    status: 'completed',
  });

  expect(groups.map(({ name }) => name)).toEqual(['collect', 'closed']);
});

test('a search also finds paid and cancelled orders', async () => {
  const { groups } = await listEntries([PAID_ORDER, { status: 'cancelled' }], { query: 'joao' });

  expect(groups).toMatchObject([{ name: 'search_results', orderCount: 2, sumCents: null }]);
});

test('the status filter narrows a search', async () => {
  const { orders } = await listEntries([PAID_ORDER, { status: 'cancelled' }], {
    query: 'joao',
    status: 'cancelled',
  });

  expect(orders).toMatchObject([{ status: 'cancelled' }]);
});

test('a query of punctuation is not a search', async () => {
  const { groups } = await listEntries([PAID_ORDER, {}], { query: ' # ' });

  expect(groups).toMatchObject([{ name: 'send_quote' }]);
});

test('each order with a next step is listed exactly once, and no other', async () => {
  const orderFields = record({
    status: constantFrom(...ORDER_STATUSES),
    totalCents: nat(3),
    paidCents: nat(3),
  });

  await assert(
    asyncProperty(array(orderFields), async (allFields) => {
      const numberedFields = allFields.map((fields, number) => ({ ...fields, number }));
      const { orders } = await listEntries(numberedFields);

      const expectedNumbers = numberedFields.filter(getNextStep).map(({ number }) => number);
      expect(orders.map(({ number }) => number).sort()).toEqual(expectedNumbers.sort());
    }),
    { numRuns: 30 },
  );
});
