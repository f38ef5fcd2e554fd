import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ChoiceProps } from '@/components/ui/choice';
import { LOCALES } from '@/locales/i18n';
import { useLocale, usePreferences } from '@/store/preferences';

import { OrderCardPreview } from '../components/OrderCardPreview';

const THEMES = ['system', 'light', 'dark'] as const;
const TEXT_SIZES = [1, 1.25, 1.5, 2];

function ChoiceSection<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Section title={props.label}>
      <SegmentedControl {...props} />
    </Section>
  );
}

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  const currentLocale = useLocale();

  return (
    <ScrollScreen header={<StackHeader title={t('appearance.title')} />}>
      <ChoiceSection
        label={t('appearance.theme')}
        options={THEMES.map((value) => ({ value, label: t(`appearance.themes.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
      <ChoiceSection
        label={t('appearance.textSize')}
        options={TEXT_SIZES.map((value) => ({ value, label: `${value * 100}%` }))}
        value={preferences.textSize}
        onChange={(textSize) => usePreferences.setState({ textSize })}
      />
      <ChoiceSection
        label={t('appearance.language')}
        options={LOCALES.map((value) => ({ value, label: t(`appearance.languages.${value}`) }))}
        value={currentLocale}
        onChange={(locale) => usePreferences.setState({ locale })}
      />
      <Section title={t('appearance.preview.title')}>
        <OrderCardPreview />
      </Section>
    </ScrollScreen>
  );
}
