import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/FormField';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { RadioList } from '@/components/ui/RadioList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useWorkspace } from '@/store/hooks';

import type { IssuerValues } from '../../invoiceForms';
import {
  findServicePreset,
  formatServiceCode,
  PRESETS_BY_LINE_OF_WORK,
  SERVICE_PRESETS,
  type ServicePreset,
} from '../../servicePresets';
import { MunicipalityField } from '../MunicipalityField';

const TAX_REGIMES = ['mei', 'simples'] as const;
const ENVIRONMENTS = ['test', 'production'] as const;

type ServiceChoice = ServicePreset | 'custom';

export function CompanyFields(): ReactNode {
  const { t } = useTranslation('invoices');
  const { control, clearErrors } = useFormContext<IssuerValues>();
  const municipality = useController({ control, name: 'municipality' });
  const { field: taxRegime } = useController({ control, name: 'taxRegime' });

  return (
    <Card className="gap-4">
      <FormTextField
        control={control}
        name="taxId"
        label={t('setup.company.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <MunicipalityField
        value={municipality.field.value}
        error={municipality.fieldState.error?.message}
        onChange={(value) => {
          municipality.field.onChange(value);
          clearErrors('municipality');
        }}
      />
      <Field label={t('setup.company.taxRegime')}>
        <SegmentedControl
          label={t('setup.company.taxRegime')}
          options={TAX_REGIMES.map((value) => ({ value, label: t(`taxRegimes.${value}`) }))}
          value={taxRegime.value}
          onChange={taxRegime.onChange}
        />
      </Field>
      {taxRegime.value === 'simples' && (
        <FormTextField
          control={control}
          name="taxRate"
          label={t('setup.company.taxRate')}
          hint={t('setup.company.taxRateHint')}
          inputMode="decimal"
        />
      )}
      <FormTextField
        control={control}
        name="municipalRegistration"
        label={t('setup.company.registration')}
        hint={t('setup.onlyIfRequired')}
        autoCorrect={false}
        maxLength={15}
      />
    </Card>
  );
}

export function ServiceFields(): ReactNode {
  const { t } = useTranslation('invoices');
  const { getValues, setValue } = useFormContext<IssuerValues>();
  const presets = PRESETS_BY_LINE_OF_WORK[useWorkspace().lineOfWork];
  const [choice, setChoice] = useState<ServiceChoice>(() => {
    const preset = getValues('municipalServiceCode') ? undefined : findServicePreset(getValues());
    return preset && presets.includes(preset) ? preset : 'custom';
  });

  function chooseService(value: ServiceChoice): void {
    setChoice(value);
    if (value === 'custom') return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('serviceCode', SERVICE_PRESETS[value].serviceCode, options);
    setValue('nbsCode', SERVICE_PRESETS[value].nbsCode, options);
    setValue('municipalServiceCode', '', options);
  }

  return (
    <>
      <RadioList<ServiceChoice>
        label={t('setup.service.title')}
        options={[
          ...presets.map((value) => ({
            value,
            label: t(`services.${value}`),
            description: t('setup.service.code', {
              code: formatServiceCode(SERVICE_PRESETS[value].serviceCode),
            }),
          })),
          { value: 'custom', label: t('services.custom'), description: t('setup.service.custom') },
        ]}
        value={choice}
        onChange={chooseService}
      />
      {choice === 'custom' && <ServiceCodeFields />}
    </>
  );
}

function ServiceCodeFields(): ReactNode {
  const { t } = useTranslation('invoices');
  const { control } = useFormContext<IssuerValues>();
  const isMei = useWatch({ control, name: 'taxRegime' }) === 'mei';

  return (
    <Card className="gap-4">
      <FormTextField
        control={control}
        name="serviceCode"
        label={t('setup.service.serviceCode')}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="nbsCode"
        label={t('setup.service.nbsCode')}
        inputMode="numeric"
      />
      {!isMei && (
        <FormTextField
          control={control}
          name="municipalServiceCode"
          label={t('setup.service.municipalServiceCode')}
          hint={t('setup.onlyIfRequired')}
          inputMode="numeric"
        />
      )}
    </Card>
  );
}

export function EnvironmentFields(): ReactNode {
  const { t } = useTranslation('invoices');
  const { field } = useController<IssuerValues, 'environment'>({ name: 'environment' });

  return (
    <RadioList
      label={t('setup.environment.title')}
      options={ENVIRONMENTS.map((value) => ({
        value,
        label: t(`environments.${value}.label`),
        description: t(`environments.${value}.description`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
