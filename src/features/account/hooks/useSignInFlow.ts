import { StackActions, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDataLayer } from '@/sync/hooks';

import type { Account, IssuedSession, SignInResult } from '../accountApi';
import {
  countRecords,
  needsMergeConfirmation,
  needsWorkspaceChoice,
  type RecordCounts,
} from '../signInRules';
import { formatWorkspaceName } from '../workspaceName';
import { settlePendingAction } from './useRequireAccount';

export type SignInStep =
  | { name: 'method' }
  | { name: 'code'; resendAt: number }
  | { name: 'workspace'; result: SignInResult }
  | { name: 'merge'; session: IssuedSession; workspaceName: string; counts: RecordCounts };

interface SignInFlow {
  step: SignInStep;
  setStep: (step: SignInStep) => void;
  handleResult: (result: SignInResult) => Promise<void>;
  handleSession: (session: IssuedSession, account: Account) => Promise<void>;
  startSession: (session: IssuedSession, mergeGuestData: boolean) => Promise<void>;
}

function getWorkspaceName({ member, workspace }: IssuedSession, account: Account): string {
  const membership = [...account.memberships, ...account.invitations].find(
    ({ memberId }) => memberId === member.id,
  );
  return membership ? formatWorkspaceName(membership) : workspace.name;
}

/** The steps from a proven identity to a started session. Closes the screen after the last. */
export function useSignInFlow(): SignInFlow {
  const dataLayer = useDataLayer();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<SignInStep>({ name: 'method' });
  const [outcome, setOutcome] = useState<{ hasSameRecords: boolean } | null>(null);

  usePreventRemove(step.name !== 'method' && !outcome, () => setStep({ name: 'method' }));

  useEffect(() => () => settlePendingAction(false), []);

  useEffect(() => {
    if (!outcome) return;
    // A sign-in from onboarding removes that screen, which leaves nothing to go back to.
    if (!navigation.canGoBack()) navigation.dispatch(StackActions.replace('Tabs'));
    else if (outcome.hasSameRecords) navigation.goBack();
    else navigation.popToTop();
    settlePendingAction(outcome.hasSameRecords);
  }, [navigation, outcome]);

  async function startSession(session: IssuedSession, mergeGuestData: boolean): Promise<void> {
    const isRenewal = dataLayer.store.identity.memberId === session.member.id;
    await dataLayer.startSession(session, { mergeGuestData });
    setOutcome({ hasSameRecords: mergeGuestData || isRenewal });
  }

  async function handleSession(session: IssuedSession, account: Account): Promise<void> {
    const { store } = dataLayer;
    if (!store.isGuest || !store.workspace) return startSession(session, false);

    await store.loadHistory();
    const counts = countRecords(store.records);
    if (!needsMergeConfirmation(counts, session, account)) return startSession(session, true);
    setStep({ name: 'merge', session, counts, workspaceName: getWorkspaceName(session, account) });
  }

  async function handleResult(result: SignInResult): Promise<void> {
    const { session, account } = result;
    if (session && !needsWorkspaceChoice(account)) return handleSession(session, account);
    setStep({ name: 'workspace', result });
  }

  return { step, setStep, handleResult, handleSession, startSession };
}
