import { StackActions, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDataLayer } from '@/sync/hooks';

import type { Account, IssuedSession, SignInResult } from '../accountApi';
import { countGuestRecords, deleteUnusedStarterItems, type RecordCounts } from '../guestData';
import { findMergeTarget, needsWorkspaceChoice } from '../signInRules';
import { formatWorkspaceName } from '../workspaceName';
import { settlePendingAction } from './useRequireAccount';

type SignInStep =
  | { name: 'method' }
  | { name: 'code'; resendAt: number }
  | { name: 'workspace'; result: SignInResult }
  | { name: 'merge'; session: IssuedSession; workspaceName: string; counts: RecordCounts };

interface SignInFlow {
  step: SignInStep;
  setStep: (step: SignInStep) => void;
  handleResult: (result: SignInResult) => Promise<void>;
  handleSession: (session: IssuedSession, account: Account) => Promise<void>;
  decideMerge: (session: IssuedSession, mergeGuestData: boolean) => Promise<void>;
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

  async function decideMerge(session: IssuedSession, mergeGuestData: boolean): Promise<void> {
    if (mergeGuestData) await deleteUnusedStarterItems(dataLayer.store);
    await startSession(session, mergeGuestData);
  }

  async function handleSession(session: IssuedSession, account: Account): Promise<void> {
    const { store } = dataLayer;
    if (!store.isGuest || !store.workspace) return startSession(session, false);
    const target = findMergeTarget(session, account);
    if (!target) return startSession(session, true);

    await store.loadHistory();
    const counts = countGuestRecords(store);
    if (Object.values(counts).every((count) => count === 0)) return decideMerge(session, true);
    setStep({ name: 'merge', session, counts, workspaceName: formatWorkspaceName(target) });
  }

  async function handleResult(result: SignInResult): Promise<void> {
    const { session, account } = result;
    if (session && !needsWorkspaceChoice(account)) return handleSession(session, account);
    setStep({ name: 'workspace', result });
  }

  return { step, setStep, handleResult, handleSession, decideMerge };
}
