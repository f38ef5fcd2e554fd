import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAdapters } from '@/adapters/adapters';
import type { Billing, Price, Subscription } from '@/adapters/billing';
import { useIsOwner, useWorkspace } from '@/store/hooks';
import { useApiClient, useIsOnline, useIsSignedIn } from '@/sync/hooks';

export const PLAN_STATUS_QUERY_KEY = 'planStatus';
const SUBSCRIPTION_POLL_INTERVAL_MS = 10_000;

export function useBilling(): Billing {
  const { createBilling } = useAdapters();
  const apiClient = useApiClient();
  return useMemo(() => createBilling(apiClient), [createBilling, apiClient]);
}

/** True while the server's billing routes can be called: online, and signed in as the owner. */
export function useCanManageBilling(): boolean {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  return useIsOwner() && isSignedIn && isOnline;
}

export function usePrices(): UseQueryResult<Price[]> {
  const billing = useBilling();
  const enabled = useIsOnline();
  return useQuery({ queryKey: ['planPrices'], queryFn: () => billing.listPrices(), enabled });
}

/** Null with no subscription, and while it is unknown. Loads again when a sync changes the plan. */
export function useSubscription(): Subscription | null {
  const billing = useBilling();
  const { id, plan, planExpiresAt } = useWorkspace();
  const { data } = useQuery({
    queryKey: [PLAN_STATUS_QUERY_KEY, id, plan, planExpiresAt],
    queryFn: () => billing.getPlan(),
    enabled: useCanManageBilling(),
    // Changes made in the store's own screens reach the server a little later.
    refetchInterval: SUBSCRIPTION_POLL_INTERVAL_MS,
  });
  return data?.subscription ?? null;
}
