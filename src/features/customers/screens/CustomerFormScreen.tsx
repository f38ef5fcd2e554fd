import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common/showErrorToast';
import { useDiscardConfirmation } from '@/components/common/useDiscardConfirmation';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { pickChangedFields } from '@/domain/patches';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDispatch, useGenerateId, useRecord, useWorkspace } from '@/store/hooks';

import { CustomerFormFields } from '../components/CustomerFormFields';
import {
  createCustomerSchema,
  formatCustomerValues,
  parseCustomerQuery,
  type CustomerFields,
} from '../customerForm';

type CustomerFormParams = {
  /** Edits that customer. Without it the form creates one. */
  customerId?: string;
  /** A search that found nobody, which prefills the form. */
  query?: string;
};

export function CustomerFormScreen({
  route: { params },
}: StaticScreenProps<CustomerFormParams | undefined>): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const generateId = useGenerateId();
  const { currency } = useWorkspace();
  const [customerId] = useState(() => params?.customerId ?? generateId());
  const [original] = useState(useRecord('customers', customerId));
  const form = useForm({
    resolver: zodResolver(createCustomerSchema(currency)),
    defaultValues: formatCustomerValues(
      original ?? parseCustomerQuery(params?.query ?? ''),
      currency,
    ),
  });

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn(fields: CustomerFields) {
      const changes = original ? pickChangedFields(original, fields) : fields;
      return dispatch({ type: 'saveCustomer', patch: { id: customerId, ...changes } });
    },
    onError: showErrorToast,
  });

  useDiscardConfirmation(form.formState.isDirty && !isSuccess);
  useEffect(() => {
    if (!isSuccess) return;
    if (original) navigation.goBack();
    else navigation.replace('CustomerDetail', { customerId });
  }, [customerId, isSuccess, navigation, original]);

  const saveCustomer = form.handleSubmit((fields) => mutate(fields));

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t(original ? 'form.editTitle' : 'form.newTitle')}
          dismissAction="close"
        />
      }
      footer={
        <Button
          size="large"
          label={t('common:actions.save')}
          loading={isPending}
          onPress={saveCustomer}
        />
      }
    >
      <CustomerFormFields form={form} customerId={customerId} isNew={!original} />
    </ScrollScreen>
  );
}
