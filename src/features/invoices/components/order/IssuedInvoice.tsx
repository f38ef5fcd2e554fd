import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/common/Money';
import { Banner } from '@/components/ui/Banner';
import { ButtonGrid } from '@/components/ui/ButtonGrid';
import { ListRow } from '@/components/ui/ListRow';
import type { Invoice } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';

import { useShareInvoice } from '../../hooks/useShareInvoice';
import { formatRejectionMessage } from '../../invoiceRules';

interface IssuedInvoiceProps {
  invoice: Invoice;
  isOrderCancelled: boolean;
  /** Omitted for a member who may not cancel. */
  onCancel?: () => void;
}

export function IssuedInvoice({
  invoice,
  isOrderCancelled,
  onCancel,
}: IssuedInvoiceProps): ReactNode {
  const { t } = useTranslation('invoices');
  const { formatDate } = useFormatters();
  const { mutate: shareInvoice, isPending, variables: format } = useShareInvoice(invoice);

  return (
    <>
      <ListRow
        icon="checkmark-circle-outline"
        tone="success"
        title={t('order.issued', { number: invoice.number })}
        subtitle={t('order.issuedOn', { date: formatDate(invoice.issuedAt ?? invoice.createdAt) })}
        trailing={<Money cents={invoice.amountCents} />}
      />
      <View className="gap-2 px-4 pb-4">
        {invoice.environment === 'test' && (
          <Banner
            tone="warning"
            icon="flask-outline"
            title={t('issue.testTitle')}
            message={t('order.testHint')}
          />
        )}
        {isOrderCancelled && (
          <Banner tone="warning" icon="alert-circle" title={t('order.orderCancelled')} />
        )}
        {invoice.errorMsg !== '' && (
          <Banner
            tone="danger"
            icon="alert-circle"
            title={t('cancel.refused')}
            message={formatRejectionMessage(invoice.errorMsg)}
          />
        )}
        <ButtonGrid
          actions={[
            {
              icon: 'share-outline',
              label: t('order.sharePdf'),
              variant: 'inverse',
              className: 'min-h-12 w-full',
              loading: isPending && format === 'pdf',
              onPress: () => shareInvoice('pdf'),
            },
            {
              label: t('order.shareXml'),
              loading: isPending && format === 'xml',
              onPress: () => shareInvoice('xml'),
            },
            onCancel !== undefined && {
              label: t('cancel.action'),
              variant: 'dangerOutline',
              onPress: onCancel,
            },
          ]}
        />
      </View>
    </>
  );
}
