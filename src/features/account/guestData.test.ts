import '@/locales/i18n';

import { buildRecord } from '@/store/testing/buildRecord';
import { createTestStore } from '@/store/testing/createTestStore';

import { countGuestRecords, deleteUnusedStarterItems } from './guestData';

function createGuestStore() {
  const order = buildRecord('orders', {});
  const usedItem = buildRecord('catalogItems', { name: 'Battery', priceCents: 0 });
  return createTestStore({
    records: {
      catalogItems: [
        buildRecord('catalogItems', { name: 'Oil change', priceCents: 0 }),
        buildRecord('catalogItems', { name: 'Alignment', priceCents: 10000 }),
        buildRecord('catalogItems', { name: 'Turbo rebuild', priceCents: 0 }),
        usedItem,
      ],
      orders: [order],
      orderItems: [buildRecord('orderItems', { orderId: order.id, catalogItemId: usedItem.id })],
    },
  });
}

test("an unused starter item does not count as the guest's data", async () => {
  expect(countGuestRecords(await createGuestStore())).toMatchObject({ orders: 1, catalogItems: 3 });
});

test("priced items, used items and the guest's own are kept for the merge", async () => {
  const store = await createGuestStore();

  await deleteUnusedStarterItems(store);

  const names = store.records.list('catalogItems').map(({ name }) => name);
  expect(names.sort()).toEqual(['Alignment', 'Battery', 'Turbo rebuild']);
});
