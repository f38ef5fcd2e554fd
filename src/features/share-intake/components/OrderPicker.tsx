import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { formatOrderNumber } from '@/features/orders/orderLabels';
import { useOrderSearch, useRecord } from '@/store/hooks';

const MAX_RESULT_COUNT = 20;

function OrderOption({ order, onPress }: { order: Order; onPress: () => void }): ReactNode {
  const { t } = useTranslation(['shareIntake', 'common']);
  const customer = useRecord('customers', order.customerId);
  const asset = useRecord('assets', order.assetId);
  const details = [
    formatOrderNumber(order),
    asset?.label || asset?.plate,
    t(`common:status.${order.status}`),
  ];

  return (
    <ListRow
      icon={customer ? undefined : 'document-text-outline'}
      leading={customer && <Avatar name={customer.name} />}
      title={customer?.name ?? t('noCustomer')}
      subtitle={joinDetails(details)}
      chevron={false}
      onPress={onPress}
    />
  );
}

/** The latest orders that are not cancelled, and a search for the others. */
export function OrderPicker({ onPick }: { onPick: (orderId: string) => void }): ReactNode {
  const { t } = useTranslation('shareIntake');
  const [query, setQuery] = useState('');
  const orders = useOrderSearch(query).filter(({ status }) => status !== 'cancelled');
  if (orders.length === 0 && query === '') return null;

  return (
    <Section title={t('existingOrder')}>
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      {orders.length > 0 && (
        <ListCard>
          {orders.slice(0, MAX_RESULT_COUNT).map((order) => (
            <OrderOption key={order.id} order={order} onPress={() => onPick(order.id)} />
          ))}
        </ListCard>
      )}
      {(orders.length === 0 || orders.length > MAX_RESULT_COUNT) && (
        <Text variant="secondary" color="text-muted" className="py-4 text-center">
          {t(orders.length === 0 ? 'noResults' : 'moreResults')}
        </Text>
      )}
    </Section>
  );
}
