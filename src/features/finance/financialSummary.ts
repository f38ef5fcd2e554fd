import { calculateTotalOwed, listReceivables, type Receivable } from '@/domain/balance';
import type { Order, Payment } from '@/domain/records';

import { groupPaymentsByMonth, listConsecutiveMonths, type PaymentMonth } from './paymentHistory';

const CHART_MONTH_COUNT = 6;
const RECENT_PAYMENT_COUNT = 5;

export interface FinancialSummary {
  owedCents: number;
  receivables: Receivable[];
  /** Oldest first. The last one is the current month. */
  months: PaymentMonth[];
  recentPayments: Payment[];
}

interface SummarySource {
  openOrders: readonly Order[];
  payments: readonly Payment[];
  currentMonth: string;
  timeZone: string;
}

/** Like `listReceivables`, but each order with no customer is an entry of its own. */
export function listReceivableEntries(orders: readonly Order[]): Receivable[] {
  return listReceivables(orders)
    .flatMap((receivable) =>
      receivable.customerId
        ? receivable
        : receivable.orders.flatMap((order) => listReceivables([order])),
    )
    .sort((first, second) => second.owedCents - first.owedCents);
}

export function getReceivableKey({ customerId, orders }: Receivable): string {
  return customerId ?? orders.map(({ id }) => id).join();
}

export function buildFinancialSummary(source: SummarySource): FinancialSummary {
  const groups = groupPaymentsByMonth(source.payments, source.timeZone);
  return {
    owedCents: calculateTotalOwed(source.openOrders),
    receivables: listReceivableEntries(source.openOrders),
    months: listConsecutiveMonths(groups, source.currentMonth, CHART_MONTH_COUNT),
    recentPayments: groups
      .flatMap((group) => group.payments.slice(0, RECENT_PAYMENT_COUNT))
      .slice(0, RECENT_PAYMENT_COUNT),
  };
}
