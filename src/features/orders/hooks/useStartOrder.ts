import { useLimitWarning } from '@/features/plans/hooks/useLimitWarning';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface NewOrderOptions {
  customerId?: string;
  duplicateOrderId?: string;
  startRecording?: boolean;
}

/** Returns the function that opens the editor on a new order. Every way to start one calls it. */
export function useStartOrder(): (options?: NewOrderOptions) => void {
  const navigation = useAppNavigation();
  const runAfterLimitWarning = useLimitWarning();

  return (options) => runAfterLimitWarning(() => navigation.navigate('OrderEditor', options));
}
