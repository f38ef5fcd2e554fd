import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCollapseOnScroll } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { UnsavedDraftBanner } from '@/features/order-editor/components/UnsavedDraftBanner';
import { NewOrderButton } from '@/features/orders/components/NewOrderButton';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { UsageBanner } from '@/features/plans/components/UsageBanner';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDerivedValue, useFeature, useStoreSelector } from '@/store/hooks';

import { HomeEmptyState } from '../components/HomeEmptyState';
import { HomeFilters } from '../components/HomeFilters';
import { HomeHeader } from '../components/HomeHeader';
import { OrderList } from '../components/OrderList';
import { BulkActionBar } from '../components/bulk/BulkActionBar';
import { SelectionHeader } from '../components/bulk/SelectionHeader';
import { listHomeEntries, type HomeFilter } from '../homeList';
import { useOrderSelection } from '../hooks/useOrderSelection';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const hasBulkActions = useFeature('bulk_actions');
  const hasOrders = useStoreSelector(({ records }) => records.list('orders').length > 0);
  const { isCollapsed, onScroll } = useCollapseOnScroll();
  const selection = useOrderSelection();
  const { selectedIds, selectOrders, toggleOrder } = selection;
  const [isPlanSheetOpen, setIsPlanSheetOpen] = useState(false);
  const [filter, setFilter] = useState<HomeFilter>({ query: '', status: null });
  const entries = useDerivedValue(useCallback((store) => listHomeEntries(store, filter), [filter]));

  const openPlanSheet = useCallback(() => setIsPlanSheetOpen(true), []);
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  function selectListedOrders(): void {
    selectOrders(entries.flatMap((entry) => (entry.type === 'order' ? entry.order.id : [])));
  }

  return (
    <Screen>
      {selectedIds ? (
        <SelectionHeader
          selectedCount={selectedIds.size}
          onSelectAll={selectListedOrders}
          onClose={selection.endSelection}
        />
      ) : (
        <HomeHeader />
      )}
      <OrderList
        entries={entries}
        selectedIds={selectedIds}
        onPressOrder={selectedIds ? toggleOrder : openOrder}
        onLongPressOrder={hasBulkActions ? toggleOrder : openPlanSheet}
        onScroll={onScroll}
        ListHeaderComponent={
          <View className="gap-3 px-4">
            <SyncBanner />
            <UnsavedDraftBanner />
            <UsageBanner />
            {hasOrders && (
              <HomeFilters
                filter={filter}
                onChange={setFilter}
                onStartSelection={
                  hasBulkActions && !selectedIds ? () => selectOrders([]) : undefined
                }
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <HomeEmptyState hasOrders={hasOrders} filter={filter} onChangeFilter={setFilter} />
        }
      />
      {!selectedIds && <NewOrderButton collapsed={isCollapsed} />}
      <BulkActionBar selection={selection} />
      <Sheet
        visible={isPlanSheetOpen}
        title={t('bulk.select')}
        onClose={() => setIsPlanSheetOpen(false)}
      >
        <FeatureGate feature="bulk_actions" />
      </Sheet>
    </Screen>
  );
}
