import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/common/FormField';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';

import type { SiteAddressValues } from '../../invoiceForms';
import type { SiteAddressRequest } from '../../invoiceTypes';
import { MunicipalityField } from '../MunicipalityField';

const TEXT_FIELDS = [
  { name: 'postalCode', maxLength: 10, inputMode: 'numeric' },
  { name: 'street', maxLength: 255, autoCapitalize: 'words' },
  { name: 'number', maxLength: 60 },
  { name: 'district', maxLength: 60, autoCapitalize: 'words' },
] as const;

interface SiteAddressSectionProps {
  control: Control<SiteAddressValues, unknown, SiteAddressRequest>;
}

export function SiteAddressSection({ control }: SiteAddressSectionProps): ReactNode {
  const { t } = useTranslation('invoices');
  const { field, fieldState } = useController({ control, name: 'municipality' });

  return (
    <Section title={t('site.title')}>
      <Card className="gap-4">
        <MunicipalityField
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
        {TEXT_FIELDS.map((props) => (
          <FormTextField
            key={props.name}
            control={control}
            label={t(`site.${props.name}`)}
            {...props}
          />
        ))}
      </Card>
    </Section>
  );
}
