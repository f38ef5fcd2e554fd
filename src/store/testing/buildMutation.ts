import { randomUUID } from 'node:crypto';

import type { MutationInput } from '@/domain/mutations';

/** Builds the Save of a new order with a new customer and one line. */
export function buildNewOrder({ totalCents = 30000 } = {}): MutationInput<'saveOrder'> {
  const customerId = randomUUID();
  return {
    type: 'saveOrder',
    order: { id: randomUUID(), customerId },
    customer: { id: customerId, name: 'Ana Souza' },
    items: [{ id: randomUUID(), name: 'Troca de óleo', unitPriceCents: totalCents }],
  };
}

export function buildPayment(orderId: string, amountCents: number): MutationInput<'recordPayment'> {
  const paidAt = new Date().toISOString();
  return {
    type: 'recordPayment',
    orderId,
    paymentId: randomUUID(),
    amountCents,
    method: 'pix',
    paidAt,
  };
}
