import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DirectoryEmptyState } from '@/components/common/DirectoryEmptyState';
import { useCollapseOnScroll } from '@/components/ui/FloatingButton';
import { StackHeader } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { CardSegment, VirtualList } from '@/components/ui/VirtualList';
import { useSheetState } from '@/components/ui/useSheetState';
import { DEFAULT_UNIT } from '@/domain/records';
import { NewOrderButton } from '@/features/orders/components/NewOrderButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGenerateId, useIsHistoryLoaded, useRecords } from '@/store/hooks';

import { listCatalogEntries, type CatalogFilter } from '../catalogList';
import { CatalogFilters } from '../components/CatalogFilters';
import { CatalogItemRow } from '../components/CatalogItemRow';
import { CatalogItemSheet, type EditedItem } from '../components/CatalogItemSheet';
import { UnpricedItemsBanner } from '../components/UnpricedItemsBanner';

export function CatalogScreen(): ReactNode {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const generateId = useGenerateId();
  const isHistoryLoaded = useIsHistoryLoaded();
  const catalog = useRecords('catalogItems');
  const { isCollapsed, onScroll } = useCollapseOnScroll();
  const sheet = useSheetState<EditedItem>();
  const [filter, setFilter] = useState<CatalogFilter>({ query: '', type: null });
  const entries = useMemo(() => listCatalogEntries(catalog, filter), [catalog, filter]);

  function addItem(name = ''): void {
    const type = filter.type ?? 'service';
    sheet.open({ id: generateId(), isNew: true, type, name, priceCents: 0, unit: DEFAULT_UNIT });
  }

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        actions={<HeaderButton icon="add" label={t('form.newTitle')} onPress={() => addItem()} />}
      />
      <VirtualList
        data={entries}
        keyExtractor={(entry) => (entry.type === 'group' ? entry.itemType : entry.item.id)}
        getItemType={(entry) => entry.type}
        onScroll={onScroll}
        renderItem={({ item: entry }) =>
          entry.type === 'group' ? (
            <View className="px-4 pb-2 pt-5">
              <SectionHeader title={`${t(`groups.${entry.itemType}`)} · ${entry.itemCount}`} />
            </View>
          ) : (
            <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
              <CatalogItemRow item={entry.item} onPress={() => sheet.open(entry.item)} />
            </CardSegment>
          )
        }
        ListHeaderComponent={
          catalog.length > 0 || filter.query ? (
            <View className="gap-3 px-4 pt-1">
              <CatalogFilters filter={filter} onChange={setFilter} />
              {filter.query === '' && <UnpricedItemsBanner />}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <DirectoryEmptyState
            namespace="catalog"
            icon="pricetags"
            isLoading={!isHistoryLoaded}
            query={filter.query}
            onAdd={() => addItem(filter.query.trim())}
            onImport={() => navigation.navigate('Import', { kind: 'catalog' })}
          />
        }
      />
      <NewOrderButton collapsed={isCollapsed} />
      {sheet.value && (
        <CatalogItemSheet
          key={sheet.key}
          item={sheet.value}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
