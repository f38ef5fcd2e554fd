import { calculateLineTotal } from './money';
import type { OrderItem } from './records';

type PricedLine = Pick<OrderItem, 'qty' | 'unitPriceCents'>;

/** Sums the lines, each rounded to a cent first. */
export function calculateSubtotal(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum + calculateLineTotal(line.qty, line.unitPriceCents), 0);
}

export function calculateTotal(lines: readonly PricedLine[], discountCents: number): number {
  return Math.max(0, calculateSubtotal(lines) - discountCents);
}
