import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormField';
import { requiredTextSchema } from '@/components/common/formSchemas';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentMember } from '@/store/hooks';

import { MAX_PERSON_NAME_LENGTH } from '../accountApi';
import { useServerChange } from '../hooks/useServerChange';

const formSchema = z.object({ name: requiredTextSchema });

function NameForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: useCurrentMember().name },
  });
  const renaming = useServerChange((client, name: string) => client.put('/account', { name }));
  const submitName = handleSubmit(({ name }) => renaming.mutate(name, { onSuccess: onSaved }));

  return (
    <>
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
    </>
  );
}

export function NameSheet(props: { visible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('account');

  return (
    <Sheet title={t('name.edit')} {...props}>
      <NameForm onSaved={props.onClose} />
    </Sheet>
  );
}
