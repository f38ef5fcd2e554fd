import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AddRow } from '@/components/ui/AddRow';
import { ListRow } from '@/components/ui/ListRow';
import { TintedView } from '@/components/ui/TintedView';
import { getMinimumPlan } from '@/domain/plans';
import type { Invoice } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useFeature, useRecordsBy } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { useShareInvoice } from '../../hooks/useShareInvoice';
import { hasChargedService } from '../../invoiceRules';

export function IssueInvoiceRow({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation(['invoices', 'plans']);
  const navigation = useAppNavigation();
  const hasFeature = useFeature('invoices');
  const hasService = hasChargedService(useRecordsBy('orderItems', 'orderId', orderId));
  if (!hasService) {
    return (
      <ListRow
        icon="receipt-outline"
        title={t('order.noServices')}
        subtitle={t('issue.servicesOnly')}
      />
    );
  }

  const openConfirmation = (): void => navigation.navigate('IssueInvoice', { orderId });
  if (hasFeature) {
    return <AddRow icon="receipt-outline" label={t('issue.title')} onPress={openConfirmation} />;
  }

  return (
    <ListRow
      icon="lock-closed-outline"
      title={t('issue.title')}
      subtitle={t('plans:locked.title', { plan: t(`plans:names.${getMinimumPlan('invoices')}`) })}
      onPress={openConfirmation}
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
      subtitle={invoice.errorMsg}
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
