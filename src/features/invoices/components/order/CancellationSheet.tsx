import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormField';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { Button } from '@/components/ui/Button';
import { RadioList } from '@/components/ui/RadioList';
import { Text } from '@/components/ui/Text';
import type { Invoice } from '@/domain/records';
import { useServerChange } from '@/features/account/hooks/useServerChange';

import { CANCELLATION_REASONS, cancellationSchema } from '../../invoiceForms';
import type { Cancellation } from '../../invoiceTypes';

export function CancellationSheet({
  invoice,
  ...sheetProps
}: SheetVisibilityProps & { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: 'issuing_error' as const, explanation: '' },
  });
  const { field: reason } = useController({ control, name: 'reason' });
  const { mutate, isPending, error } = useServerChange((client, cancellation: Cancellation) =>
    client.post(`/invoices/${invoice.id}/cancellation`, cancellation),
  );

  return (
    <FormSheet
      title={t('cancel.title', { number: invoice.number })}
      isDirty={Boolean(formState.dirtyFields.explanation)}
      {...sheetProps}
    >
      <Text color="text-muted">{t('cancel.message')}</Text>
      <RadioList
        label={t('cancel.reason')}
        options={CANCELLATION_REASONS.map((value) => ({
          value,
          label: t(`cancel.reasons.${value}`),
        }))}
        value={reason.value}
        onChange={reason.onChange}
      />
      {reason.value === 'other' && (
        <FormTextField
          multiline
          control={control}
          name="explanation"
          label={t('cancel.explanation')}
          maxLength={255}
        />
      )}
      {error && <ErrorBanner error={error} />}
      <Button
        label={t('cancel.confirm')}
        variant="danger"
        size="large"
        loading={isPending}
        onPress={handleSubmit((cancellation) =>
          mutate(cancellation, { onSuccess: sheetProps.onClose }),
        )}
      />
    </FormSheet>
  );
}
