import { useMemo } from 'react';

import { useCurrentTime } from '@/components/common/useCurrentTime';
import { getCountedMonth } from '@/domain/plans';
import { useOpenOrders, useRecords, useWorkspace } from '@/store/hooks';

import { buildFinancialSummary, type FinancialSummary } from '../financialSummary';

export function useFinancialSummary(): FinancialSummary {
  const { timeZone } = useWorkspace();
  const openOrders = useOpenOrders();
  const payments = useRecords('payments');
  const currentMonth = getCountedMonth(new Date(useCurrentTime()), timeZone);

  return useMemo(
    () => buildFinancialSummary({ openOrders, payments, currentMonth, timeZone }),
    [openOrders, payments, currentMonth, timeZone],
  );
}
