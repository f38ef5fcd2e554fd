import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Plate } from '@/components/common/Plate';
import { StatusBadge } from '@/components/common/StatusBadge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getNextStep } from '@/domain/orderStatus';
import type { Asset, Order } from '@/domain/records';
import { NextStepButton } from '@/features/orders/components/NextStepButton';
import { OrderTotal } from '@/features/orders/components/OrderTotal';
import { formatAge, formatOrderNumber, summarizeItems } from '@/features/orders/orderLabels';
import { useFormatters } from '@/locales/FormatProvider';
import { useRecord, useRecordsBy } from '@/store/hooks';
import { useOrderSyncStatus } from '@/sync/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { OrderBadges } from './OrderBadges';

function useLineLimit(): number {
  return useTheme().isLargeText ? 3 : 1;
}

function AssetLine({ asset }: { asset: Asset }): ReactNode {
  return (
    <View className="max-w-full grow flex-row flex-wrap items-center gap-x-2">
      {asset.plate ? <Plate plate={asset.plate} /> : null}
      <Text variant="secondary" numberOfLines={useLineLimit()} className="shrink">
        {asset.label || asset.serial}
      </Text>
    </View>
  );
}

function JobSummary({ order, currentTime }: { order: Order; currentTime: number }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatDate } = useFormatters();
  const items = useRecordsBy('orderItems', 'orderId', order.id);
  const isUnsent = useOrderSyncStatus(order.id) === 'unsent';

  return (
    <View className="shrink">
      <Text variant="secondary" color="text-muted" numberOfLines={useLineLimit()}>
        {summarizeItems(items)}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Text variant="caption" weight="regular" color="text-muted" className="shrink">
          {formatOrderNumber(order)} · {formatAge(order.createdAt, currentTime, formatDate)}
        </Text>
        {isUnsent && (
          <View accessible role="img" aria-label={t('sync.unsent')}>
            <Icon name="cloud-upload-outline" size={14} color="warning" />
          </View>
        )}
      </View>
    </View>
  );
}

interface OrderRowProps {
  order: Order;
  currentTime: number;
  /** True where the row's group does not tell the status. */
  showsStatus: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (orderId: string) => void;
  onLongPress: (orderId: string) => void;
}

export const OrderRow = memo(function OrderRow({
  order,
  currentTime,
  showsStatus,
  isSelected,
  onPress,
  onLongPress,
}: OrderRowProps): ReactNode {
  const { t } = useTranslation('orders');
  const customer = useRecord('customers', order.customerId);
  const asset = useRecord('assets', order.assetId);
  const lineLimit = useLineLimit();
  const isSelecting = isSelected !== undefined;
  const isOpen = getNextStep(order) !== null;
  const pressHandlers = {
    onPress: () => onPress(order.id),
    onLongPress: () => onLongPress(order.id),
  };

  // The whole row is pressable, but only its upper part is a control for screen readers,
  // which cannot reach a button nested in another control.
  return (
    <Touchable
      accessible={false}
      role="none"
      tabIndex={-1}
      className={twMerge(
        'flex-row items-center gap-3 px-4 py-3',
        isSelected ? 'bg-primary-fill' : 'bg-surface',
      )}
      {...pressHandlers}
    >
      {isSelecting && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary-text' : 'border-strong'}
          size={26}
        />
      )}
      <View className="flex-1 gap-1.5">
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          className="gap-1"
          {...pressHandlers}
        >
          <Row className="gap-y-0">
            <Text
              weight="semibold"
              color={customer ? 'text' : 'text-muted'}
              numberOfLines={lineLimit}
              className="shrink"
            >
              {customer?.name ?? t('noCustomer')}
            </Text>
            <OrderTotal order={order} weight="bold" />
          </Row>
          <View className="flex-row flex-wrap items-center gap-1.5">
            {asset && <AssetLine asset={asset} />}
            <OrderBadges order={order} showsStatus={showsStatus && isOpen} />
          </View>
        </Touchable>
        <Row>
          <JobSummary order={order} currentTime={currentTime} />
          {!isOpen && (
            <View className="items-start">
              <StatusBadge status={order.status} />
            </View>
          )}
          {isOpen && !isSelecting && <NextStepButton order={order} compact />}
        </Row>
      </View>
    </Touchable>
  );
});
