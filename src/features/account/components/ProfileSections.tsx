import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/FormField';
import { EMAIL_INPUT_PROPS } from '@/components/common/emailInputProps';
import { LINE_OF_WORK_ICONS } from '@/components/common/lineOfWorkIcons';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { MAX_LENGTHS } from '@/domain/fieldLimits';
import { LINES_OF_WORK } from '@/domain/records';

import type { ProfileControl } from '../businessProfileForm';
import { LogoField } from './LogoField';

const MAX_DAY_COUNT_DIGITS = 4;

export function IdentitySection({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { field: lineOfWork } = useController({ control, name: 'lineOfWork' });

  return (
    <Card className="gap-4">
      <LogoField />
      <FormTextField
        control={control}
        name="name"
        label={t('profile.name')}
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="taxId"
        label={t('profile.taxId')}
        // A CNPJ can have letters, so a numeric keypad would not do.
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field label={t('profile.lineOfWork')}>
        <ChipGroup
          label={t('profile.lineOfWork')}
          options={LINES_OF_WORK.map((value) => ({
            value,
            label: t(`common:lineOfWork.${value}`),
            icon: LINE_OF_WORK_ICONS[value],
          }))}
          value={lineOfWork.value}
          onChange={lineOfWork.onChange}
        />
      </Field>
    </Card>
  );
}

export function ContactSection({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation('account');

  return (
    <Section title={t('profile.contact')}>
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="phone"
          label={t('profile.phone')}
          inputMode="tel"
          autoComplete="tel"
        />
        <FormTextField
          control={control}
          name="email"
          label={t('fields.email')}
          autoComplete="email"
          {...EMAIL_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('profile.address')}
          placeholder={t('profile.addressPlaceholder')}
          maxLength={MAX_LENGTHS.address}
          autoComplete="street-address"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="city"
          label={t('profile.city')}
          maxLength={MAX_LENGTHS.city}
          autoCapitalize="words"
        />
      </Card>
    </Section>
  );
}

export function QuoteSection({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation('account');
  const dayCountProps = { control, inputMode: 'numeric', maxLength: MAX_DAY_COUNT_DIGITS } as const;
  const termsProps = { control, multiline: true, maxLength: MAX_LENGTHS.terms };

  return (
    <Section title={t('profile.quotes')}>
      <Card className="gap-4">
        <FormTextField name="quoteValidityDays" label={t('profile.validity')} {...dayCountProps} />
        <FormTextField
          name="paymentTerms"
          label={t('profile.paymentTerms')}
          placeholder={t('profile.paymentTermsPlaceholder')}
          {...termsProps}
        />
        <FormTextField name="warrantyDays" label={t('profile.warrantyDays')} {...dayCountProps} />
        <FormTextField
          name="warrantyText"
          label={t('profile.warrantyText')}
          placeholder={t('profile.warrantyTextPlaceholder')}
          {...termsProps}
        />
      </Card>
    </Section>
  );
}
