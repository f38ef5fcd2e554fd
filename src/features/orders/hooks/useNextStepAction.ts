import type { IconName } from '@/components/ui/Icon';
import { getNextStep, type NextStep } from '@/domain/orderStatus';
import type { Order } from '@/domain/records';
import { useIsLinkSyncing } from '@/features/documents/hooks/useLinkAction';
import { useSendLink } from '@/features/documents/hooks/useSendLink';
import { openPaymentSheet } from '@/features/finance/paymentSheetState';

import { useStatusTransition } from './useStatusTransition';

interface StepAction {
  icon: IconName;
  loading?: boolean;
  onPress: () => void;
}

/** The action that takes `order` through its next step, or null when it has none. */
export function useNextStepAction(
  order: Order,
): (StepAction & { step: NextStep; disabled: boolean }) | null {
  const { sendLink } = useSendLink();
  const isLinkSyncing = useIsLinkSyncing(order.id);
  const { isLocked, transitionOrder } = useStatusTransition();

  const actions: Record<NextStep, StepAction> = {
    send_quote: {
      icon: 'paper-plane-outline',
      loading: isLinkSyncing,
      onPress: () => sendLink(order.id),
    },
    await_approval: {
      icon: 'thumbs-up-outline',
      onPress: () => transitionOrder(order, 'approved'),
    },
    start: { icon: 'play-outline', onPress: () => transitionOrder(order, 'in_progress') },
    finish: { icon: 'checkmark', onPress: () => transitionOrder(order, 'completed') },
    collect: { icon: 'cash-outline', onPress: () => openPaymentSheet([order]) },
  };
  const step = getNextStep(order);
  return step && { step, disabled: isLocked, ...actions[step] };
}
