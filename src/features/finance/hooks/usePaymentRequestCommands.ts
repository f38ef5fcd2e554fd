import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import type { PaymentRequest } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useDispatch, useGenerateId } from '@/store/hooks';

import { useAnnouncePayment } from './useAnnouncePayment';

/** Each command asks first, and shows its own result. */
export function usePaymentRequestCommands({
  id: paymentRequestId,
  amountCents,
}: PaymentRequest): Record<'confirmRequest' | 'cancelRequest', () => Promise<void>> {
  const { t } = useTranslation('finance');
  const dispatch = useDispatch();
  const generateId = useGenerateId();
  const announcePayment = useAnnouncePayment();
  const amount = useFormatters().formatMoney(amountCents);

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('request.confirm.title', { amount }),
      message: t('request.confirm.message'),
      confirmLabel: t('request.confirm.yes'),
      cancelLabel: t('request.confirm.no'),
    });
    if (!isConfirmed) return;
    const paymentId = generateId();
    await dispatch({ type: 'confirmPaymentRequest', paymentRequestId, paymentId }).then(
      () => announcePayment(amountCents, [paymentId]),
      showErrorToast,
    );
  }

  async function cancelRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('request.cancel.title', { amount }),
      message: t('request.cancel.message'),
      confirmLabel: t('request.cancel.action'),
      cancelLabel: t('request.cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dispatch({ type: 'cancelPaymentRequest', paymentRequestId }).catch(showErrorToast);
  }

  return { confirmRequest, cancelRequest };
}
