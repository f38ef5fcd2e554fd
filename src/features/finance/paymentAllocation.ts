import { calculateBalance } from '@/domain/balance';
import type { Order } from '@/domain/records';

interface Allocation {
  order: Order;
  amountCents: number;
}

export function calculateTotalBalance(orders: readonly Order[]): number {
  return orders.reduce((sum, order) => sum + calculateBalance(order), 0);
}

/** Splits `amountCents` among `orders`, oldest first. No share exceeds its order's balance. */
export function allocatePayment(orders: readonly Order[], amountCents: number): Allocation[] {
  const oldestFirst = [...orders].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  const allocations: Allocation[] = [];
  let unallocatedCents = amountCents;

  for (const order of oldestFirst) {
    const shareCents = Math.min(unallocatedCents, calculateBalance(order));
    if (shareCents > 0) allocations.push({ order, amountCents: shareCents });
    unallocatedCents -= shareCents;
  }
  return allocations;
}
