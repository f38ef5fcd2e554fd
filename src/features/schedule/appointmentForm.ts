import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { t } from 'i18next';

import type { ChoiceOption } from '@/components/ui/choice';
import type { Appointment } from '@/domain/records';
import type { Store } from '@/store/Store';

import { getDay, getDefaultStart } from './calendar';

const DEFAULT_DURATION_MINUTES = 60;
const DEFAULT_REMINDER_MINUTES = 60;
const DURATION_MINUTES = [
  15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 1440, 2880, 4320,
];
const REMINDER_MINUTES = [0, 10, 15, 30, 60, 120, 180, 1440, 2880];

export type AppointmentFields = Pick<
  Appointment,
  'orderId' | 'customerId' | 'memberId' | 'title' | 'notes' | 'start' | 'end' | 'reminderMinutes'
>;

/** Initial values of a new appointment. */
export type AppointmentPreset = Partial<Pick<Appointment, 'orderId' | 'memberId' | 'start'>>;

type Interval = Pick<Appointment, 'start' | 'end'>;

export function buildInterval(start: string, durationMinutes: number): Interval {
  return { start, end: addMinutes(start, durationMinutes).toISOString() };
}

export function buildInitialFields(
  store: Store,
  preset: AppointmentPreset,
  timeZone: string,
): AppointmentFields {
  const currentTime = store.dependencies.getCurrentTime().getTime();
  const defaultStart = getDefaultStart(getDay(currentTime, timeZone), currentTime, timeZone);
  return {
    ...buildInterval(preset.start ?? defaultStart.toISOString(), DEFAULT_DURATION_MINUTES),
    orderId: preset.orderId ?? null,
    customerId: store.records.get('orders', preset.orderId)?.customerId ?? null,
    memberId: preset.memberId ?? store.identity.memberId,
    title: '',
    notes: '',
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
  };
}

function formatMinutes(minuteCount: number): string {
  if (minuteCount % minutesInDay === 0)
    return t('schedule:duration.days', { count: minuteCount / minutesInDay });
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** The API accepts any value, so the current one may be missing from `presets`. */
function includeValue(presets: number[], value: number): number[] {
  return [...new Set([...presets, value])].sort((first, second) => first - second);
}

export function listDurationOptions(currentMinutes: number): ChoiceOption<number>[] {
  return includeValue(DURATION_MINUTES, currentMinutes).map((value) => ({
    value,
    label: formatMinutes(value),
  }));
}

export function listReminderOptions(currentMinutes: number | null): ChoiceOption<number | null>[] {
  return [
    { value: null, label: t('schedule:reminders.none') },
    ...includeValue(REMINDER_MINUTES, currentMinutes ?? 0).map((value) => ({
      value,
      label:
        value === 0
          ? t('schedule:reminders.atStart')
          : t('schedule:reminders.before', { duration: formatMinutes(value) }),
    })),
  ];
}
