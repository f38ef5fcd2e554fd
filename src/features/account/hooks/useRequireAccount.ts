import { useCallback } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDataLayer } from '@/sync/hooks';

let resolvePendingAction: ((canResume: boolean) => void) | null = null;

/** Answers the action that opened the sign-in screen. Only the first answer counts. */
export function settlePendingAction(canResume: boolean): void {
  resolvePendingAction?.(canResume);
  resolvePendingAction = null;
}

/**
 * Guards an action that needs an account: `if (!(await requireAccount())) return;`.
 *
 * With no active session it opens sign-in, and resolves to false when the user backs out or
 * enters a workspace that lacks the records on screen. Sign-in replaces the store, so afterwards
 * read records from `dataLayer.store`, not from the closure. Close any sheet first.
 */
export function useRequireAccount(): () => Promise<boolean> {
  const dataLayer = useDataLayer();
  const navigation = useAppNavigation();

  return useCallback(async () => {
    if (dataLayer.sessions.session?.status === 'active') return true;

    settlePendingAction(false);
    navigation.navigate('SignIn');
    return new Promise((resolve) => {
      resolvePendingAction = resolve;
    });
  }, [dataLayer, navigation]);
}
