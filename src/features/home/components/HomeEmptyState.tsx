import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { NoResults } from '@/components/common/NoResults';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useStartOrder } from '@/features/orders/hooks/useStartOrder';
import { useIsHistoryLoaded } from '@/store/hooks';
import { useSyncStatus } from '@/sync/hooks';

import { isSearchQuery, type HomeFilter } from '../homeList';

interface HomeEmptyStateProps {
  hasOrders: boolean;
  filter: HomeFilter;
  onChangeFilter: (filter: HomeFilter) => void;
}

/** What Home shows in place of rows: loading, first use, no results, or nothing left to do. */
export function HomeEmptyState({
  hasOrders,
  filter,
  onChangeFilter,
}: HomeEmptyStateProps): ReactNode {
  const { t } = useTranslation('home');
  const startOrder = useStartOrder();
  const isHistoryLoaded = useIsHistoryLoaded();
  const { isSyncing, lastSyncedAt, errorCode } = useSyncStatus();
  const isFirstPull = isSyncing && !hasOrders && !lastSyncedAt && !errorCode;

  if (!isHistoryLoaded || isFirstPull) {
    return (
      <View className="p-4">
        <SkeletonList />
      </View>
    );
  }
  if (!hasOrders) {
    return (
      <View className="p-4">
        <EmptyState
          icon="mic"
          title={t('firstUse.title')}
          message={t('firstUse.message')}
          action={{
            label: t('firstUse.action'),
            icon: 'mic',
            variant: 'inverse',
            onPress: () => startOrder({ startRecording: true }),
          }}
        />
      </View>
    );
  }
  if (isSearchQuery(filter.query) || filter.status) {
    return (
      <NoResults
        title={t('noResults')}
        onClear={() => onChangeFilter({ query: '', status: null })}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t('allDone.title')}
      message={t('allDone.message')}
      action={{
        label: t('allDone.action'),
        variant: 'outline',
        onPress: () => onChangeFilter({ query: '', status: 'completed' }),
      }}
    />
  );
}
