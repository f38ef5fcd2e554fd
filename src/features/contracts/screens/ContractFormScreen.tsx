import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormActions } from '@/components/common/FormActions';
import { FormMoneyField, FormTextField } from '@/components/common/FormField';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useFormExit } from '@/components/common/useFormExit';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { pickChangedFields } from '@/domain/patches';
import { CustomerPickerField } from '@/features/schedule/components/form/CustomerPickerField';
import { useFormatters } from '@/locales/FormatProvider';
import { useDispatch, useGenerateId, usePermission, useRecord } from '@/store/hooks';

import { PeriodFields } from '../components/PeriodFields';
import { type ContractFields, contractSchema } from '../contractForm';
import { useToday } from '../hooks/useToday';

type ContractFormParams = {
  /** Edits that contract. Without it the form creates one. */
  contractId?: string;
  customerId?: string;
};

export function ContractFormScreen({
  route: { params },
}: StaticScreenProps<ContractFormParams | undefined>): ReactNode {
  const { t } = useTranslation('contracts');
  const dispatch = useDispatch();
  const generateId = useGenerateId();
  const { formatAmount } = useFormatters();
  const today = useToday();
  const canEditPrices = usePermission('price_edits');
  const [id] = useState(() => params?.contractId ?? generateId());
  const [original] = useState(useRecord('contracts', id));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(contractSchema),
    defaultValues: {
      customerId: original?.customerId ?? params?.customerId ?? '',
      title: original?.title ?? '',
      valueCents: original || !canEditPrices ? formatAmount(original?.valueCents ?? 0) : '',
      recurrence: original ? original.recurrence : 'monthly',
      startDate: original?.startDate ?? today,
      endDate: original?.endDate ?? null,
    },
  });
  const customer = useController({ control, name: 'customerId' });

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn(fields: ContractFields) {
      const changes = original ? pickChangedFields(original, fields) : fields;
      return dispatch({ type: 'saveContract', patch: { id, ...changes } });
    },
    onError: showErrorToast,
  });
  useFormExit({ isDirty: formState.isDirty, isSaved: isSuccess });

  return (
    <ScrollScreen
      header={<StackHeader title={t(original ? 'edit' : 'new')} dismissAction="close" />}
      footer={
        <FormActions
          isSaving={isPending || isSuccess}
          onSave={handleSubmit((fields) => mutate(fields))}
        />
      }
    >
      <Card className="gap-4">
        <CustomerPickerField
          customerId={customer.field.value}
          error={customer.fieldState.error?.message}
          onChange={(customerId) => customer.field.onChange(customerId ?? '')}
        />
        <FormTextField
          control={control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          maxLength={MAX_LENGTHS.title}
        />
        <FormMoneyField
          control={control}
          name="valueCents"
          label={t('form.value')}
          editable={canEditPrices}
          hint={canEditPrices ? undefined : t('form.valueLocked')}
        />
      </Card>
      <PeriodFields control={control} lastPeriod={original?.lastPeriod ?? null} />
    </ScrollScreen>
  );
}
