import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTiles } from '@/components/ui/ActionTiles';
import { calculateBalance } from '@/domain/balance';
import { getNextStep } from '@/domain/orderStatus';
import type { Order } from '@/domain/records';
import { useIsLinkSyncing } from '@/features/documents/hooks/useLinkAction';
import { useOpenPdf } from '@/features/documents/hooks/useOpenPdf';
import { useSendLink } from '@/features/documents/hooks/useSendLink';
import { openPaymentSheet } from '@/features/finance/paymentSheetState';

import { useStatusTransition } from '../../hooks/useStatusTransition';

/** The frequent actions other than the pinned next step. `OrderMenu` has the rare ones. */
export function OrderActions({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation(['orders', 'documents', 'finance']);
  const { sendLink } = useSendLink();
  const isLinkSyncing = useIsLinkSyncing(order.id);
  const openPdf = useOpenPdf();
  const { transitionOrder } = useStatusTransition();
  const step = getNextStep(order);
  const canRequestRating = order.status === 'completed' && !step && order.rating === null;
  const canSendLink = step !== 'send_quote' && order.status !== 'cancelled' && !canRequestRating;
  const canComplete = order.status !== 'completed' && calculateBalance(order) > 0;
  const linkAction = { loading: isLinkSyncing, onPress: () => sendLink(order.id) };

  return (
    <ActionTiles
      actions={[
        step === 'send_quote' && {
          icon: 'thumbs-up-outline',
          label: t('nextStep.await_approval.label'),
          onPress: () => transitionOrder(order, 'approved'),
        },
        canSendLink && {
          icon: 'paper-plane-outline',
          label: t(step === 'await_approval' ? 'sendAgain' : 'documents:link.send'),
          ...linkAction,
        },
        canRequestRating && { icon: 'star-outline', label: t('rating.request'), ...linkAction },
        {
          icon: 'document-text-outline',
          label: t('documents:pdf.open'),
          onPress: () => openPdf(order.id),
        },
        canComplete && {
          icon: 'cash-outline',
          label: t('finance:complete.title'),
          onPress: () => openPaymentSheet([order], 'complete'),
        },
      ]}
    />
  );
}
