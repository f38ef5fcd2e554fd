import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { calculateBalance } from '@/domain/balance';
import { getNextStep } from '@/domain/orderStatus';
import type { Order } from '@/domain/records';
import { PIX_CURRENCY } from '@/features/finance/paymentMethods';
import { openPaymentSheet } from '@/features/finance/paymentSheetState';
import { IssueInvoiceRow } from '@/features/invoices/components/order/InvoiceRows';
import { RequiredPlanBadge } from '@/features/plans/components/RequiredPlanBadge';
import { useSchedulableMembers } from '@/features/schedule/hooks/useSchedulableMembers';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecordsBy, useWorkspace } from '@/store/hooks';

/** The actions that add a record to the order. The record's section appears once it has one. */
export function MoreActionsSection({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation(['orders', 'documents', 'finance', 'schedule']);
  const navigation = useAppNavigation();
  const { currency } = useWorkspace();
  const orderId = order.id;
  const memberId = useSchedulableMembers().find(({ id }) => id === order.assigneeId)?.id;
  const hasPendingRequest = useRecordsBy('paymentRequests', 'orderId', orderId).some(
    ({ status }) => status === 'pending',
  );
  const isPayable = calculateBalance(order) > 0;
  if (order.status === 'cancelled') return null;

  return (
    <Section title={t('moreActions')}>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={t('schedule:orderSection.add')}
          onPress={() => navigation.navigate('Appointment', { orderId, memberId })}
        />
        {isPayable && getNextStep(order) !== 'collect' && (
          <ListRow
            icon="cash-outline"
            title={t(order.status === 'quote' ? 'finance:record.deposit' : 'finance:record.title')}
            onPress={() => openPaymentSheet([order])}
          />
        )}
        {isPayable && !hasPendingRequest && currency === PIX_CURRENCY && (
          <ListRow
            icon="qr-code-outline"
            title={t('finance:request.title')}
            trailing={<RequiredPlanBadge feature="payment_requests" />}
            onPress={() => openPaymentSheet([order], 'request')}
          />
        )}
        <IssueInvoiceRow order={order} />
        <ListRow
          icon="pencil-outline"
          title={t(order.signedAt ? 'documents:signature.replace' : 'documents:signature.collect')}
          onPress={() => navigation.navigate('Signature', { orderId })}
        />
      </ListCard>
    </Section>
  );
}
