import type { Order } from '@/domain/records';
import { usePermission, useRecordsBy, useWorkspace } from '@/store/hooks';

import { groupInvoices, isInvoiceable } from '../invoiceRules';

/** The invoices of `order` by state, and whether the current member can issue one. */
export function useOrderInvoices(
  order: Order,
): ReturnType<typeof groupInvoices> & { canIssue: boolean } {
  const { currency } = useWorkspace();
  const hasPermission = usePermission('finance');
  const groups = groupInvoices(useRecordsBy('invoices', 'orderId', order.id));

  return { ...groups, canIssue: !groups.active && hasPermission && isInvoiceable(order, currency) };
}
