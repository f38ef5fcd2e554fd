import type { CountryCode } from 'libphonenumber-js/max';

import type { ExternalApps } from '@/adapters/externalApps';
import { getWhatsAppNumber } from '@/domain/phone';

import { getDocumentKind, type OrderContext } from './orderContext';

export interface Message {
  phone: string | null | undefined;
  text: string;
}

/**
 * Opens WhatsApp on `phone` with `text` as a draft, or the share sheet when there is no valid
 * number or no WhatsApp. Resolves to false when the system reports a dismissed share sheet.
 */
export async function openMessage(
  externalApps: ExternalApps,
  { phone, text }: Message,
  country: CountryCode,
): Promise<boolean> {
  const number = getWhatsAppNumber(phone ?? '', country);
  if (!number) return externalApps.shareText(text);

  // Without WhatsApp its own scheme fails, whereas a wa.me address would open the browser.
  return externalApps
    .openUrl(`whatsapp://send?phone=${number}&text=${encodeURIComponent(text)}`)
    .then(
      () => true,
      () => externalApps.shareText(text),
    );
}

function describeOrder(context: OrderContext): string {
  const { t, order, asset, items, pendingRequest, formatMoney } = context;
  const assetName = asset?.label || asset?.plate;
  const values = { number: order.number, asset: assetName ? ` (${assetName})` : '' };
  const kind = getDocumentKind(context);

  if (pendingRequest) {
    return t('message.payment', { ...values, amount: formatMoney(pendingRequest.amountCents) });
  }
  if (order.status === 'completed') return t('message.completed', values);
  if (kind !== 'quote') return t(`message.${kind}`, values);
  if (items.some((item) => item.priceMissing)) return t('message.partialQuote', values);
  return t('message.quote', { ...values, amount: formatMoney(order.totalCents) });
}

/** The link is alone on the last line, so that no messenger takes punctuation for part of it. */
export function buildLinkMessage(context: OrderContext): string {
  const { t, customer, workspace, order } = context;
  const opening = [
    customer ? t('message.greeting', { name: customer.name }) : t('message.anonymousGreeting'),
    workspace.name && t('message.sender', { name: workspace.name }),
  ];
  return `${opening.filter(Boolean).join(' ')}\n\n${describeOrder(context)}\n${order.linkUrl}`;
}
