import { useMemo } from 'react';

import { useCustomerSearch, useOpenOrders, useRecords } from '@/store/hooks';

import {
  filterBalances,
  listCustomerBalances,
  listDebtors,
  type CustomerBalance,
} from '../customerList';

/** The customers that match `query`, and those among them who owe. */
export function useCustomerBalances(
  query: string,
): Record<'balances' | 'debtors', CustomerBalance[]> {
  const customers = useRecords('customers');
  const openOrders = useOpenOrders();
  const matches = useCustomerSearch(query);
  const allBalances = useMemo(
    () => listCustomerBalances(customers, openOrders),
    [customers, openOrders],
  );

  return useMemo(() => {
    const balances = filterBalances(allBalances, matches);
    return { balances, debtors: listDebtors(balances) };
  }, [allBalances, matches]);
}
