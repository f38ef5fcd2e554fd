import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** The function confirms a recorded amount, and offers its receipt or, for several, their list. */
export function useAnnouncePayment(): (amountCents: number, paymentIds: string[]) => void {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();

  return (amountCents, [paymentId, ...otherIds]) => {
    const action =
      paymentId && otherIds.length === 0
        ? {
            label: t('payment.receipt'),
            onPress: () => navigation.navigate('ReceiptPreview', { paymentId }),
          }
        : { label: t('payment.receipts'), onPress: () => navigation.navigate('Payments') };
    showToast({ message: t('record.done', { amount: formatMoney(amountCents) }), action });
    void notificationAsync(NotificationFeedbackType.Success);
  };
}
