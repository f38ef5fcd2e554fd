import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/FormField';
import { EMAIL_INPUT_PROPS } from '@/components/common/emailInputProps';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { MAX_LENGTHS } from '@/domain/fieldLimits';

import { DuplicateWarning } from './DuplicateWarning';
import { NinthDigitSuggestion } from './NinthDigitSuggestion';
import type { CustomerForm } from '../customerForm';

interface CustomerFormFieldsProps {
  form: CustomerForm;
  customerId: string;
  isNew: boolean;
}

export function CustomerFormFields({
  form,
  customerId,
  isNew,
}: CustomerFormFieldsProps): ReactNode {
  const { t } = useTranslation('customers');
  const { control, setFocus, setValue } = form;
  const typedPhone = useWatch({ control, name: 'phone' });

  return (
    <>
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label={t('fields.name')}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={isNew}
          maxLength={MAX_LENGTHS.name}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('fields.phone')}
          hint={t('form.phoneHint')}
          inputMode="tel"
          maxLength={MAX_LENGTHS.phone}
        />
        <NinthDigitSuggestion
          typedPhone={typedPhone}
          onAccept={(phone) =>
            setValue('phone', phone, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Card>
      <DuplicateWarning control={control} customerId={customerId} />
      <Section title={t('form.optionalFields')}>
        <Card className="gap-4">
          <FormTextField
            control={control}
            name="email"
            label={t('fields.email')}
            {...EMAIL_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name="taxId"
            label={t('fields.taxId')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_LENGTHS.taxId}
          />
          <FormTextField
            control={control}
            name="address"
            label={t('fields.address')}
            autoCapitalize="words"
            maxLength={MAX_LENGTHS.address}
          />
          <FormTextField
            control={control}
            name="notes"
            label={t('fields.notes')}
            hint={t('form.notesHint')}
            multiline
            maxLength={MAX_LENGTHS.notes}
          />
        </Card>
      </Section>
    </>
  );
}
