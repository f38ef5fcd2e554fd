import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { Mutation } from '@/domain/mutations';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useMutationDescription } from '../hooks/useMutationDescription';

/** Opens the mutation's order, when it has one on this phone. */
export function MutationRow({ mutation }: { mutation: Mutation }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { icon, title, subject, orderId } = useMutationDescription(mutation);

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={[subject, formatDate(mutation.createdAt, 'Pp')].filter(Boolean).join('\n')}
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
    />
  );
}
