import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Money } from '@/components/common/Money';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatOrderNumber } from '@/features/orders/orderLabels';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { FinanceAnswer } from '../financeQuery';

const INITIAL_ORDER_COUNT = 8;

/** The orders behind an answer, each with its share of the figure. */
export function AnswerOrders({ answer }: { answer: FinanceAnswer }): ReactNode {
  const { t } = useTranslation(['reports', 'orders']);
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const orders = isExpanded ? answer.orders : answer.orders.slice(0, INITIAL_ORDER_COUNT);
  if (orders.length === 0) return null;

  const countLabel = orders.length < answer.orderCount && (
    <Text variant="caption" color="text-muted">
      {t('answer.listedCount', { listed: orders.length, total: answer.orderCount })}
    </Text>
  );

  return (
    <Section title={t('answer.orders')} trailing={countLabel}>
      <ListCard>
        {orders.map((order) => (
          <ListRow
            key={order.id}
            title={order.customerName ?? t('orders:noCustomer')}
            subtitle={`${formatOrderNumber(order)} · ${formatDate(order.time)}`}
            trailing={<Money cents={order.amountCents} variant="secondary" />}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
        ))}
        {orders.length < answer.orders.length && (
          <Button
            label={t('answer.showMore')}
            variant="ghost"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}
