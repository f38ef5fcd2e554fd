import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { showToast } from '@/components/ui/Toast';

const SELECT_ALL_LIMIT = 200;

export interface OrderSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with `orderIds`, up to the limit. */
  selectOrders: (orderIds: readonly string[]) => void;
  /** Also enters selection mode. The function is stable. */
  toggleOrder: (orderId: string) => void;
  endSelection: () => void;
}

/** The orders selected for a bulk action. Android's back button ends the selection. */
export function useOrderSelection(): OrderSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleOrder = useCallback((orderId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(orderId)) ids.add(orderId);
      return ids;
    });
  }, []);

  function selectOrders(orderIds: readonly string[]): void {
    setSelectedIds(new Set(orderIds.slice(0, SELECT_ALL_LIMIT)));
    if (orderIds.length > SELECT_ALL_LIMIT) {
      showToast({ tone: 'info', message: t('home:bulk.limit', { limit: SELECT_ALL_LIMIT }) });
    }
  }

  return { selectedIds, selectOrders, toggleOrder, endSelection: () => setSelectedIds(null) };
}
