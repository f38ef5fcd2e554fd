import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonGrid } from '@/components/ui/ButtonGrid';
import { getNextStep } from '@/domain/orderStatus';
import type { Order } from '@/domain/records';

import { useSendQuote } from '../../hooks/useSendQuote';
import { useStatusTransition } from '../../hooks/useStatusTransition';

/** The frequent actions other than the pinned next step. `OrderMenu` has the rare ones. */
export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const sendQuote = useSendQuote();
  const { transitionOrder } = useStatusTransition();
  const step = getNextStep(order);

  return (
    <ButtonGrid
      actions={[
        step === 'send_quote' && {
          icon: 'thumbs-up-outline',
          label: t('nextStep.await_approval.label'),
          onPress: () => transitionOrder(order, 'approved'),
        },
        step === 'await_approval' && {
          icon: 'paper-plane-outline',
          label: t('sendAgain'),
          onPress: () => sendQuote(order.id),
        },
      ]}
    />
  );
}
