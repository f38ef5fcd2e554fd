import type { Asset } from '@/domain/records';
import { useRecordsBy } from '@/store/hooks';

/** The customer's assets that are not deleted. */
export function useCustomerAssets(customerId: string): Asset[] {
  return useRecordsBy('assets', 'customerId', customerId).filter((asset) => !asset.deletedAt);
}
