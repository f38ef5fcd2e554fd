import { t } from 'i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { calculateBalance } from '@/domain/balance';
import type { Order } from '@/domain/records';

import { openPaymentSheet } from './paymentSheetState';

/** "Concluir e receber", for an unfinished order with a balance. False for any other. */
export function getCompletionAction(order: Order): ButtonProps | false {
  if (order.status === 'completed' || calculateBalance(order) === 0) return false;
  return {
    icon: 'cash-outline',
    label: t('finance:complete.title'),
    onPress: () => openPaymentSheet([order], 'complete'),
  };
}
