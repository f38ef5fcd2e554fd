import { calculateBalance } from '@/domain/balance';
import type { Payment } from '@/domain/records';

import {
  renderAmountRow,
  renderDocument,
  renderParties,
  renderSignature,
  renderWarning,
} from './layout';
import { html, type Markup } from './markup';
import type { OrderContext } from '../orderContext';

function renderStatement(context: OrderContext, payment: Payment): Markup {
  const { t, customer, formatMoney, formatDate } = context;
  const values = {
    amount: formatMoney(payment.amountCents),
    date: formatDate(payment.paidAt, 'PPP'),
    method: t(`receipt.methods.${payment.method}`),
  };
  const statement = customer
    ? t('receipt.statement', { ...values, name: customer.name })
    : t('receipt.anonymousStatement', values);

  return html`
    <section>
      <h2>${t('receipt.amount')}</h2>
      <p class="amount">${values.amount}</p>
      <p class="statement">${statement}</p>
    </section>
  `;
}

function renderSubject({ t, items }: OrderContext): Markup {
  return html`
    <section>
      <h2>${t('receipt.subject')}</h2>
      <p>${items.map((item) => item.name).join(' · ')}</p>
    </section>
  `;
}

/** Counts the payments up to this one, so that a later payment does not change the receipt. */
function renderBalance(
  { t, order, payments, formatMoney }: OrderContext,
  payment: Payment,
): Markup {
  const paidCents = payments
    .slice(0, payments.findIndex(({ id }) => id === payment.id) + 1)
    .filter(({ voidedAt }) => !voidedAt)
    .reduce((sum, { amountCents }) => sum + amountCents, 0);
  const balanceCents = calculateBalance({ ...order, paidCents });

  return html`
    <div class="totals unbroken">
      ${renderAmountRow(t('receipt.orderTotal'), formatMoney(order.totalCents))}
      ${renderAmountRow(t('receipt.paidSoFar'), formatMoney(paidCents))}
      ${renderAmountRow(t('document.balance'), formatMoney(balanceCents), 'balance')}
    </div>
  `;
}

/** Returns the HTML of the receipt for one payment of the context's order. */
export function renderReceiptDocument(
  context: OrderContext,
  payment: Payment,
  logoUri: string | null,
): string {
  const { t, order, items, workspace } = context;

  return renderDocument(context, {
    title: t('kinds.receipt'),
    reference: order.number !== null && t('receipt.reference', { number: order.number }),
    date: payment.paidAt,
    logoUri,
    sections: [
      payment.voidedAt && renderWarning(t('receipt.voided')),
      renderStatement(context, payment),
      renderParties(context),
      items.length > 0 && renderSubject(context),
      !payment.voidedAt && renderBalance(context, payment),
      html`<section>${renderSignature(workspace.name, t('document.provider'))}</section>`,
    ],
  });
}
