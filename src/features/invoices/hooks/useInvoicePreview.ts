import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDataLayer } from '@/sync/hooks';

import type { InvoicePreview } from '../invoiceTypes';

/** Loads again on each return to the screen, since the setup or the customer may have changed. */
export function useInvoicePreview(orderId: string): UseQueryResult<InvoicePreview> {
  const { apiClient, syncNow } = useDataLayer();

  return useQuery({
    queryKey: ['invoicePreview', orderId],
    enabled: useIsFocused(),
    async queryFn() {
      await syncNow();
      return (await apiClient.get<InvoicePreview>(`/orders/${orderId}/invoice-preview`)).data;
    },
  });
}
