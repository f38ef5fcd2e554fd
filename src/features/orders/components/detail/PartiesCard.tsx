import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow } from '@/components/ui/AddRow';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatPhone, getPhoneCountry } from '@/domain/phone';
import type { Order } from '@/domain/records';
import { OrderStageRow } from '@/features/stages/components/OrderStageRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecord, useWorkspace } from '@/store/hooks';

import { AssetRow } from '../AssetRow';

/** The order's customer, asset, assignee and stage. */
export function PartiesCard({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { currency } = useWorkspace();
  const customer = useRecord('customers', order.customerId);
  const asset = useRecord('assets', order.assetId);
  const assignee = useRecord('members', order.assigneeId);
  const canAddCustomer = !customer && order.status !== 'cancelled';
  if (!customer && !canAddCustomer && !asset && !assignee) return null;

  return (
    <ListCard>
      {customer && (
        <ListRow
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={formatPhone(customer.phone ?? '', getPhoneCountry(currency))}
          onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
        />
      )}
      {canAddCustomer && (
        <AddRow
          icon="person-add-outline"
          label={t('addCustomer')}
          onPress={() => navigation.navigate('OrderEditor', { orderId: order.id })}
        />
      )}
      {asset && <AssetRow asset={asset} />}
      {assignee && (
        <ListRow
          icon="build-outline"
          title={assignee.name || assignee.email}
          subtitle={t('assignee')}
        />
      )}
      <OrderStageRow order={order} />
    </ListCard>
  );
}
