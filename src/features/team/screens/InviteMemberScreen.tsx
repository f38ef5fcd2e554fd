import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormField';
import { EMAIL_INPUT_PROPS } from '@/components/common/emailInputProps';
import { emailSchema, requiredTextSchema } from '@/components/common/formSchemas';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { PERMISSIONS } from '@/domain/permissions';
import { MAX_PERSON_NAME_LENGTH } from '@/features/account/accountApi';
import { useServerChange } from '@/features/account/hooks/useServerChange';

import { PermissionSwitches } from '../components/PermissionSwitches';

const formSchema = z.object({ name: requiredTextSchema, email: emailSchema });

export function InviteMemberScreen(): ReactNode {
  const { t } = useTranslation(['team', 'account']);
  const [permissions, setPermissions] = useState(PERMISSIONS);
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', email: '' },
  });

  const { mutate, isPending, isSuccess, error } = useServerChange(
    async (client, person: z.output<typeof formSchema>) => {
      await client.post('/team/invitations', { ...person, permissions });
      showToast({ message: t('invite.sent', { email: person.email }) });
    },
  );
  useFormExit({ isDirty: formState.isDirty, isSaved: isSuccess });

  return (
    <ScrollScreen
      header={<StackHeader title={t('invite.title')} />}
      footer={
        <Button
          label={t('invite.send')}
          size="large"
          loading={isPending}
          onPress={handleSubmit((person) => mutate(person))}
        />
      }
    >
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label={t('account:fields.name')}
          maxLength={MAX_PERSON_NAME_LENGTH}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          label={t('account:fields.email')}
          hint={error ? undefined : t('invite.emailHint')}
          {...EMAIL_INPUT_PROPS}
        />
        {error && <ErrorBanner error={error} />}
      </Card>
      <PermissionSwitches value={permissions} onChange={setPermissions} disabled={isPending} />
    </ScrollScreen>
  );
}
