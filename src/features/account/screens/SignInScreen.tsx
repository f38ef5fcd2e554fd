import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSession } from '@/sync/hooks';

import { CodeStep } from '../components/CodeStep';
import { MergeStep } from '../components/MergeStep';
import { MethodStep } from '../components/MethodStep';
import { WorkspaceStep } from '../components/WorkspaceStep';
import { useSignInFlow } from '../hooks/useSignInFlow';

/** Keeps the button and any error under the focused input above the keyboard. */
const KEYBOARD_CLEARANCE = 160;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const previousEmail = useSession()?.email;
  const [email, setEmail] = useState(previousEmail ?? '');
  const { step, setStep, handleResult, handleSession, decideMerge } = useSignInFlow();
  const isFirstStep = step.name === 'method';

  function showCodeStep(recipient: string, resendAt: number): void {
    setEmail(recipient);
    setStep({ name: 'code', resendAt });
  }

  return (
    <ScrollScreen
      // Each step starts scrolled to its top.
      key={step.name}
      bottomOffset={KEYBOARD_CLEARANCE}
      header={
        <IconButton
          icon={isFirstStep ? 'close' : 'arrow-back'}
          label={t(isFirstStep ? 'actions.close' : 'actions.back')}
          className="m-1"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <View className="grow gap-3 px-2">
        {isFirstStep && (
          <MethodStep initialEmail={email} onCodeSent={showCodeStep} onSignedIn={handleResult} />
        )}
        {step.name === 'code' && (
          <CodeStep email={email} initialResendAt={step.resendAt} onSignedIn={handleResult} />
        )}
        {step.name === 'workspace' && (
          <WorkspaceStep result={step.result} onSession={handleSession} />
        )}
        {step.name === 'merge' && (
          <MergeStep
            workspaceName={step.workspaceName}
            counts={step.counts}
            onDecide={(mergeGuestData) => decideMerge(step.session, mergeGuestData)}
          />
        )}
      </View>
    </ScrollScreen>
  );
}
