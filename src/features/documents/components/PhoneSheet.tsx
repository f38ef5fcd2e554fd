import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FormTextField } from '@/components/common/FormField';
import { createPhoneSchema } from '@/components/common/formSchemas';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Customer } from '@/domain/records';
import { NinthDigitSuggestion } from '@/features/customers/components/NinthDigitSuggestion';
import { useWorkspace } from '@/store/hooks';

import { phonePrompt } from '../prompts';

function PhoneForm({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation('documents');
  const { currency } = useWorkspace();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { phone: customer.phone ?? '' },
    resolver: zodResolver(z.object({ phone: createPhoneSchema(currency) })),
  });
  const typedPhone = useWatch({ control, name: 'phone' });
  const submitPhone = handleSubmit((values) => phonePrompt.submitAnswer(values));

  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="phone"
        inputMode="tel"
        label={t('phone.label')}
        hint={t('phone.hint', { name: customer.name })}
        onSubmitEditing={submitPhone}
      />
      <NinthDigitSuggestion
        typedPhone={typedPhone}
        onAccept={(phone) => setValue('phone', phone, { shouldValidate: true })}
      />
      <View className="gap-2">
        <Button size="large" icon="logo-whatsapp" label={t('phone.send')} onPress={submitPhone} />
        <Button
          variant="outline"
          label={t('phone.skip')}
          onPress={() => phonePrompt.submitAnswer({ phone: null })}
        />
      </View>
    </>
  );
}

export function PhoneSheet(): ReactNode {
  const { t } = useTranslation('documents');
  const { visible, question: customer } = phonePrompt.usePromptState();

  return (
    <Sheet
      visible={visible}
      title={t('phone.title')}
      onClose={() => phonePrompt.submitAnswer(null)}
    >
      {customer && <PhoneForm key={customer.id} customer={customer} />}
    </Sheet>
  );
}
