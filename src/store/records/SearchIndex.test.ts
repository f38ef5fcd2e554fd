import { buildRecord } from '../testing/buildRecord';
import { createTestStore } from '../testing/createTestStore';

const customer = buildRecord('customers', { name: "João D'Ávila", phone: '+5511912345678' });
const asset = buildRecord('assets', {
  customerId: customer.id,
  plate: 'RIO2A18',
  serial: 'SN-77X',
});
const order = buildRecord('orders', { number: 40, customerId: customer.id, assetId: asset.id });
const olderOrder = buildRecord('orders', { number: 12, createdAt: '2026-01-01T00:00:00.000Z' });
const records = {
  customers: [customer],
  assets: [asset],
  orders: [order, olderOrder],
  orderItems: [buildRecord('orderItems', { orderId: order.id })],
};

test.each([
  'joao davila',
  '(11) 91234-5678',
  'rio-2a18',
  'RIO-2018',
  'sn77x',
  'OS 40',
  'civic oleo',
])('"%s" finds the order', async (query) => {
  const { search } = await createTestStore({ records });

  expect(search.searchOrders(query)).toEqual([order]);
});

test('an exact order number comes before a phone that contains it', async () => {
  const { search } = await createTestStore({ records });

  expect(search.searchOrders('12')).toEqual([olderOrder, order]);
});

test("an order is found by its customer's new name", async () => {
  const { search, dispatch } = await createTestStore({ records });
  search.indexOrders([order.id]);

  await dispatch({ type: 'saveCustomer', patch: { id: customer.id, name: 'Márcia' } });

  expect(search.searchOrders('marcia')).toEqual([order]);
});

test('a customer is found by plate until deleted', async () => {
  const { search, dispatch } = await createTestStore({ records });
  expect(search.searchCustomers('rio2a18')).toEqual([customer]);

  await dispatch({ type: 'deleteCustomer', id: customer.id });

  expect(search.searchCustomers('rio2a18')).toEqual([]);
});
