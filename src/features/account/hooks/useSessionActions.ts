import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDataLayer, useSyncStatus } from '@/sync/hooks';

import { revokeSession, type IssuedSession } from '../accountApi';

interface SessionActions {
  signOut: () => Promise<void>;
  /** Asks only when the current workspace has unsent changes. */
  confirmSwitch: () => Promise<boolean>;
  switchSession: (session: IssuedSession) => Promise<void>;
}

/** The two ways to leave the current workspace. Its unsent changes stay on the phone. */
export function useSessionActions(): SessionActions {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const dataLayer = useDataLayer();
  const { unsentCount, unsentFileCount, rejectedCount } = useSyncStatus();
  const count = unsentCount + unsentFileCount + rejectedCount;

  function confirmUnsentChanges(confirmLabel: string): Promise<boolean> {
    const title = t('unsent.title', { count });
    return confirmAction({ title, message: t('unsent.message'), confirmLabel, destructive: true });
  }

  function confirmSignOut(): Promise<boolean> {
    if (count > 0) return confirmUnsentChanges(t('signOut.confirmUnsent'));
    return confirmAction({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
  }

  async function leaveSession(replaceSession: () => Promise<void>): Promise<void> {
    const previousSession = dataLayer.sessions.session;
    navigation.popToTop();
    await replaceSession();
    if (previousSession) revokeSession(dataLayer.apiClient, previousSession.refreshToken);
  }

  return {
    async signOut() {
      if (await confirmSignOut()) await leaveSession(() => dataLayer.signOut());
    },
    confirmSwitch: async () => count === 0 || confirmUnsentChanges(t('workspaces.confirmUnsent')),
    async switchSession(session) {
      await leaveSession(() => dataLayer.startSession(session, { mergeGuestData: false }));
      showToast({ message: t('workspaces.switched') });
    },
  };
}
