import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorBanner } from '@/components/common/ErrorBanner';
import { FormTextField } from '@/components/common/FormField';
import { Money } from '@/components/common/Money';
import { requiredTextSchema } from '@/components/common/formSchemas';
import { showErrorToast } from '@/components/common/showErrorToast';
import { useFormExit } from '@/components/common/useFormExit';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import type { Order } from '@/domain/records';
import { useDispatch, useRecord, useRecordsBy } from '@/store/hooks';

import { SignaturePad } from '../components/SignaturePad';
import { getDocumentKind } from '../orderContext';
import { hasStroke } from '../signaturePath';

const signerSchema = z.object({ signerName: requiredTextSchema });

function SignatureForm({ order, header }: { order: Order; header: ReactNode }): ReactNode {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const orderId = order.id;
  const customer = useRecord('customers', order.customerId);
  const items = useRecordsBy('orderItems', 'orderId', orderId);
  const kind = getDocumentKind({ order, items });
  const isApproval = kind === 'quote';
  const [signaturePath, setSignaturePath] = useState('');
  const { control, handleSubmit } = useForm({
    defaultValues: { signerName: customer?.name ?? '' },
    resolver: zodResolver(signerSchema),
  });

  const signing = useMutation({
    async mutationFn({ signerName }: z.infer<typeof signerSchema>) {
      await dispatch({ type: 'signOrder', orderId, signaturePath, signerName });
      if (isApproval) await dispatch({ type: 'transitionOrder', orderId, status: 'approved' });
      showToast({ message: t(isApproval ? 'signature.approved' : 'signature.saved') });
    },
    onError: showErrorToast,
  });
  useFormExit({ isDirty: hasStroke(signaturePath), isSaved: signing.isSuccess });

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          size="large"
          icon="checkmark"
          label={t(isApproval ? 'signature.approve' : 'signature.save')}
          disabled={!hasStroke(signaturePath)}
          loading={signing.isPending}
          onPress={handleSubmit((values) => signing.mutate(values))}
        />
      }
    >
      <Card className="items-start gap-1">
        {items.length > 0 && <Money cents={order.totalCents} variant="title" weight="bold" />}
        <Text color="text-muted">{t(`signature.statements.${kind}`)}</Text>
        {items.some((item) => item.priceMissing) && (
          <Text color="warning">{t('document.partialTotal')}</Text>
        )}
      </Card>
      <SignaturePad path={signaturePath} setPath={setSignaturePath} />
      <Button
        size="small"
        variant="outline"
        icon="refresh-outline"
        className="self-end"
        label={t('signature.clear')}
        disabled={!signaturePath}
        onPress={() => setSignaturePath('')}
      />
      <FormTextField
        control={control}
        name="signerName"
        label={t('signature.name')}
        autoCapitalize="words"
        maxLength={MAX_LENGTHS.name}
      />
    </ScrollScreen>
  );
}

export function SignatureScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactNode {
  const { t } = useTranslation('documents');
  const order = useRecord('orders', route.params.orderId);
  const header = <StackHeader title={t('signature.title')} dismissAction="close" />;
  if (order) return <SignatureForm order={order} header={header} />;

  return (
    <ScrollScreen header={header}>
      <ErrorBanner error={{ code: 'not_found' }} />
    </ScrollScreen>
  );
}
