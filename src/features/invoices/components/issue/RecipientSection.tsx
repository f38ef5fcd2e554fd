import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatTaxId } from '@/domain/taxId';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecord } from '@/store/hooks';

import type { InvoicePreview } from '../../invoiceTypes';

type RecipientSectionProps = Pick<InvoicePreview, 'recipient'> & { orderId: string };

export function RecipientSection({ orderId, recipient }: RecipientSectionProps): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useAppNavigation();
  const customer = useRecord('customers', useRecord('orders', orderId)?.customerId);
  const editCustomer =
    customer && (() => navigation.navigate('CustomerForm', { customerId: customer.id }));

  return (
    <Section title={t('issue.recipient')}>
      <ListCard>
        {recipient ? (
          <ListRow
            icon="person-outline"
            title={recipient.name}
            subtitle={formatTaxId(recipient.taxId)}
            onPress={editCustomer}
          />
        ) : (
          <ListRow
            icon="person-add-outline"
            title={t('issue.unidentified')}
            subtitle={customer && t('issue.addTaxId', { name: customer.name })}
            onPress={editCustomer}
          />
        )}
      </ListCard>
    </Section>
  );
}
