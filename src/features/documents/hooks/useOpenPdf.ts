import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useConfirmPrices } from './useConfirmPrices';

export function useOpenPdf(): (orderId: string) => Promise<void> {
  const navigation = useAppNavigation();
  const confirmPrices = useConfirmPrices();

  return async (orderId) => {
    if (await confirmPrices(orderId)) navigation.navigate('OrderPreview', { orderId });
  };
}
