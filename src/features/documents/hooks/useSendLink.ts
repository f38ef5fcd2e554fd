import { useState } from 'react';

import { useAdapters } from '@/adapters/adapters';
import { getPhoneCountry, parsePhone } from '@/domain/phone';
import { useDataLayer } from '@/sync/hooks';

import { useConfirmPrices } from './useConfirmPrices';
import { useLinkAction } from './useLinkAction';
import { buildLinkMessage, openMessage } from '../messages';
import { markQuoteSent, type OrderLink } from '../orderLink';
import { phonePrompt } from '../prompts';

interface LinkSender {
  /** Without `buildText`, the message follows the order's state. */
  sendLink: (orderId: string, buildText?: (link: OrderLink) => string) => Promise<void>;
  isSending: boolean;
}

/** Send link: syncs the order, then opens the messenger with a ready message. */
export function useSendLink(): LinkSender {
  const dataLayer = useDataLayer();
  const { externalApps } = useAdapters();
  const confirmPrices = useConfirmPrices();
  const runLinkAction = useLinkAction();
  const [isSending, setIsSending] = useState(false);

  /** Asks for a missing number, and saves it. Null cancels the sending. */
  async function resolveRecipient(link: OrderLink): Promise<{ phone: string | null } | null> {
    const { customer, currency } = link;
    const phone = parsePhone(customer?.phone ?? '', getPhoneCountry(currency));
    if (phone || !customer || customer.deletedAt) return { phone };

    const answer = await phonePrompt.requestAnswer(customer);
    if (answer?.phone) {
      await dataLayer.store.dispatch({
        type: 'saveCustomer',
        patch: { id: customer.id, ...answer },
      });
    }
    return answer;
  }

  async function deliverMessage(link: OrderLink, text: string): Promise<void> {
    const recipient = await resolveRecipient(link);
    if (!recipient) return;
    const country = getPhoneCountry(link.currency);
    const isOpened = await openMessage(externalApps, { ...recipient, text }, country);
    if (isOpened) await markQuoteSent(dataLayer, link);
  }

  return {
    isSending,
    async sendLink(orderId, buildText = buildLinkMessage) {
      if (!(await confirmPrices(orderId))) return;
      setIsSending(true);
      await runLinkAction(orderId, (link) => deliverMessage(link, buildText(link)));
      setIsSending(false);
    },
  };
}
