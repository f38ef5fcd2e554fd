import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { TintedView } from '@/components/ui/TintedView';
import type { Invoice, Order } from '@/domain/records';
import { RequiredPlanBadge } from '@/features/plans/components/RequiredPlanBadge';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFeature, useRecordsBy } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { useOrderInvoices } from '../../hooks/useOrderInvoices';
import { useShareInvoice } from '../../hooks/useShareInvoice';
import { formatRejectionMessage, hasChargedService } from '../../invoiceRules';

/** Renders nothing after a rejection, where `RejectedInvoice` has the action. */
export function IssueInvoiceRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const hasFeature = useFeature('invoices');
  const hasService = hasChargedService(useRecordsBy('orderItems', 'orderId', order.id));
  const { canIssue, rejected } = useOrderInvoices(order);
  if (!canIssue || rejected) return null;

  if (!hasService) {
    return (
      hasFeature && (
        <ListRow
          icon="receipt-outline"
          title={t('order.noServices')}
          subtitle={t('issue.servicesOnly')}
        />
      )
    );
  }
  return (
    <ListRow
      icon="receipt-outline"
      title={t('issue.title')}
      trailing={<RequiredPlanBadge feature="invoices" />}
      onPress={() => navigation.navigate('IssueInvoice', { orderId: order.id })}
    />
  );
}

export function PendingInvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();

  return invoice.errorMsg ? (
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={t('order.unconfirmed')}
      subtitle={formatRejectionMessage(invoice.errorMsg)}
      onPress={() => navigation.navigate('InvoiceSetup')}
    />
  ) : (
    <ListRow
      leading={<SpinnerTile />}
      title={t(invoice.isCancelling ? 'order.cancelling' : 'order.issuing')}
      subtitle={t('order.pendingHint')}
    />
  );
}

export function CancelledInvoiceRow({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatters();
  const { mutate: shareInvoice, isPending } = useShareInvoice(invoice);

  return (
    <ListRow
      icon={isPending ? undefined : 'close-circle-outline'}
      leading={<SpinnerTile />}
      title={t('order.cancelled', { number: invoice.number })}
      subtitle={`${formatMoney(invoice.amountCents)} · PDF`}
      onPress={() => shareInvoice('pdf')}
    />
  );
}

function SpinnerTile(): ReactNode {
  const { colors } = useTheme();

  return (
    <TintedView tone="info" className="h-10 w-10 items-center justify-center rounded-[14px]">
      <ActivityIndicator aria-hidden color={colors.info} />
    </TintedView>
  );
}
