import type { ReactNode } from 'react';

import { Money } from '@/components/common/Money';
import type { TextProps } from '@/components/ui/Text';
import type { Order } from '@/domain/records';

/** An order's total, struck through when the order is cancelled. */
export function OrderTotal({ order, ...props }: TextProps & { order: Order }): ReactNode {
  const isCancelled = order.status === 'cancelled';

  return (
    <Money
      cents={order.totalCents}
      color={isCancelled ? 'text-muted' : 'text'}
      style={{ textDecorationLine: isCancelled ? 'line-through' : 'none' }}
      {...props}
    />
  );
}
