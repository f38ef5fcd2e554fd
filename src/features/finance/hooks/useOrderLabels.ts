import { useTranslation } from 'react-i18next';

import { formatOrderNumber } from '@/features/orders/orderLabels';
import { useRecord } from '@/store/hooks';

/** How a payment or a request names its order. */
export function useOrderLabels(
  orderId: string | undefined,
): Record<'customerName' | 'orderNumber', string> {
  const { t } = useTranslation('orders');
  const order = useRecord('orders', orderId);
  const customer = useRecord('customers', order?.customerId);

  return {
    customerName: customer?.name ?? t('noCustomer'),
    orderNumber: formatOrderNumber(order ?? { number: null }),
  };
}
