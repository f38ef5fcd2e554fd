import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/common/DateTimeField';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field, type FieldProps } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { type Day, convertToDay, getDay, getInstant } from '@/features/schedule/calendar';
import { useFormatters } from '@/locales/FormatProvider';

import type { ContractControl } from '../contractForm';
import { RECURRENCES, getNextOrderDay } from '../contractRules';
import { useToday } from '../hooks/useToday';

const NOON_HOUR = 12;
const DEFAULT_TERM = { years: 1, days: -1 };

interface DayFieldProps extends FieldProps {
  value: Day;
  onChange: (day: Day) => void;
}

function DayField({ value, onChange, ...fieldProps }: DayFieldProps): ReactNode {
  const { timeZone } = useFormatters();
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      value={getInstant(value, NOON_HOUR, timeZone)}
      onChange={(date) => onChange(getDay(date, timeZone))}
    />
  );
}

interface PeriodFieldsProps {
  control: ContractControl;
  lastPeriod: Day | null;
}

/** The recurrence and the term, with the day of the next order that they give. */
export function PeriodFields({ control, lastPeriod }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation('contracts');
  const { formatDay } = useFormatters();
  const today = useToday();
  const { field: recurrence } = useController({ control, name: 'recurrence' });
  const { field: start } = useController({ control, name: 'startDate' });
  const { field: end, fieldState: endState } = useController({ control, name: 'endDate' });
  const defaultEndDate = convertToDay(add(parseISO(start.value), DEFAULT_TERM));

  function describeNextOrder(): string {
    const terms = {
      recurrence: recurrence.value,
      startDate: start.value,
      endDate: end.value,
      lastPeriod,
    };
    const day = getNextOrderDay(terms, today);
    if (day === null) return t('form.noOrder');
    return day === today
      ? t('form.orderToday')
      : t('form.orderOn', { date: formatDay(day, 'PPP') });
  }

  return (
    <Card className="gap-4">
      <Field label={t('form.recurrence')} hint={describeNextOrder()}>
        <ChipGroup
          label={t('form.recurrence')}
          options={[...RECURRENCES, null].map((value) => ({
            value,
            label: t(`recurrence.${value ?? 'none'}`),
          }))}
          value={recurrence.value}
          onChange={recurrence.onChange}
        />
      </Field>
      <DayField label={t('form.startDate')} value={start.value} onChange={start.onChange} />
      <View className="-mx-4 -my-3">
        <SwitchRow
          title={t('form.hasEndDate')}
          value={end.value !== null}
          onChange={(hasEndDate) => end.onChange(hasEndDate ? defaultEndDate : null)}
        />
      </View>
      {end.value !== null && (
        <DayField
          label={t('form.endDate')}
          error={endState.error?.message}
          value={end.value}
          onChange={end.onChange}
        />
      )}
    </Card>
  );
}
