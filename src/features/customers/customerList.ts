import { listReceivables } from '@/domain/balance';
import { sortByName } from '@/domain/names';
import type { Customer, Order } from '@/domain/records';

export interface CustomerBalance {
  customer: Customer;
  owedCents: number;
}

/** Pairs each customer with the amount owed, in alphabetical order. */
export function listCustomerBalances(
  customers: readonly Customer[],
  openOrders: readonly Order[],
): CustomerBalance[] {
  const owedCentsByCustomerId = new Map(
    listReceivables(openOrders).map(({ customerId, owedCents }) => [customerId, owedCents]),
  );
  return sortByName(customers).map((customer) => ({
    customer,
    owedCents: owedCentsByCustomerId.get(customer.id) ?? 0,
  }));
}

/** Keeps the balances of `customers`, so that a search does not sort its matches again. */
export function filterBalances(
  balances: readonly CustomerBalance[],
  customers: readonly Customer[],
): CustomerBalance[] {
  const keptCustomers = new Set(customers);
  return balances.filter(({ customer }) => keptCustomers.has(customer));
}

/** Keeps the customers who owe, largest amount first. */
export function listDebtors(balances: readonly CustomerBalance[]): CustomerBalance[] {
  return balances
    .filter(({ owedCents }) => owedCents > 0)
    .sort((first, second) => second.owedCents - first.owedCents);
}
