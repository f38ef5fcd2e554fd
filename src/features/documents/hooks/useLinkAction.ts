import { t } from 'i18next';
import { create } from 'zustand';

import { isConnectionError } from '@/api/ApiError';
import { showErrorToast } from '@/components/common/showErrorToast';
import { showToast } from '@/components/ui/Toast';
import { useRequireAccount } from '@/features/account/hooks/useRequireAccount';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDataLayer } from '@/sync/hooks';

import { syncOrderLink, type OrderLink } from '../orderLink';
import { guestPrompt } from '../prompts';

type LinkAction = (link: OrderLink) => Promise<unknown>;

// Not component state: a list row that starts an action may be recycled for another order.
const useSyncingLink = create<{ orderId: string | null }>(() => ({ orderId: null }));

/** True while an action on the link of `orderId` waits for the server. */
export function useIsLinkSyncing(orderId: string): boolean {
  return useSyncingLink((state) => state.orderId === orderId);
}

/**
 * Returns the function that runs `action` once the order's link is up to date. A guest signs in
 * first or takes the PDF, which is also offered offline. It shows its own errors.
 */
export function useLinkAction(): (orderId: string, action: LinkAction) => Promise<void> {
  const dataLayer = useDataLayer();
  const navigation = useAppNavigation();
  const requireAccount = useRequireAccount();

  return async (orderId, action) => {
    const openPdf = (): void => navigation.navigate('OrderPreview', { orderId });

    const channel = dataLayer.store.isGuest ? await guestPrompt.requestAnswer() : 'link';
    if (channel === 'pdf') openPdf();
    if (channel !== 'link' || !(await requireAccount())) return;
    if (useSyncingLink.getState().orderId) return;

    useSyncingLink.setState({ orderId });
    try {
      const link = await syncOrderLink(dataLayer, orderId).finally(() =>
        useSyncingLink.setState({ orderId: null }),
      );
      await action(link);
    } catch (error) {
      if (!isConnectionError(error)) return showErrorToast(error);
      showToast({
        tone: 'warning',
        message: t('errors.needs_connection'),
        action: { label: t('documents:pdf.send'), onPress: openPdf },
      });
    }
  };
}
