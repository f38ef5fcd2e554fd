import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Money } from '@/components/common/Money';
import { AddRow } from '@/components/ui/AddRow';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useSheetState } from '@/components/ui/useSheetState';
import { calculateBalance } from '@/domain/balance';
import type { Order } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecordsBy, useWorkspace } from '@/store/hooks';
import { useRejectedPayments } from '@/sync/hooks';

import { PaymentRow } from './PaymentRow';
import { PendingRequestCard } from './PendingRequestCard';
import { PIX_CURRENCY } from '../paymentMethods';
import { openPaymentSheet } from '../paymentSheetState';
import { PaymentDetailSheet } from './sheets/PaymentDetailSheet';

/** Without the finance permission an order has no balance and no payments, so this is empty. */
export function OrderPaymentsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const { currency } = useWorkspace();
  const sheet = useSheetState<string>();
  const payments = useRecordsBy('payments', 'orderId', order.id);
  const rejectedPayments = useRejectedPayments().filter(({ orderId }) => orderId === order.id);
  const pendingRequest = useRecordsBy('paymentRequests', 'orderId', order.id).find(
    ({ status }) => status === 'pending',
  );
  const isPayable = calculateBalance(order) > 0;
  if (!isPayable && payments.length + rejectedPayments.length === 0) return null;

  return (
    <Section title={t('payments.title')}>
      {pendingRequest && <PendingRequestCard request={pendingRequest} />}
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
        {isPayable && (
          <AddRow
            label={t(order.status === 'quote' ? 'record.deposit' : 'record.title')}
            onPress={() => openPaymentSheet([order])}
          />
        )}
        {isPayable && !pendingRequest && currency === PIX_CURRENCY && (
          <AddRow
            icon="qr-code-outline"
            label={t('request.title')}
            onPress={() => openPaymentSheet([order], 'request')}
          />
        )}
      </ListCard>
      <PaymentDetailSheet sheet={sheet} linksToOrder={false} />
    </Section>
  );
}
