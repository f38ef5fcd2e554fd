import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DirectoryEmptyState } from '@/components/common/DirectoryEmptyState';
import { EmptyState } from '@/components/common/EmptyState';
import { useCollapseOnScroll } from '@/components/ui/FloatingButton';
import { StackHeader } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CardSegment, VirtualList } from '@/components/ui/VirtualList';
import { NewOrderButton } from '@/features/orders/components/NewOrderButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsHistoryLoaded, usePermission } from '@/store/hooks';

import { CustomerRow } from '../components/CustomerRow';
import { useCustomerBalances } from '../hooks/useCustomerBalances';

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation('customers');
  const navigation = useAppNavigation();
  const isHistoryLoaded = useIsHistoryLoaded();
  const canSeeBalances = usePermission('finance');
  const { isCollapsed, onScroll } = useCollapseOnScroll();
  const [query, setQuery] = useState('');
  const [showsOnlyDebtors, setShowsOnlyDebtors] = useState(false);
  const { balances, debtors } = useCustomerBalances(query);
  const rows = canSeeBalances && showsOnlyDebtors ? debtors : balances;

  const filters = (
    <View className="gap-3 px-4 pb-3 pt-1">
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      {canSeeBalances && (
        <SegmentedControl
          label={t('filter.label')}
          options={[
            { value: false, label: `${t('filter.all')} · ${balances.length}` },
            { value: true, label: `${t('filter.debtors')} · ${debtors.length}` },
          ]}
          value={showsOnlyDebtors}
          onChange={setShowsOnlyDebtors}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        actions={
          <HeaderButton
            icon="add"
            label={t('form.newTitle')}
            onPress={() => navigation.navigate('CustomerForm')}
          />
        }
      />
      <VirtualList
        data={rows}
        keyExtractor={({ customer }) => customer.id}
        onScroll={onScroll}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <CustomerRow {...item} />
          </CardSegment>
        )}
        ListHeaderComponent={balances.length > 0 || query ? filters : null}
        ListEmptyComponent={
          balances.length > 0 ? (
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title={t('noDebtors.title')}
              message={t('noDebtors.message')}
            />
          ) : (
            <DirectoryEmptyState
              namespace="customers"
              icon="people"
              isLoading={!isHistoryLoaded}
              query={query}
              onAdd={() => navigation.navigate('CustomerForm', { query })}
              onImport={() => navigation.navigate('Import', { kind: 'customers' })}
            />
          )
        }
      />
      <NewOrderButton collapsed={isCollapsed} />
    </Screen>
  );
}
