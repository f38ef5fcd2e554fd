import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonGrid } from '@/components/ui/ButtonGrid';
import { getNextStep } from '@/domain/orderStatus';
import type { Order } from '@/domain/records';
import { useIsLinkSyncing } from '@/features/documents/hooks/useLinkAction';
import { useOpenPdf } from '@/features/documents/hooks/useOpenPdf';
import { useSendLink } from '@/features/documents/hooks/useSendLink';
import { getCompletionAction } from '@/features/finance/completionAction';

import { useStatusTransition } from '../../hooks/useStatusTransition';

/** The frequent actions other than the pinned next step. `OrderMenu` has the rare ones. */
export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation(['orders', 'documents']);
  const { sendLink } = useSendLink();
  const isLinkSyncing = useIsLinkSyncing(order.id);
  const openPdf = useOpenPdf();
  const { transitionOrder } = useStatusTransition();
  const step = getNextStep(order);
  const canSendLink = step !== 'send_quote' && order.status !== 'cancelled';

  return (
    <ButtonGrid
      actions={[
        step === 'send_quote' && {
          icon: 'thumbs-up-outline',
          label: t('nextStep.await_approval.label'),
          onPress: () => transitionOrder(order, 'approved'),
        },
        canSendLink && {
          icon: 'paper-plane-outline',
          label: t(step === 'await_approval' ? 'sendAgain' : 'documents:link.send'),
          loading: isLinkSyncing,
          onPress: () => sendLink(order.id),
        },
        {
          icon: 'document-text-outline',
          label: t('documents:pdf.open'),
          onPress: () => openPdf(order.id),
        },
        getCompletionAction(order),
      ]}
    />
  );
}
