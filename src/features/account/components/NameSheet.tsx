import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormField';
import { FormSheet, type SheetVisibilityProps } from '@/components/common/FormSheet';
import { requiredTextSchema } from '@/components/common/formSchemas';
import { Button } from '@/components/ui/Button';
import { useCurrentMember } from '@/store/hooks';

import { MAX_PERSON_NAME_LENGTH } from '../accountApi';
import { useServerChange } from '../hooks/useServerChange';

const formSchema = z.object({ name: requiredTextSchema });

export function NameSheet({ visible, onClose }: SheetVisibilityProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: useCurrentMember().name },
  });
  const renaming = useServerChange((client, name: string) => client.put('/account', { name }));
  const submitName = handleSubmit(({ name }) => renaming.mutate(name, { onSuccess: onClose }));

  function discardName(): void {
    reset();
    renaming.reset();
    onClose();
  }

  return (
    <FormSheet
      visible={visible}
      title={t('name.edit')}
      isDirty={formState.isDirty}
      onClose={discardName}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        hint={t('name.hint')}
        maxLength={MAX_PERSON_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      {renaming.error && <ErrorBanner error={renaming.error} />}
      <Button label={t('common:actions.save')} loading={renaming.isPending} onPress={submitName} />
    </FormSheet>
  );
}
