import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters';
import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { useDataLayer } from '@/sync/hooks';

import { useConfirmPrices } from './useConfirmPrices';
import { useLinkAction } from './useLinkAction';
import { useSendLink } from './useSendLink';
import { getDocumentKind } from '../orderContext';
import { markQuoteSent, syncOrderLink, type OrderLink } from '../orderLink';

type LinkCommands = Record<'copyLink' | 'viewLink' | 'replaceLink', () => Promise<void>>;

/** The actions on an order's link other than sending it. */
export function useLinkCommands(orderId: string): LinkCommands {
  const { t } = useTranslation('documents');
  const dataLayer = useDataLayer();
  const { externalApps } = useAdapters();
  const confirmPrices = useConfirmPrices();
  const runLinkAction = useLinkAction();
  const { sendLink } = useSendLink();

  async function copyUrl(link: OrderLink): Promise<void> {
    await setStringAsync(link.linkUrl);
    const isUnsentQuote = getDocumentKind(link) === 'quote' && !link.order.sentAt;
    const action = {
      label: t('link.markSent'),
      onPress: () => markQuoteSent(dataLayer, link).catch(showErrorToast),
    };
    showToast({ message: t('link.copied'), action: isUnsentQuote ? action : undefined });
  }

  async function replaceToken(): Promise<void> {
    await dataLayer.store.dispatch({ type: 'replaceLinkToken', orderId });
    await syncOrderLink(dataLayer, orderId);
    showToast({
      message: t('link.replaced'),
      action: { label: t('link.send'), onPress: () => sendLink(orderId) },
    });
  }

  return {
    async copyLink() {
      if (await confirmPrices(orderId)) await runLinkAction(orderId, copyUrl);
    },
    viewLink: () => runLinkAction(orderId, ({ linkUrl }) => externalApps.openWebPage(linkUrl)),
    async replaceLink() {
      const isConfirmed = await confirmAction({
        title: t('link.replaceTitle'),
        message: t('link.replaceMessage'),
        confirmLabel: t('link.replace'),
        destructive: true,
      });
      if (isConfirmed) await runLinkAction(orderId, replaceToken);
    },
  };
}
