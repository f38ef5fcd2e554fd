import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsHistoryLoaded } from '@/store/hooks';

import { RejectedMutationNotice } from './OrderNotices';

/** Order detail for an order that is not loaded yet, was deleted, or was rejected by the server. */
export function MissingOrder({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const isHistoryLoaded = useIsHistoryLoaded();

  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <RejectedMutationNotice orderId={orderId} />
      {isHistoryLoaded ? (
        <EmptyState
          icon="help"
          tone="neutral"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: () => navigation.popToTop() }}
        />
      ) : (
        <SkeletonList />
      )}
    </ScrollScreen>
  );
}
