import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useAdapters } from '@/adapters/adapters';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormField';
import { Logo } from '@/components/common/Logo';
import { EMAIL_INPUT_PROPS } from '@/components/common/emailInputProps';
import { emailSchema } from '@/components/common/formSchemas';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useLocale } from '@/store/preferences';
import { useApiClient, useSession } from '@/sync/hooks';

import { requestEmailCode, type SignInResult } from '../accountApi';
import { useNewWorkspace } from '../hooks/useNewWorkspace';
import { signInWithProvider, type Provider } from '../providerSignIn';
import { ProviderButton } from './ProviderButton';
import { StepHeading } from './StepHeading';

const PROVIDERS: Provider[] = ['apple', 'google'];
const formSchema = z.object({ email: emailSchema });

type Method = { type: Provider } | { type: 'email'; email: string };

interface MethodStepProps {
  initialEmail: string;
  onCodeSent: (email: string, resendAt: number) => void;
  onSignedIn: (result: SignInResult) => Promise<void>;
}

export function MethodStep({ initialEmail, onCodeSent, onSignedIn }: MethodStepProps): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const client = useApiClient();
  const authorization = useAdapters().providerAuthorization;
  const workspace = useNewWorkspace();
  const locale = useLocale();
  const isGuest = useSession() === null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(method: Method) {
      if (method.type === 'email') {
        const { email } = method;
        return onCodeSent(email, await requestEmailCode(client, { email, locale }));
      }
      const provider = method.type;
      const result = await signInWithProvider({ client, authorization, provider, workspace });
      if (result) await onSignedIn(result);
    },
  });
  const submitEmail = handleSubmit(({ email }) => mutate({ type: 'email', email }));

  return (
    <>
      <View className="grow justify-center">
        <StepHeading picture={<Logo size={64} />} title={t('signIn.title')}>
          {t('signIn.tagline')}
        </StepHeading>
      </View>
      {error && variables.type !== 'email' && <ErrorBanner error={error} />}
      {PROVIDERS.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          loading={isPending && variables.type === provider}
          disabled={isPending}
          onPress={() => mutate({ type: provider })}
        />
      ))}
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="secondary" color="text-muted">
          {t('signIn.or')}
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        placeholder={t('signIn.emailPlaceholder')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      {error && variables.type === 'email' && <ErrorBanner error={error} />}
      <Button
        label={t('signIn.sendCode')}
        size="large"
        loading={isPending && variables.type === 'email'}
        disabled={isPending}
        onPress={submitEmail}
      />
      {isGuest && (
        <Button label={t('signIn.skip')} variant="ghost" onPress={() => navigation.goBack()} />
      )}
    </>
  );
}
