import type { CatalogItem } from '@/domain/records';
import { listStarterItems } from '@/features/onboarding/starterCatalog';
import type { Store } from '@/store/Store';

export const COUNTED_COLLECTIONS = ['orders', 'customers', 'catalogItems', 'appointments'] as const;

export type RecordCounts = Record<(typeof COUNTED_COLLECTIONS)[number], number>;

/** The names that onboarding added and that the guest never priced or put on an order. */
function listUnusedStarterItems({ records, workspace }: Store): CatalogItem[] {
  const starterItems = workspace ? listStarterItems(workspace.lineOfWork) : [];
  return records
    .list('catalogItems')
    .filter((item) => item.priceCents === 0 && starterItems.some(({ name }) => name === item.name))
    .filter((item) => records.listBy('orderItems', 'catalogItemId', item.id).length === 0);
}

/** Counts what the guest created. */
export function countGuestRecords(store: Store): RecordCounts {
  const { records } = store;
  return {
    orders: records.list('orders').length,
    customers: records.list('customers').filter((customer) => !customer.deletedAt).length,
    catalogItems: records.list('catalogItems').length - listUnusedStarterItems(store).length,
    appointments: records.list('appointments').length,
  };
}

/** In a workspace that has a catalog, they would be unpriced duplicates of its items. */
export async function deleteUnusedStarterItems(store: Store): Promise<void> {
  for (const { id } of listUnusedStarterItems(store)) {
    await store.dispatch({ type: 'deleteCatalogItem', id });
  }
}
