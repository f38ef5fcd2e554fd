import { subMonths } from 'date-fns/subMonths';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/common/DateTimeField';
import { useCurrentTime } from '@/components/common/useCurrentTime';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/locales/FormatProvider';

import { describePeriod } from '../answerLabels';
import { FinanceFeatureScreen } from '../components/FinanceFeatureScreen';
import { useShareReport } from '../hooks/useShareReport';
import { DAY_PATTERN, getPresetPeriod, PERIOD_PRESETS } from '../reportPeriods';

const PERIOD_CHOICES = [...PERIOD_PRESETS, 'custom'] as const;
const SHEETS = [
  { name: 'summary', icon: 'pie-chart-outline' },
  { name: 'payments', icon: 'cash-outline' },
  { name: 'receivables', icon: 'people-outline' },
  { name: 'orders', icon: 'document-text-outline' },
  { name: 'topItems', icon: 'trophy-outline' },
] as const;

function ReportForm({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation('reports');
  const formatters = useFormatters();
  const currentTime = useCurrentTime();
  const report = useShareReport();
  const [choice, setChoice] = useState<(typeof PERIOD_CHOICES)[number]>('thisMonth');
  const [startTime, setStartTime] = useState(() => subMonths(currentTime, 1));
  const [endTime, setEndTime] = useState(() => new Date(currentTime));

  const getDay = (time: Date): string => formatters.formatDate(time, DAY_PATTERN);
  const period =
    choice === 'custom'
      ? { start: getDay(startTime), end: getDay(endTime) }
      : getPresetPeriod(choice, getDay(new Date(currentTime)));
  const isReversed = choice === 'custom' && getDay(startTime) > getDay(endTime);
  const name = [t('report.fileName'), period.start, period.end].filter(Boolean).join('_');

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={t('report.submit')}
          icon="share-outline"
          size="large"
          loading={report.isPending}
          disabled={isReversed}
          onPress={() => report.mutate({ type: 'financial', period, name })}
        />
      }
    >
      <Card className="gap-4">
        <Field
          label={t('report.period')}
          hint={choice === 'custom' ? undefined : describePeriod(period, formatters)}
        >
          <ChipGroup
            label={t('report.period')}
            options={PERIOD_CHOICES.map((value) => ({ value, label: t(`presets.${value}`) }))}
            value={choice}
            onChange={setChoice}
          />
        </Field>
        {choice === 'custom' && (
          <>
            <DateTimeField
              mode="date"
              label={t('report.start')}
              value={startTime}
              onChange={setStartTime}
            />
            <DateTimeField
              mode="date"
              label={t('report.end')}
              value={endTime}
              error={isReversed ? t('report.reversed') : undefined}
              onChange={setEndTime}
            />
          </>
        )}
      </Card>
      <Section title={t('report.contents')}>
        <ListCard>
          {SHEETS.map((sheet) => (
            <ListRow
              key={sheet.name}
              icon={sheet.icon}
              tone="success"
              title={t(`sheets.${sheet.name}.title`)}
              subtitle={t(`sheets.${sheet.name}.message`)}
            />
          ))}
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation('reports');
  const header = <StackHeader title={t('report.title')} />;

  return (
    <FinanceFeatureScreen feature="reports" header={header}>
      <ReportForm header={header} />
    </FinanceFeatureScreen>
  );
}
