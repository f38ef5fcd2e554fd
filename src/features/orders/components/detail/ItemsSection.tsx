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
      subtitle={pricing}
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

interface TotalsProps {
  order: Order;
  services: readonly OrderItem[];
  parts: readonly OrderItem[];
}

function Totals({ order, services, parts }: TotalsProps): ReactNode {
  const { t } = useTranslation('orders');
  const amounts = [
    { label: t('items.services'), cents: calculateSubtotal(services) },
    { label: t('items.parts'), cents: calculateSubtotal(parts) },
    { label: t('items.discount'), cents: -order.discountCents },
  ].filter(({ cents }) => cents !== 0);

  return (
    <View className="gap-1 px-4 py-3">
      {amounts.length > 1 &&
        amounts.map(({ label, cents }) => (
          <LabeledValue key={label} label={label}>
            <Money cents={cents} weight="regular" color="text-muted" />
          </LabeledValue>
        ))}
      <LabeledValue label={t('total')}>
        <Money cents={order.totalCents} variant="heading" weight="bold" />
      </LabeledValue>
    </View>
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
        {items.length > 0 ? (
          <Totals order={order} services={services} parts={parts} />
        ) : (
          <Text color="text-muted" className="p-4">
            {t('items.empty')}
          </Text>
        )}
      </ListCard>
    </Section>
  );
}
