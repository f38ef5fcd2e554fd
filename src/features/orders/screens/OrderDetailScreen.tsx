import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { StatusBadge } from '@/components/common/StatusBadge';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { useRecord } from '@/store/hooks';

import { ItemsSection } from '../components/detail/ItemsSection';
import { formatOrderNumber } from '../orderLabels';

export function OrderDetailScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const order = useRecord('orders', route.params.orderId);
  if (!order) return null;

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={formatOrderNumber(order)}
          actions={<StatusBadge status={order.status} />}
        />
      }
    >
      <ItemsSection order={order} />
    </ScrollScreen>
  );
}
