import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import type { Appointment } from '@/domain/records';
import type { Formatters } from '@/locales/formatters';
import type { Store } from '@/store/Store';

import { isOrderCancelled } from '../appointmentSummary';
import { getViewer, isOnSchedule } from '../appointments';
import { buildReminderText } from '../messages';

/** iOS keeps this many pending notifications for an app, and drops the others. */
export const MAX_PENDING_COUNT = 64;

export interface Reminder {
  /** The appointment's id. */
  id: string;
  time: number;
  text: string;
}

/**
 * Lists the nearest MAX_PENDING_COUNT future reminders of this member, after the due reminders
 * of appointments that have not ended.
 */
export function planReminders(
  store: Store,
  formatters: Formatters,
  currentTime: number,
): Reminder[] {
  const { records } = store;
  const viewer = getViewer(store);
  const entries = records
    .list('appointments')
    .filter(({ end }) => Date.parse(end) > currentTime)
    .filter(
      (appointment) => isOnSchedule(appointment, viewer) && !isOrderCancelled(records, appointment),
    )
    .flatMap((appointment) => {
      const time = getReminderTime(appointment);
      return time === null ? [] : [{ appointment, time }];
    })
    .sort((first, second) => first.time - second.time);

  const limit = entries.filter(({ time }) => time <= currentTime).length + MAX_PENDING_COUNT;
  return entries.slice(0, limit).map(({ appointment, time }, index) => {
    const lines = [buildReminderText(store, appointment, formatters)];
    // The others are scheduled only when the app next runs.
    if (index === limit - 1 && entries.length > limit) lines.push(t('schedule:reminders.openApp'));
    return { id: appointment.id, time, text: lines.join('\n') };
  });
}

/** The offset is elapsed time, so a daylight-saving change does not alter it. */
export function getReminderTime({
  start,
  reminderMinutes,
}: Pick<Appointment, 'start' | 'reminderMinutes'>): number | null {
  return reminderMinutes === null
    ? null
    : Date.parse(start) - reminderMinutes * millisecondsInMinute;
}
