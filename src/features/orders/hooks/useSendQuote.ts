import { t } from 'i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { showToast } from '@/components/ui/Toast';
import { useDispatch } from '@/store/hooks';

/** Returns the function behind "Send quote" and "Send again". */
export function useSendQuote(): (orderId: string) => Promise<void> {
  const dispatch = useDispatch();

  return (orderId) =>
    dispatch({ type: 'markOrderSent', orderId }).then(
      () => showToast({ message: t('orders:markedSent') }),
      showErrorToast,
    );
}
