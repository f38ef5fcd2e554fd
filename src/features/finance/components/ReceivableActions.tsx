import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonGrid } from '@/components/ui/ButtonGrid';
import type { Receivable } from '@/domain/balance';

import { useSendReminder } from '../hooks/useSendReminder';
import { openPaymentSheet } from '../paymentSheetState';

/** The buttons of a customer's balance. One payment may cover several orders. */
export function ReceivableActions({ receivable }: { receivable: Receivable }): ReactNode {
  const { t } = useTranslation('finance');
  const sendReminder = useSendReminder(receivable);

  return (
    <View className="pt-3">
      <ButtonGrid
        actions={[
          {
            label: t('record.title'),
            icon: 'cash-outline',
            variant: 'inverse',
            onPress: () => openPaymentSheet(receivable.orders),
          },
          sendReminder !== null && {
            label: t('reminder.action'),
            icon: 'logo-whatsapp',
            onPress: sendReminder,
          },
        ]}
      />
    </View>
  );
}
