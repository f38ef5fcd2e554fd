import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/Toast';
import { calculateRefund } from '@/domain/balance';
import type { Order, OrderStatus } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import type { Formatters } from '@/locales/formatters';
import { useDispatch } from '@/store/hooks';

type TargetStatus = Exclude<OrderStatus, 'quote'>;

// A transition is irreversible, and puts the next step's button under the same finger.
const DOUBLE_TAP_INTERVAL_MS = 600;
const useIsLocked = create(() => false);

/** Asks before cancelling `orders`, and states the amount to refund. */
export function confirmCancellation(
  orders: readonly Order[],
  { formatMoney }: Formatters,
): Promise<boolean> {
  const count = orders.length;
  const refundCents = orders.reduce(
    (sum, order) => sum + calculateRefund({ ...order, status: 'cancelled' }),
    0,
  );

  return confirmAction({
    title: t('orders:cancel.title', { count }),
    message:
      refundCents > 0
        ? t('orders:cancel.refundMessage', { amount: formatMoney(refundCents) })
        : t('orders:cancel.message'),
    confirmLabel: t('orders:cancel.action', { count }),
    cancelLabel: t('orders:cancel.keep', { count }),
    destructive: true,
  });
}

function confirmApproval(order: Order, { formatMoney }: Formatters): Promise<boolean> {
  return confirmAction({
    title: t('orders:approve.title'),
    message: t('orders:approve.message', { amount: formatMoney(order.totalCents) }),
    confirmLabel: t('orders:approve.confirm'),
    cancelLabel: t('orders:approve.notYet'),
  });
}

function announceTransition(status: TargetStatus): void {
  const message = t(`orders:transitioned.${status}`);
  // A toast would cover the refund notice of a cancelled order.
  if (status === 'cancelled') return AccessibilityInfo.announceForAccessibility(message);
  showToast({ message });
  void notificationAsync(NotificationFeedbackType.Success);
}

interface StatusTransition {
  /** True during any order's transition and just after it. Buttons are then disabled. */
  isLocked: boolean;
  /** Asks first for an approval or a cancellation. It shows the result and never rejects. */
  transitionOrder: (order: Order, status: TargetStatus) => Promise<void>;
}

export function useStatusTransition(): StatusTransition {
  const dispatch = useDispatch();
  const formatters = useFormatters();

  async function transitionOrder(order: Order, status: TargetStatus): Promise<void> {
    if (status === 'approved' && !(await confirmApproval(order, formatters))) return;
    if (status === 'cancelled' && !(await confirmCancellation([order], formatters))) return;

    useIsLocked.setState(true);
    try {
      await dispatch({ type: 'transitionOrder', orderId: order.id, status });
      announceTransition(status);
    } catch (error) {
      showErrorToast(error);
    }
    setTimeout(() => useIsLocked.setState(false), DOUBLE_TAP_INTERVAL_MS);
  }

  return { isLocked: useIsLocked(), transitionOrder };
}
