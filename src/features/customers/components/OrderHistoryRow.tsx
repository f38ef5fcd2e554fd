import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge } from '@/components/common/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { calculateOwed } from '@/domain/balance';
import type { Order } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { OrderTotal } from '@/features/orders/components/OrderTotal';
import { formatOrderNumber, summarizeItems } from '@/features/orders/orderLabels';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecord, useRecordsBy } from '@/store/hooks';

export function OrderHistoryRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const items = useRecordsBy('orderItems', 'orderId', order.id);
  const asset = useRecord('assets', order.assetId);
  const details = [formatOrderNumber(order), formatDate(order.createdAt), asset?.label];
  const owedCents = calculateOwed(order);

  return (
    <Touchable
      className="gap-0.5 px-4 py-3"
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row className="items-start">
        <Text weight="medium" className="shrink">
          {summarizeItems(items)}
        </Text>
        <OrderTotal order={order} />
      </Row>
      <Text variant="secondary" color="text-muted">
        {joinDetails(details)}
      </Text>
      <View className="flex-row flex-wrap gap-1.5 pt-1.5">
        <StatusBadge status={order.status} />
        {owedCents > 0 && (
          <Badge tone="warning" label={t('payment.owed', { amount: formatMoney(owedCents) })} />
        )}
      </View>
    </Touchable>
  );
}
