import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/components/common/DateTimeField';
import { useCurrentTime } from '@/components/common/useCurrentTime';
import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/locales/FormatProvider';

import type { FieldGroupProps } from './SubjectFields';
import { buildInterval, listDurationOptions, listReminderOptions } from '../../appointmentForm';
import { formatEnd } from '../../appointmentSummary';
import { getReminderTime } from '../../reminders/reminderPlan';

export function TimeFields({ fields, onChange }: FieldGroupProps): ReactNode {
  const { t } = useTranslation('schedule');
  const formatters = useFormatters();
  const currentTime = useCurrentTime();
  const start = new Date(fields.start);
  const durationMinutes = differenceInMinutes(fields.end, start, { roundingMethod: 'ceil' });
  const isReminderPast =
    (getReminderTime(fields) ?? Infinity) <= currentTime && start.getTime() > currentTime;

  function changeStart(date: Date): void {
    onChange(buildInterval(startOfMinute(date).toISOString(), durationMinutes));
  }

  return (
    <Card className="gap-4">
      <DateTimeField mode="date" label={t('form.date')} value={start} onChange={changeStart} />
      <DateTimeField mode="time" label={t('form.start')} value={start} onChange={changeStart} />
      <View className="gap-1.5">
        <SelectField
          label={t('form.duration')}
          options={listDurationOptions(durationMinutes)}
          value={durationMinutes}
          onChange={(minutes) => onChange(buildInterval(fields.start, minutes))}
        />
        <Text variant="secondary" color="text-muted">
          {t('form.end', { time: formatEnd(start, fields.end, formatters) })}
        </Text>
      </View>
      <View className="gap-1.5">
        <SelectField
          label={t('form.reminder')}
          options={listReminderOptions(fields.reminderMinutes)}
          value={fields.reminderMinutes}
          onChange={(reminderMinutes) => onChange({ reminderMinutes })}
        />
        {isReminderPast && (
          <Text variant="secondary" color="warning">
            {t('form.reminderPast')}
          </Text>
        )}
      </View>
    </Card>
  );
}
