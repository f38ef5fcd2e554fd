import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStore } from '@/store/hooks';

import { missingPricePrompt } from '../prompts';

/** The function asks first while a line has no price, and resolves to whether to continue. */
export function useConfirmPrices(): (orderId: string) => Promise<boolean> {
  const { records } = useStore();
  const navigation = useAppNavigation();

  return async (orderId) => {
    const itemNames = records
      .listBy('orderItems', 'orderId', orderId)
      .filter((item) => item.priceMissing)
      .map((item) => item.name);
    const isEditable = records.get('orders', orderId)?.status !== 'cancelled';
    if (itemNames.length === 0 || !isEditable) return true;

    const answer = await missingPricePrompt.requestAnswer({ itemNames });
    if (answer === 'edit') navigation.navigate('OrderEditor', { orderId });
    return answer === 'continue';
  };
}
