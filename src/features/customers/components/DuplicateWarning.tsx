import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { formatPhone, getPhoneCountry } from '@/domain/phone';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useRecords, useWorkspace } from '@/store/hooks';

import type { CustomerForm } from '../customerForm';
import { findDuplicateCustomer } from '../duplicates';

interface DuplicateWarningProps {
  control: CustomerForm['control'];
  customerId: string;
}

/** Names the customer that the form may be repeating. It does not prevent saving. */
export function DuplicateWarning({ control, customerId }: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation('customers');
  const navigation = useAppNavigation();
  const { currency } = useWorkspace();
  const otherCustomers = useRecords('customers').filter(({ id }) => id !== customerId);
  const duplicate = findDuplicateCustomer(otherCustomers, useWatch({ control }), currency);
  if (!duplicate) return null;

  const { id, name, phone } = duplicate.customer;

  return (
    <Banner
      tone="warning"
      icon="people"
      title={t(`duplicate.${duplicate.field}`)}
      message={phone ? `${name} · ${formatPhone(phone, getPhoneCountry(currency))}` : name}
      actions={[
        {
          label: t('duplicate.open'),
          onPress: () => navigation.push('CustomerDetail', { customerId: id }),
        },
      ]}
    />
  );
}
