import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { useCurrentTime } from '@/components/common/useCurrentTime';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CardSegment, VirtualList } from '@/components/ui/VirtualList';
import { calculateTotalOwed, type Receivable } from '@/domain/balance';
import { useFormatters } from '@/locales/FormatProvider';
import { useOpenOrders } from '@/store/hooks';

import { FinancePermissionGate } from '../components/FinancePermissionGate';
import { ReceivableRow } from '../components/ReceivableRow';
import { getReceivableKey, listReceivableEntries } from '../financialSummary';

const SORT_ORDERS = ['amount', 'age'] as const;

function compareOldestFirst(first: Receivable, second: Receivable): number {
  return Date.parse(first.owedSince) - Date.parse(second.owedSince);
}

export function ReceivablesScreen(): ReactNode {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatters();
  const currentTime = useCurrentTime();
  const openOrders = useOpenOrders();
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('amount');
  const receivables = useMemo(() => {
    const entries = listReceivableEntries(openOrders);
    return sortOrder === 'age' ? entries.sort(compareOldestFirst) : entries;
  }, [openOrders, sortOrder]);
  const total = t('receivables.total', { amount: formatMoney(calculateTotalOwed(openOrders)) });

  return (
    <Screen header={<StackHeader title={t('receivables.title')} subtitle={total} />}>
      <FinancePermissionGate>
        <VirtualList
          data={receivables}
          keyExtractor={getReceivableKey}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === receivables.length - 1}>
              <ReceivableRow receivable={item} currentTime={currentTime} />
            </CardSegment>
          )}
          ListHeaderComponent={
            <View className="px-4 pb-3 pt-1">
              <SegmentedControl
                label={t('receivables.sort.label')}
                options={SORT_ORDERS.map((value) => ({
                  value,
                  label: t(`receivables.sort.${value}`),
                }))}
                value={sortOrder}
                onChange={setSortOrder}
              />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="checkmark"
              tone="success"
              title={t('receivables.empty.title')}
              message={t('receivables.empty.message')}
            />
          }
        />
      </FinancePermissionGate>
    </Screen>
  );
}
