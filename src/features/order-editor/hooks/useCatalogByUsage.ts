import { useMemo } from 'react';

import type { CatalogItem } from '@/domain/records';
import { useRecords, useStore } from '@/store/hooks';

const RECENT_ORDER_COUNT = 200;

/** The catalog, with the items that recent orders used most first. */
export function useCatalogByUsage(): CatalogItem[] {
  const { records } = useStore();
  const catalog = useRecords('catalogItems');

  return useMemo(() => {
    const usageCounts = new Map<string | null, number>();
    const getUsageCount = (id: string | null): number => usageCounts.get(id) ?? 0;
    for (const order of records.list('orders').slice(0, RECENT_ORDER_COUNT)) {
      for (const { catalogItemId } of records.listBy('orderItems', 'orderId', order.id)) {
        usageCounts.set(catalogItemId, getUsageCount(catalogItemId) + 1);
      }
    }
    return [...catalog].sort((first, second) => getUsageCount(second.id) - getUsageCount(first.id));
  }, [catalog, records]);
}
