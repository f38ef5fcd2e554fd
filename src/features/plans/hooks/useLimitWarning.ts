import { create } from 'zustand';

import { useMonthlyUsage } from '@/store/hooks';

interface LimitWarningState {
  /** Not persisted, so the warning shows once in each launch. */
  wasShown: boolean;
  /** What Continue does. Null while the warning is closed. */
  pendingAction: (() => void) | null;
}

export const useLimitWarningStore = create<LimitWarningState>(() => ({
  wasShown: false,
  pendingAction: null,
}));

/** Returns a function that runs `startOrder`, after the monthly limit's warning when it is due. */
export function useLimitWarning(): (startOrder: () => void) => void {
  const isAtLimit = useMonthlyUsage().level === 'at_limit';

  return (startOrder) => {
    if (!isAtLimit || useLimitWarningStore.getState().wasShown) startOrder();
    else useLimitWarningStore.setState({ wasShown: true, pendingAction: startOrder });
  };
}
