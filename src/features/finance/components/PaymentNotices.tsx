import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { MutationOf } from '@/domain/mutations';
import type { PaymentRequest } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecordsBy } from '@/store/hooks';
import { useRejectedPayments } from '@/sync/hooks';

import { useOrderLabels } from '../hooks/useOrderLabels';
import { usePaymentRequestCommands } from '../hooks/usePaymentRequestCommands';

function RejectedPaymentNotice({ payment }: { payment: MutationOf<'recordPayment'> }): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const { formatMoney, formatDate } = useFormatters();
  const labels = useOrderLabels(payment.orderId);

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t('rejected.title', { amount: formatMoney(payment.amountCents) })}
      message={t('rejected.message', { ...labels, date: formatDate(payment.paidAt) })}
      actions={[{ label: t('rejected.resolve'), onPress: () => navigation.navigate('SyncStatus') }]}
    />
  );
}

/** Money that was received offline and that the server then refused to record. */
export function RejectedPaymentNotices(): ReactNode {
  return useRejectedPayments().map((payment) => (
    <RejectedPaymentNotice key={payment.mutationId} payment={payment} />
  ));
}

interface ReportedRequestNoticeProps {
  request: PaymentRequest;
  linksToOrder: boolean;
}

function ReportedRequestNotice({ request, linksToOrder }: ReportedRequestNoticeProps): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { confirmRequest } = usePaymentRequestCommands(request);
  const labels = useOrderLabels(request.orderId);
  const confirmation = { label: t('request.confirm.action'), onPress: confirmRequest };
  const orderLink = {
    label: t('openOrder'),
    onPress: () => navigation.navigate('OrderDetail', { orderId: request.orderId }),
  };

  return (
    <Banner
      tone="info"
      icon="hand-left"
      title={t('request.reported.title', { amount: formatMoney(request.amountCents) })}
      message={t('request.reported.message', labels)}
      actions={linksToOrder ? [confirmation, orderLink] : [confirmation]}
    />
  );
}

/** The requests on which the customer said "I paid": those of `orderId`, or of every order. */
export function ReportedRequestNotices({ orderId }: { orderId?: string }): ReactNode {
  return useRecordsBy('paymentRequests', 'status', 'pending')
    .filter((request) => request.reportedPaidAt && (!orderId || request.orderId === orderId))
    .map((request) => (
      <ReportedRequestNotice key={request.id} request={request} linksToOrder={!orderId} />
    ));
}
