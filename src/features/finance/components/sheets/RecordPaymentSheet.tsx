import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/common/DateTimeField';
import { FormSheet } from '@/components/common/FormSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { parseMoney } from '@/domain/money';
import type { Order } from '@/domain/records';
import { useRecordsBy } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';

import { AmountFields } from './AmountFields';
import { MethodPicker } from './MethodPicker';
import { PaymentOutcome } from './PaymentOutcome';
import { usePaymentForm } from '../../hooks/usePaymentForm';
import { closePaymentSheet } from '../../paymentSheetState';

interface RecordPaymentSheetProps {
  orders: readonly Order[];
  mode: 'record' | 'complete';
  visible: boolean;
}

export function RecordPaymentSheet({ orders, mode, visible }: RecordPaymentSheetProps): ReactNode {
  const { t } = useTranslation('finance');
  const { isLargeText } = useTheme();
  const completesOrder = mode === 'complete';
  const items = useRecordsBy('orderItems', 'orderId', orders[0]?.id);
  const { form, submitPayment, completeWithoutPayment } = usePaymentForm(orders, completesOrder);
  const amount = useController({ control: form.control, name: 'amount' });
  const method = useController({ control: form.control, name: 'method' });
  const paidAt = useController({ control: form.control, name: 'paidAt' });

  return (
    <FormSheet
      visible={visible}
      title={t(`${mode}.title`)}
      isDirty={amount.fieldState.isDirty}
      onClose={closePaymentSheet}
    >
      {completesOrder && items.some((item) => item.priceMissing) && (
        <Banner tone="warning" icon="pricetag" title={t('complete.missingPrice')} />
      )}
      <AmountFields
        orders={orders}
        label={t('record.amount')}
        value={amount.field.value}
        error={amount.fieldState.error?.message}
        onChange={amount.field.onChange}
      >
        {!paidAt.field.value && (
          <Chip
            icon="calendar-outline"
            label={t('record.today')}
            accessibilityHint={t('record.changeDate')}
            className={isLargeText ? undefined : 'ml-auto'}
            onPress={() => paidAt.field.onChange(new Date())}
          />
        )}
      </AmountFields>
      {paidAt.field.value && (
        <DateTimeField
          mode="date"
          label={t('record.date')}
          value={paidAt.field.value}
          error={paidAt.fieldState.error?.message}
          onChange={paidAt.field.onChange}
        />
      )}
      <MethodPicker value={method.field.value} onChange={method.field.onChange} />
      <PaymentOutcome orders={orders} amountCents={parseMoney(amount.field.value)} />
      <View className="gap-1">
        <Button
          label={t(`${mode}.submit`)}
          icon="checkmark"
          size="large"
          loading={form.formState.isSubmitting}
          onPress={submitPayment}
        />
        {completesOrder && (
          <Button label={t('complete.later')} variant="ghost" onPress={completeWithoutPayment} />
        )}
      </View>
    </FormSheet>
  );
}
