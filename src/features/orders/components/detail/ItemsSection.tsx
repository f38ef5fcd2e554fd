import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabeledValue } from '@/components/common/LabeledValue';
import { Money } from '@/components/common/Money';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { calculateLineTotal } from '@/domain/money';
import type { Order, OrderItem } from '@/domain/records';
import { calculateSubtotal } from '@/domain/totals';
import { useFormatters } from '@/locales/FormatProvider';
import { useRecordsBy } from '@/store/hooks';

function ItemRow({ item }: { item: OrderItem }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatMoney, formatQuantity } = useFormatters();
  const quantity = `${formatQuantity(item.qty)} ${item.unit}`.trim();
  const pricing = item.priceMissing
    ? quantity
    : `${quantity} × ${formatMoney(item.unitPriceCents)}`;

  return (
    <ListRow
      title={item.name}
      subtitle={`${t(`items.types.${item.type}`)} · ${pricing}`}
      trailing={
        item.priceMissing ? (
          <Badge tone="warning" icon="alert-circle" label={t('items.priceMissing')} />
        ) : (
          <Money cents={calculateLineTotal(item.qty, item.unitPriceCents)} />
        )
      }
    />
  );
}

export function ItemsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const items = useRecordsBy('orderItems', 'orderId', order.id);
  const services = items.filter((item) => item.type === 'service');
  const parts = items.filter((item) => item.type === 'part');

  return (
    <Section title={t('items.title')}>
      <ListCard>
        {[...services, ...parts].map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        {items.length === 0 ? (
          <Text color="text-muted" className="p-4">
            {t('items.empty')}
          </Text>
        ) : (
          <View className="gap-1 px-4 py-3">
            {order.discountCents > 0 && (
              <>
                <LabeledValue label={t('items.subtotal')}>
                  <Money cents={calculateSubtotal(items)} weight="regular" />
                </LabeledValue>
                <LabeledValue label={t('items.discount')}>
                  <Money cents={-order.discountCents} weight="regular" />
                </LabeledValue>
              </>
            )}
            <LabeledValue label={t('total')}>
              <Money cents={order.totalCents} variant="heading" weight="bold" />
            </LabeledValue>
          </View>
        )}
      </ListCard>
    </Section>
  );
}
