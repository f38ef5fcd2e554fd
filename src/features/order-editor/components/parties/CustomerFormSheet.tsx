import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/common/FormField';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { allowBlank, createPhoneSchema, requiredTextSchema } from '@/components/common/formSchemas';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { formatPhone, getPhoneCountry } from '@/domain/phone';
import { useWorkspace } from '@/store/hooks';

import { ProposalActions } from './ProposalActions';
import type { DraftCustomer } from '../../draft/orderDraft';

interface CustomerFormSheetProps extends SheetVisibilityProps {
  customer: DraftCustomer;
  /** Receives `customer` itself when nothing was typed. */
  onSubmit: (customer: DraftCustomer) => void;
  onSearch: () => void;
}

export function CustomerFormSheet({
  customer,
  onSubmit,
  onSearch,
  ...sheetProps
}: CustomerFormSheetProps): ReactNode {
  const { t } = useTranslation('editor');
  const { currency } = useWorkspace();
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(
      z.object({ name: requiredTextSchema, phone: allowBlank(createPhoneSchema(currency)) }),
    ),
    defaultValues: {
      name: customer.name,
      phone: formatPhone(customer.phone ?? '', getPhoneCountry(currency)),
    },
  });
  const submitForm = handleSubmit((fields) =>
    onSubmit(isDirty ? { id: customer.id, ...fields } : customer),
  );

  return (
    <FormSheet title={t('customer.new')} isDirty={isDirty} {...sheetProps}>
      <FormTextField
        control={control}
        name="name"
        label={t('customer.name')}
        autoCapitalize="words"
        autoFocus={customer.name === ''}
        maxLength={MAX_LENGTHS.name}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('customer.phone')}
        hint={t('customer.phoneHint')}
        inputMode="tel"
        autoFocus={customer.name !== '' && !customer.phone}
        onSubmitEditing={submitForm}
      />
      <ProposalActions onSearch={onSearch} onSubmit={submitForm} />
    </FormSheet>
  );
}
