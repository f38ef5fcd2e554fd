import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showErrorToast } from '@/components/common/showErrorToast';
import { showToast } from '@/components/ui/Toast';
import { listRemainingStatuses } from '@/domain/orderStatus';
import type { Order } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useDispatch, useGenerateId } from '@/store/hooks';

import { useAnnouncePayment } from './useAnnouncePayment';
import { allocatePayment, calculateTotalBalance } from '../paymentAllocation';
import { createAmountSchema } from '../paymentForm';
import { SELECTABLE_METHODS, type SelectableMethod } from '../paymentMethods';
import { closePaymentSheet, usePaymentSheetState } from '../paymentSheetState';

interface PaymentValues<Amount> {
  amount: Amount;
  method: SelectableMethod;
  /** Null stands for the time of saving. */
  paidAt: Date | null;
}

interface PaymentForm {
  form: UseFormReturn<PaymentValues<string>, unknown, PaymentValues<number>>;
  submitPayment: () => Promise<void>;
  completeWithoutPayment: () => Promise<void>;
}

export function usePaymentForm(orders: readonly Order[], completesOrders: boolean): PaymentForm {
  const { t } = useTranslation(['finance', 'orders']);
  const formatters = useFormatters();
  const dispatch = useDispatch();
  const generateId = useGenerateId();
  const announcePayment = useAnnouncePayment();
  const balanceCents = calculateTotalBalance(orders);
  const schema = z.object({
    amount: createAmountSchema(balanceCents, formatters),
    method: z.enum(SELECTABLE_METHODS),
    paidAt: z
      .date()
      .refine((date) => date <= new Date(), t('record.futureDate'))
      .nullable(),
  });
  const form: PaymentForm['form'] = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { amount: formatters.formatAmount(balanceCents), method: 'pix', paidAt: null },
  });

  async function completeOrders(): Promise<void> {
    for (const order of orders) {
      for (const status of listRemainingStatuses(order.status)) {
        await dispatch({ type: 'transitionOrder', orderId: order.id, status });
      }
    }
  }

  async function recordPayments({ amount, method, paidAt }: PaymentValues<number>): Promise<void> {
    // A closing sheet still takes taps.
    if (!usePaymentSheetState.getState().visible) return;
    if (completesOrders) await completeOrders();

    const details = { method, paidAt: (paidAt ?? new Date()).toISOString() };
    const paymentIds: string[] = [];
    let unrecordedCents = amount;
    for (const { order, amountCents } of allocatePayment(orders, amount)) {
      // If this share fails, a retry must not record the earlier shares again.
      form.setValue('amount', formatters.formatAmount(unrecordedCents));
      const paymentId = generateId();
      await dispatch({
        type: 'recordPayment',
        orderId: order.id,
        paymentId,
        amountCents,
        ...details,
      });
      paymentIds.push(paymentId);
      unrecordedCents -= amountCents;
    }
    closePaymentSheet();
    announcePayment(amount, paymentIds);
  }

  function announceCompletion(): void {
    closePaymentSheet();
    showToast({ message: t('orders:transitioned.completed') });
  }

  return {
    form,
    submitPayment: form.handleSubmit((values) => recordPayments(values).catch(showErrorToast)),
    completeWithoutPayment: () => completeOrders().then(announceCompletion, showErrorToast),
  };
}
