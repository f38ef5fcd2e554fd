import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { FormActions } from '@/components/common/FormActions';
import { FormTextField } from '@/components/common/FormField';
import { Card, ListCard } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { TextInputProps } from '@/components/ui/TextInput';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import type { PixKeyType } from '@/domain/records';
import { OwnerRequired } from '@/features/account/components/OwnerRequired';
import { FeatureGate } from '@/features/plans/components/FeatureGate';
import { useFeature, useIsOwner, useWorkspace } from '@/store/hooks';

import { PIX_KEY_TYPES, usePixKeyForm } from '../hooks/usePixKeyForm';
import { PIX_CURRENCY } from '../paymentMethods';

const MAX_KEY_LENGTH = 77;

const KEY_INPUT_PROPS: Record<PixKeyType, TextInputProps> = {
  cnpj: { autoCapitalize: 'characters', placeholder: '00.000.000/0000-00' },
  cpf: { inputMode: 'numeric', placeholder: '000.000.000-00' },
  phone: { inputMode: 'tel', placeholder: '(00) 00000-0000' },
  email: { inputMode: 'email' },
  random: {},
};

const STEPS = [
  { name: 'send', icon: 'paper-plane-outline' },
  { name: 'pay', icon: 'qr-code-outline' },
  { name: 'confirm', icon: 'checkmark-done' },
] as const;

function PixKeyForm({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation('finance');
  const { form, saveKey, removeKey } = usePixKeyForm();
  const { field: keyType } = useController({
    control: form.control,
    name: 'pixKeyType',
    rules: { deps: 'pixKey' },
  });

  return (
    <ScrollScreen
      header={header}
      footer={
        <FormActions isSaving={form.formState.isSubmitting} onSave={saveKey} onDelete={removeKey} />
      }
    >
      <Card className="gap-4">
        <Field label={t('pixKey.type')}>
          <ChipGroup
            label={t('pixKey.type')}
            options={PIX_KEY_TYPES.map((value) => ({ value, label: t(`pixKey.types.${value}`) }))}
            value={keyType.value}
            onChange={keyType.onChange}
          />
        </Field>
        <FormTextField
          control={form.control}
          name="pixKey"
          label={t('pixKey.key')}
          hint={t('pixKey.keyHint')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_KEY_LENGTH}
          {...KEY_INPUT_PROPS[keyType.value]}
        />
        <FormTextField
          control={form.control}
          name="city"
          label={t('pixKey.city')}
          hint={t('pixKey.cityHint')}
          autoCapitalize="words"
          maxLength={MAX_LENGTHS.city}
        />
      </Card>
      <Section title={t('pixKey.steps.title')}>
        <ListCard>
          {STEPS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`pixKey.steps.${name}.title`)}
              subtitle={t(`pixKey.steps.${name}.message`)}
            />
          ))}
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}

export function PixKeyScreen(): ReactNode {
  const { t } = useTranslation('finance');
  const { currency, pixKey } = useWorkspace();
  const isOwner = useIsOwner();
  const isAvailable = useFeature('payment_requests') && currency === PIX_CURRENCY;
  const header = <StackHeader title={t('pixKey.title')} />;
  // Reminders quote a stored key on every plan, so it stays editable after a downgrade.
  if (isOwner && (isAvailable || pixKey)) return <PixKeyForm header={header} />;

  return (
    <ScrollScreen header={header}>
      {isOwner ? (
        <FeatureGate feature="payment_requests">
          <EmptyState
            icon="qr-code-outline"
            tone="neutral"
            title={t('pixKey.otherCurrency.title')}
            message={t('pixKey.otherCurrency.message')}
          />
        </FeatureGate>
      ) : (
        <OwnerRequired />
      )}
    </ScrollScreen>
  );
}
