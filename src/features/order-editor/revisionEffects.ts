import { calculateRefund } from '@/domain/balance';
import { isResetByPriceEdit } from '@/domain/orderStatus';
import { isActiveInvoice, type Invoice, type Order } from '@/domain/records';

const REVISION_EFFECTS = ['reset', 'refund', 'signature', 'invoice'] as const;
type RevisionEffect = (typeof REVISION_EFFECTS)[number];

/** What the user must accept before changed lines or a discount bring `order` to `totalCents`. */
export function listRevisionEffects(
  order: Order,
  totalCents: number,
  invoices: readonly Invoice[],
): RevisionEffect[] {
  const conditions: Record<RevisionEffect, boolean> = {
    reset: isResetByPriceEdit(order.status),
    refund: calculateRefund({ ...order, totalCents }) > 0,
    signature: order.signedAt !== null,
    invoice: invoices.some(isActiveInvoice),
  };
  return REVISION_EFFECTS.filter((effect) => conditions[effect]);
}
