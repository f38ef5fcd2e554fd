import { calculateBalance } from '@/domain/balance';
import { calculateLineTotal } from '@/domain/money';
import { ITEM_TYPES, type OrderItem } from '@/domain/records';
import { calculateSubtotal } from '@/domain/totals';

import { renderAmountRow } from './layout';
import { html, type Markup, type MarkupValue } from './markup';
import type { OrderContext } from '../orderContext';

interface ItemGroup {
  title: string;
  items: OrderItem[];
}

function renderItemRow({ t, formatMoney, formatQuantity }: OrderContext, item: OrderItem): Markup {
  const total = formatMoney(calculateLineTotal(item.qty, item.unitPriceCents));
  return html`
    <tr>
      <td>${item.name}</td>
      <td class="numeric">${formatQuantity(item.qty)} ${item.unit}</td>
      <td class="numeric">${!item.priceMissing && formatMoney(item.unitPriceCents)}</td>
      <td class="numeric">
        <strong>${item.priceMissing ? t('document.priceMissing') : total}</strong>
      </td>
    </tr>
  `;
}

function renderTable(context: OrderContext, { title, items }: ItemGroup): Markup {
  const { t } = context;
  return html`
    <section>
      <table>
        <thead>
          <tr>
            <th>${title}</th>
            <th class="numeric">${t('document.quantity')}</th>
            <th class="numeric">${t('document.unitPrice')}</th>
            <th class="numeric">${t('document.total')}</th>
          </tr>
        </thead>
        <tbody>
          ${items.map((item) => renderItemRow(context, item))}
        </tbody>
      </table>
    </section>
  `;
}

function renderTotals(context: OrderContext, groups: ItemGroup[]): Markup {
  const { t, order, items, formatMoney } = context;
  const discountCents = Math.min(order.discountCents, calculateSubtotal(items));
  const paidCents = order.paidCents ?? 0;
  const rows = [
    (groups.length > 1 || discountCents > 0) &&
      groups.map((group) =>
        renderAmountRow(group.title, formatMoney(calculateSubtotal(group.items))),
      ),
    discountCents > 0 && renderAmountRow(t('document.discount'), formatMoney(-discountCents)),
    renderAmountRow(t('document.total'), formatMoney(order.totalCents), 'total'),
    paidCents > 0 && [
      renderAmountRow(t('document.paid'), formatMoney(paidCents)),
      renderAmountRow(t('document.balance'), formatMoney(calculateBalance(order))),
    ],
    items.some((item) => item.priceMissing) && html`<small>${t('document.partialTotal')}</small>`,
  ];
  return html`<div class="totals unbroken">${rows}</div>`;
}

/** A table for the services, one for the parts, and the totals. */
export function renderItemTables(context: OrderContext): MarkupValue {
  const groups = ITEM_TYPES.map((type) => ({
    title: context.t(`document.itemTypes.${type}`),
    items: context.items.filter((item) => item.type === type),
  })).filter(({ items }) => items.length > 0);

  return [groups.map((group) => renderTable(context, group)), renderTotals(context, groups)];
}
