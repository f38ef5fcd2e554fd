import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/common/FormSheet';
import { showErrorToast } from '@/components/common/showErrorToast';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { calculateBalance } from '@/domain/balance';
import { formatPixKey } from '@/domain/pixKey';
import type { Order } from '@/domain/records';
import { useSendLink } from '@/features/documents/hooks/useSendLink';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCurrentMember, useDispatch, useGenerateId, useWorkspace } from '@/store/hooks';

import { AmountFields } from './AmountFields';
import { createAmountSchema } from '../../paymentForm';
import { closePaymentSheet } from '../../paymentSheetState';

interface PaymentRequestSheetProps {
  order: Order;
  visible: boolean;
}

function MissingPixKey(): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const { role } = useCurrentMember();

  return (
    <>
      <Banner
        tone="info"
        icon="key"
        title={t('request.missingKey.title')}
        message={t(`request.missingKey.${role}`)}
      />
      {role === 'owner' && (
        <Button
          label={t('request.missingKey.action')}
          size="large"
          onPress={() => navigation.navigate('PixKey')}
        />
      )}
    </>
  );
}

export function PaymentRequestSheet({ order, visible }: PaymentRequestSheetProps): ReactNode {
  const { t } = useTranslation('finance');
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { pixKey, pixKeyType } = useWorkspace();
  const dispatch = useDispatch();
  const generateId = useGenerateId();
  const { sendLink } = useSendLink();
  const balanceCents = calculateBalance(order);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ amount: createAmountSchema(balanceCents, formatters) })),
    defaultValues: { amount: formatters.formatAmount(balanceCents) },
  });
  const { field, fieldState } = useController({ control, name: 'amount' });

  // The sheet belongs to no screen, so it would stay open above the plans or the Pix key form.
  useEffect(() => navigation.addListener('state', closePaymentSheet), [navigation]);

  async function sendRequest(amountCents: number): Promise<void> {
    // A closing sheet still takes taps.
    if (!visible) return;
    const request = { paymentRequestId: generateId(), orderId: order.id, amountCents };
    await dispatch({ type: 'createPaymentRequest', ...request });
    closePaymentSheet();
    await sendLink(order.id);
  }

  return (
    <FormSheet
      visible={visible}
      title={t('request.title')}
      isDirty={formState.isDirty}
      onClose={closePaymentSheet}
    >
      <FeatureGate feature="payment_requests">
        {pixKey ? (
          <>
            <AmountFields
              orders={[order]}
              label={t('request.amount')}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
            <Text variant="secondary" color="text-muted">
              {t('request.explanation', { key: formatPixKey(pixKey, pixKeyType) })}
            </Text>
            <Button
              label={t('request.submit')}
              icon="paper-plane-outline"
              size="large"
              loading={formState.isSubmitting}
              onPress={handleSubmit(({ amount }) => sendRequest(amount).catch(showErrorToast))}
            />
          </>
        ) : (
          <MissingPixKey />
        )}
      </FeatureGate>
    </FormSheet>
  );
}
