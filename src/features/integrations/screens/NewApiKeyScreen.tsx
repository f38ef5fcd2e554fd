import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormField';
import { requiredTextSchema } from '@/components/common/formSchemas';
import { useDiscardConfirmation } from '@/components/common/useDiscardConfirmation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';

import { CreatedKey } from '../components/CreatedKey';
import { useCreateApiKey, type NewApiKey } from '../hooks/useApiKeys';

const MAX_LABEL_LENGTH = 60;
const ACCESS_LEVELS = ['read_only', 'read_write'] as const;

const formSchema = z.object({ label: requiredTextSchema });

interface KeyFormProps {
  isPending: boolean;
  error: Error | null;
  onSubmit: (fields: NewApiKey) => void;
}

function KeyForm({ isPending, error, onSubmit }: KeyFormProps): ReactNode {
  const { t } = useTranslation('integrations');
  const [access, setAccess] = useState<NewApiKey['access']>('read_only');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: '' },
  });
  useDiscardConfirmation(formState.isDirty);

  return (
    <ScrollScreen
      header={<StackHeader title={t('keys.new')} />}
      footer={
        <Button
          label={t('form.create')}
          size="large"
          loading={isPending}
          onPress={handleSubmit(({ label }) => onSubmit({ label, access }))}
        />
      }
    >
      {error && <ErrorBanner error={error} />}
      <Card className="gap-5">
        <FormTextField
          control={control}
          name="label"
          label={t('form.label')}
          hint={t('form.labelHint')}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
        />
        <Field label={t('form.access')} hint={t(`access.${access}.hint`)}>
          <ChipGroup
            label={t('form.access')}
            options={ACCESS_LEVELS.map((value) => ({ value, label: t(`access.${value}.name`) }))}
            value={access}
            onChange={setAccess}
          />
        </Field>
      </Card>
    </ScrollScreen>
  );
}

export function NewApiKeyScreen(): ReactNode {
  const { data, isPending, error, mutate } = useCreateApiKey();

  return data ? (
    <CreatedKey created={data} />
  ) : (
    <KeyForm isPending={isPending} error={error} onSubmit={mutate} />
  );
}
