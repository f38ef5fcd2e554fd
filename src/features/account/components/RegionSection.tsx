import { useCalendars, useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import type { ChoiceOption } from '@/components/ui/choice';
import { LOCALES } from '@/locales/i18n';
import { useWorkspace } from '@/store/hooks';

import type { ProfileControl } from '../businessProfileForm';

/** The labelled values, then those of `extraValues` that have no label. */
function buildOptions(
  labels: Record<string, string>,
  extraValues: (string | null)[],
): ChoiceOption<string>[] {
  const values = new Set([...Object.keys(labels), ...extraValues]);
  return [...values]
    .filter((value) => value !== null)
    .map((value) => ({ value, label: labels[value] ?? value.replaceAll('_', ' ') }));
}

export function RegionSection({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation('account');
  const workspace = useWorkspace();
  const [{ currencyCode: phoneCurrency }] = useLocales();
  const [{ timeZone: phoneTimeZone }] = useCalendars();
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: timeZone } = useController({ control, name: 'timeZone' });
  const { field: locale } = useController({ control, name: 'locale' });
  const currencyLabels = t('currencies', { returnObjects: true });
  const timeZoneLabels = t('timeZones', { returnObjects: true });

  return (
    <Section title={t('profile.region')}>
      <Card className="gap-4">
        <SelectField
          label={t('profile.currency')}
          options={buildOptions(currencyLabels, [workspace.currency, phoneCurrency])}
          value={currency.value}
          onChange={currency.onChange}
        />
        {currency.value !== workspace.currency && (
          <Banner tone="warning" icon="warning" title={t('profile.currencyWarning')} />
        )}
        <SelectField
          label={t('profile.timeZone')}
          options={buildOptions(timeZoneLabels, [workspace.timeZone, phoneTimeZone])}
          value={timeZone.value}
          onChange={timeZone.onChange}
        />
        <SelectField
          label={t('profile.locale')}
          options={LOCALES.map((value) => ({ value, label: t(`locales.${value}`) }))}
          value={locale.value}
          onChange={locale.onChange}
        />
      </Card>
    </Section>
  );
}
