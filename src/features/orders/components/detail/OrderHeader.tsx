import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { Order } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useOrderSyncStatus } from '@/sync/hooks';

import { OrderMenu } from './OrderMenu';
import { formatOrderNumber } from '../../orderLabels';

export function OrderHeader({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const isUnsent = useOrderSyncStatus(order.id) === 'unsent';

  return (
    <StackHeader
      title={formatOrderNumber(order)}
      subtitle={isUnsent ? t('sync.unsent') : formatDate(order.createdAt, 'PP')}
      actions={
        <>
          {order.status !== 'cancelled' && (
            <IconButton
              icon="create-outline"
              label={t('common:actions.edit')}
              onPress={() => navigation.navigate('OrderEditor', { orderId: order.id })}
            />
          )}
          <OrderMenu order={order} />
        </>
      }
    />
  );
}
