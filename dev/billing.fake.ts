import {
  fetchPlanStatus,
  type Billing,
  type Price,
  type PurchaseOutcome,
} from '@/adapters/billing';
import type { ApiClient } from '@/api/client';

/** Grants any plan at once, through routes that only the development server has. */
export function createFakeBilling(apiClient: ApiClient): Billing {
  return {
    store: 'google_play',
    getPlan: () => fetchPlanStatus(apiClient),
    listPrices: async () => (await apiClient.get<Price[]>('/dev/billing/prices')).data,
    async purchase(plan, period) {
      const url = '/dev/billing/purchases';
      const { data } = await apiClient.post<{ outcome: PurchaseOutcome }>(url, { plan, period });
      return data.outcome;
    },
    restore: () => fetchPlanStatus(apiClient),
    watchPurchases: () => () => undefined,
  };
}
