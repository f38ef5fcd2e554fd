import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Money } from '@/components/common/Money';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSheetState } from '@/components/ui/useSheetState';
import type { Order } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecordsBy } from '@/store/hooks';
import { useRejectedPayments } from '@/sync/hooks';

import { PaymentRow } from './PaymentRow';
import { PendingRequestCard } from './PendingRequestCard';
import { PaymentDetailSheet } from './sheets/PaymentDetailSheet';

/** An order's payments and its pending request. Renders nothing for an order with neither. */
export function OrderPaymentsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const sheet = useSheetState<string>();
  const payments = useRecordsBy('payments', 'orderId', order.id);
  const rejectedPayments = useRejectedPayments().filter(({ orderId }) => orderId === order.id);
  const pendingRequest = useRecordsBy('paymentRequests', 'orderId', order.id).find(
    ({ status }) => status === 'pending',
  );
  const hasPayments = payments.length + rejectedPayments.length > 0;
  if (!hasPayments && !pendingRequest) return null;

  return (
    <Section title={t('payments.title')}>
      {pendingRequest && <PendingRequestCard request={pendingRequest} />}
      {hasPayments && (
        <ListCard>
          {payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              showsCustomer={false}
              onPress={sheet.open}
            />
          ))}
          {rejectedPayments.map(({ mutationId, method, amountCents }) => (
            <ListRow
              key={mutationId}
              icon="alert-circle-outline"
              tone="danger"
              title={t('rejected.status')}
              subtitle={t(`methods.${method}`)}
              trailing={<Money cents={amountCents} variant="secondary" color="danger" />}
              chevron={false}
              onPress={() => navigation.navigate('SyncStatus')}
            />
          ))}
        </ListCard>
      )}
      <PaymentDetailSheet sheet={sheet} linksToOrder={false} />
    </Section>
  );
}
