import { useMutation } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '@/api/ApiError';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useLocale } from '@/store/preferences';
import { useApiClient } from '@/sync/hooks';

import { requestEmailCode, verifyEmailCode, type SignInResult } from '../accountApi';
import { useNewWorkspace } from '../hooks/useNewWorkspace';
import { useSecondsUntil } from '../hooks/useSecondsUntil';
import { CODE_LENGTH, extractCode } from '../signInRules';
import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';
import { formatEmail } from '../formatEmail';

interface CodeStepProps {
  email: string;
  initialResendAt: number;
  onSignedIn: (result: SignInResult) => Promise<void>;
}

export function CodeStep({ email, initialResendAt, onSignedIn }: CodeStepProps): ReactNode {
  const { t } = useTranslation('account');
  const client = useApiClient();
  const workspace = useNewWorkspace();
  const locale = useLocale();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(initialResendAt);
  const seconds = useSecondsUntil(resendAt);

  const verification = useMutation({
    mutationFn: async (completeCode: string) =>
      onSignedIn(await verifyEmailCode(client, { email, code: completeCode, workspace })),
    onError(error) {
      if (!isConnectionError(error)) setCode('');
    },
  });
  const resending = useMutation({
    mutationFn: () => requestEmailCode(client, { email, locale }),
    onSuccess(nextResendAt) {
      setResendAt(nextResendAt);
      changeCode('');
      showToast({ message: t('code.resent') });
    },
    onError: showErrorToast,
  });

  function changeCode(text: string): void {
    if (verification.isPending) return;
    const nextCode = extractCode(text);
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await getStringAsync());
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else showToast({ tone: 'info', message: t('code.nothingToPaste') });
  }

  const { error, isPending } = verification;
  const canRetry = isConnectionError(error);
  return (
    <>
      <StepHeading title={t('code.title')}>
        {`${t('code.sentTo')}\n`}
        <Text weight="semibold">{formatEmail(email)}</Text>
      </StepHeading>
      <CodeInput
        label={t('code.label')}
        value={code}
        hasError={Boolean(error) && !canRetry}
        onChangeText={changeCode}
      />
      {error && (
        <ErrorBanner
          error={error}
          onRetry={canRetry ? () => verification.mutate(code) : undefined}
        />
      )}
      <Button
        label={t(isPending ? 'code.verifying' : 'code.paste')}
        icon="clipboard-outline"
        variant="outline"
        loading={isPending}
        onPress={() => pasteCode().catch(showErrorToast)}
      />
      <Text variant="secondary" color="text-muted" className="mt-3 text-center">
        {t('code.hint')}
      </Text>
      {seconds > 0 ? (
        <Text weight="medium" color="text-muted" className="py-3 text-center">
          {t('code.resendIn', { seconds })}
        </Text>
      ) : (
        <Button
          label={t('code.resend')}
          variant="ghost"
          loading={resending.isPending}
          onPress={() => resending.mutate()}
        />
      )}
    </>
  );
}
