import { calculateOwed, type Receivable } from '@/domain/balance';
import type { Customer, Workspace } from '@/domain/records';
import { createFormatters } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

const MAX_LISTED_ORDER_COUNT = 5;

/** A reminder of what `customer` owes, in the workspace's language for customers. */
export function buildReminderMessage(
  workspace: Workspace,
  customer: Customer,
  { orders, owedCents }: Receivable,
): string {
  const t = i18n.getFixedT(workspace.locale, ['finance', 'documents']);
  const { formatMoney, formatDate } = createFormatters(workspace);
  const unlistedCount = orders.length - MAX_LISTED_ORDER_COUNT;

  const opening = [
    t('documents:message.greeting', { name: customer.name }),
    workspace.name && t('documents:message.sender', { name: workspace.name }),
  ];
  const orderParagraphs = orders.slice(0, MAX_LISTED_ORDER_COUNT).map((order) => {
    const line = t(order.number === null ? 'reminder.unnumberedOrder' : 'reminder.order', {
      number: order.number,
      date: formatDate(order.createdAt),
      amount: formatMoney(calculateOwed(order)),
    });
    return order.linkUrl ? `${line}\n${order.linkUrl}` : line;
  });
  const paragraphs = [
    opening.filter(Boolean).join(' '),
    t('reminder.balance', { amount: formatMoney(owedCents) }),
    ...orderParagraphs,
    unlistedCount > 0 && t('reminder.moreOrders', { count: unlistedCount }),
    workspace.pixKey && t('reminder.pixKey', { key: workspace.pixKey }),
    t('reminder.closing'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
