import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LabeledValue } from '@/components/common/LabeledValue';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonGrid } from '@/components/ui/ButtonGrid';
import { confirmAction } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import type { SheetState } from '@/components/ui/useSheetState';
import type { Payment } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDispatch, useRecord } from '@/store/hooks';

import { useOrderLabels } from '../../hooks/useOrderLabels';
import { PaymentAmount } from '../PaymentAmount';

function PaymentDetails({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatters();
  const { customerName, orderNumber } = useOrderLabels(payment.orderId);
  const receiver = useRecord('members', payment.receivedById);
  const details = [
    { label: t('record.method'), value: t(`methods.${payment.method}`) },
    { label: t('record.date'), value: formatDate(payment.paidAt, 'Pp') },
    { label: t('payment.receivedBy'), value: receiver?.name },
  ].filter(({ value }) => value);

  return (
    <>
      <View className="items-center gap-1">
        <PaymentAmount payment={payment} variant="amount" weight="bold" />
        <Text color="text-muted" className="text-center">
          {customerName} · {orderNumber}
        </Text>
        {payment.voidedAt ? (
          <Badge
            tone="danger"
            label={t('payment.voidedOn', { date: formatDate(payment.voidedAt) })}
          />
        ) : null}
      </View>
      <View className="gap-2 rounded-2xl bg-background p-4">
        {details.map(({ label, value }) => (
          <LabeledValue key={label} label={label}>
            <Text weight="medium">{value}</Text>
          </LabeledValue>
        ))}
      </View>
    </>
  );
}

interface PaymentDetailSheetProps {
  /** Its value is the payment's id. */
  sheet: SheetState<string>;
  /** False on the order's own screen. */
  linksToOrder?: boolean;
}

export function PaymentDetailSheet({
  sheet,
  linksToOrder = true,
}: PaymentDetailSheetProps): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const { formatMoney } = useFormatters();
  const payment = useRecord('payments', sheet.value);
  if (!payment) return null;

  const { id: paymentId, orderId, amountCents, voidedAt } = payment;

  async function voidPayment(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('void.title', { amount: formatMoney(amountCents) }),
      message: t('void.message'),
      confirmLabel: t('void.confirm'),
      cancelLabel: t('void.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dispatch({ type: 'voidPayment', paymentId });
    sheet.close();
    showToast({ message: t('void.done') });
  }

  return (
    <Sheet visible={sheet.visible} title={t('payment.title')} onClose={sheet.close}>
      <PaymentDetails payment={payment} />
      <View className="gap-2">
        {!voidedAt && (
          <Button
            label={t('payment.openReceipt')}
            icon="receipt-outline"
            size="large"
            onPress={() => navigation.navigate('ReceiptPreview', { paymentId })}
          />
        )}
        <ButtonGrid
          actions={[
            linksToOrder && {
              label: t('openOrder'),
              icon: 'document-text-outline',
              onPress: () => navigation.navigate('OrderDetail', { orderId }),
            },
            !voidedAt && {
              label: t('void.action'),
              icon: 'ban-outline',
              variant: 'dangerOutline',
              onPress: () => voidPayment().catch(showErrorToast),
            },
          ]}
        />
      </View>
    </Sheet>
  );
}
