/** `paidCents` is null without the finance permission, and every amount here is then 0. */

import type { Order, OrderStatus } from './records';

type OrderAmounts = Pick<Order, 'status' | 'totalCents' | 'paidCents'>;

const OWED_STATUSES: readonly OrderStatus[] = ['approved', 'in_progress', 'completed'];

/** What is left to pay, which is also the largest payment that the order accepts. */
export function calculateBalance({ status, totalCents, paidCents }: OrderAmounts): number {
  return paidCents === null || status === 'cancelled' ? 0 : Math.max(0, totalCents - paidCents);
}

/** The balance of an approved, in-progress or completed order. A quote is not owed. */
export function calculateOwed(order: OrderAmounts): number {
  return OWED_STATUSES.includes(order.status) ? calculateBalance(order) : 0;
}

/** What was paid above the total, or all that was paid for a cancelled order. */
export function calculateRefund({ status, totalCents, paidCents }: OrderAmounts): number {
  return Math.max(0, (paidCents ?? 0) - (status === 'cancelled' ? 0 : totalCents));
}

export function isPaid({ status, totalCents, paidCents }: OrderAmounts): boolean {
  return status !== 'cancelled' && paidCents !== null && paidCents > 0 && paidCents >= totalCents;
}

export interface Receivable {
  /** Null groups the orders that have no customer. */
  customerId: string | null;
  owedCents: number;
  /** When the earliest of `orders` was approved. */
  owedSince: string;
  orders: Order[];
}

/** Returns who owes what, largest amount first. */
export function listReceivables(orders: readonly Order[]): Receivable[] {
  const receivables = new Map<string | null, Receivable>();
  for (const order of orders) {
    const owedCents = calculateOwed(order);
    if (owedCents === 0) continue;

    const { customerId } = order;
    const owedSince = order.approvedAt ?? order.createdAt;
    const receivable = receivables.get(customerId);
    if (receivable) {
      receivable.owedCents += owedCents;
      receivable.orders.push(order);
      if (owedSince < receivable.owedSince) receivable.owedSince = owedSince;
    } else {
      receivables.set(customerId, { customerId, owedCents, owedSince, orders: [order] });
    }
  }
  return [...receivables.values()].sort((first, second) => second.owedCents - first.owedCents);
}

export function calculateTotalOwed(orders: readonly OrderAmounts[]): number {
  return orders.reduce((sum, order) => sum + calculateOwed(order), 0);
}
