import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz';

import { getCountedMonth } from '@/domain/plans';
import type { Payment } from '@/domain/records';

export interface PaymentMonth {
  /** `YYYY-MM`, in the workspace's time zone. */
  month: string;
  /** The sum of the payments that are not voided. */
  receivedCents: number;
  /** Newest first, voided ones included. */
  payments: Payment[];
}

function compareOldestFirst(first: Payment, second: Payment): number {
  return Number(first.paidAt > second.paidAt) - Number(first.paidAt < second.paidAt);
}

/** Returns the months that have a payment, newest first. */
export function groupPaymentsByMonth(
  payments: readonly Payment[],
  timeZone: string,
): PaymentMonth[] {
  const groups: PaymentMonth[] = [];
  let group: PaymentMonth | undefined;
  let monthStart = '';

  for (const payment of [...payments].sort(compareOldestFirst).reverse()) {
    // A time zone conversion is slow, so it runs once for each month, not for each payment.
    if (!group || payment.paidAt < monthStart) {
      const month = getCountedMonth(payment.paidAt, timeZone);
      monthStart = fromZonedTime(`${month}-01T00:00:00`, timeZone).toISOString();
      group = { month, receivedCents: 0, payments: [] };
      groups.push(group);
    }
    group.payments.push(payment);
    if (!payment.voidedAt) group.receivedCents += payment.amountCents;
  }
  return groups;
}

/** Returns `monthCount` consecutive months that end with `lastMonth`, empty ones included. */
export function listConsecutiveMonths(
  groups: readonly PaymentMonth[],
  lastMonth: string,
  monthCount: number,
): PaymentMonth[] {
  return Array.from({ length: monthCount }, (_, index) => {
    const month = format(addMonths(parseISO(lastMonth), index + 1 - monthCount), 'yyyy-MM');
    return (
      groups.find((group) => group.month === month) ?? { month, receivedCents: 0, payments: [] }
    );
  });
}

export type PaymentListEntry =
  | { type: 'month'; key: string; group: PaymentMonth }
  | { type: 'payment'; key: string; payment: Payment; isFirst: boolean; isLast: boolean };

export function listPaymentEntries(groups: readonly PaymentMonth[]): PaymentListEntry[] {
  return groups.flatMap((group): PaymentListEntry[] => [
    { type: 'month', key: group.month, group },
    ...group.payments.map((payment, index) => ({
      type: 'payment' as const,
      key: payment.id,
      payment,
      isFirst: index === 0,
      isLast: index === group.payments.length - 1,
    })),
  ]);
}
