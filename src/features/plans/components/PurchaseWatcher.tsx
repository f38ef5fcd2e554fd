import { useEffect } from 'react';

import { useBilling, useCanManageBilling } from '../hooks/useBilling';

/** Delivers unfinished purchases at start-up, sign-in and reconnection. Mounted at the root. */
export function PurchaseWatcher(): null {
  const billing = useBilling();
  const canManageBilling = useCanManageBilling();

  useEffect(() => {
    if (canManageBilling) return billing.watchPurchases();
  }, [billing, canManageBilling]);

  return null;
}
