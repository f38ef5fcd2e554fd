import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters';
import type { Offer, PlanStatus, PurchaseOutcome } from '@/adapters/billing';
import type { StoreName } from '@/adapters/storeClient';
import { showErrorToast } from '@/components/common/showErrorToast';
import { showToast } from '@/components/ui/Toast';
import { useRequireAccount } from '@/features/account/hooks/useRequireAccount';
import { useWorkspace } from '@/store/hooks';
import { useSyncNow } from '@/sync/hooks';

import { PLAN_STATUS_QUERY_KEY, useBilling } from './useBilling';

const MANAGEMENT_URLS: Record<StoreName, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** Returns the function that pulls the plan. The sync engine retries a failed pull by itself. */
function useRefreshPlan(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const syncNow = useSyncNow();
  const queryKey = [PLAN_STATUS_QUERY_KEY];
  return () => Promise.allSettled([syncNow(), queryClient.invalidateQueries({ queryKey })]);
}

export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, Offer> {
  const billing = useBilling();
  const requireAccount = useRequireAccount();
  const displayedPlan = useWorkspace().plan;

  return useMutation({
    async mutationFn({ plan, period }) {
      if (!(await requireAccount())) return 'cancelled';
      // A guest may have signed in to a workspace that already pays, and must then choose again.
      if ((await billing.getPlan()).plan !== displayedPlan) return 'cancelled';
      return billing.purchase(plan, period);
    },
    onSuccess: useRefreshPlan(),
  });
}

export function useRestore(): UseMutationResult<PlanStatus | null, unknown, void> {
  const { t } = useTranslation('plans');
  const billing = useBilling();
  const requireAccount = useRequireAccount();
  const refreshPlan = useRefreshPlan();

  return useMutation({
    mutationFn: async () => ((await requireAccount()) ? billing.restore() : null),
    async onSuccess(status) {
      if (!status) return;
      await refreshPlan();
      if (status.plan === 'free') showToast({ tone: 'info', message: t('restore.nothing') });
      else showToast({ message: t('outcome.active.title', { plan: t(`names.${status.plan}`) }) });
    },
    onError: showErrorToast,
  });
}

/** Returns the function that opens a store's own page for cancelling and for payment methods. */
export function useOpenManagementPage(): (store: StoreName) => void {
  const { externalApps } = useAdapters();
  return (store) => void externalApps.openUrl(MANAGEMENT_URLS[store]).catch(showErrorToast);
}
