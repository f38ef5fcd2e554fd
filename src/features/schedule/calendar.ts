import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { formatISO } from 'date-fns/formatISO';
import type { Locale } from 'date-fns/locale';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

/** A calendar date as `yyyy-MM-dd`. It has no time zone, and sorts as text. */
export type Day = string;

export const WORKDAY_START_HOUR = 8;
export const HOURS = Array.from({ length: minutesInDay / minutesInHour }, (_, hour) => hour);

const ADD_PERIODS = { day: addDays, week: addWeeks, month: addMonths };

/** Reads a date that date-fns computed from `parseISO(day)`. For an instant, use `getDay`. */
export function convertToDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function getDay(instant: Date | number | string, timeZone: string): Day {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** The wall-clock time of `instant`. `minute` counts from midnight. */
export function getWallClock(
  instant: number | string,
  timeZone: string,
): { day: Day; minute: number } {
  const [day = '', hour, minute] = formatInTimeZone(instant, timeZone, 'yyyy-MM-dd H m').split(' ');
  return { day, minute: Number(hour) * minutesInHour + Number(minute) };
}

export function getMinuteOfDay(instant: number | string, timeZone: string): number {
  return getWallClock(instant, timeZone).minute;
}

export function getInstant(day: Day, hour: number, timeZone: string): Date {
  const instant = fromZonedTime(`${day}T${String(hour).padStart(2, '0')}:00:00`, timeZone);
  // Where daylight saving skips midnight, date-fns-tz answers with the previous evening.
  return getDay(instant, timeZone) < day ? addMinutes(instant, minutesInHour) : instant;
}

/** The next full hour when `day` is today, and otherwise the start of its workday. */
export function getDefaultStart(day: Day, currentTime: number, timeZone: string): Date {
  const workdayStart = getInstant(day, WORKDAY_START_HOUR, timeZone);
  if (day !== getDay(currentTime, timeZone) || currentTime < workdayStart.getTime()) {
    return workdayStart;
  }
  const currentHour = Math.floor(getMinuteOfDay(currentTime, timeZone) / minutesInHour);
  return addMinutes(getInstant(day, currentHour, timeZone), minutesInHour);
}

export function shiftDay(day: Day, period: CalendarView, count: number): Day {
  return convertToDay(ADD_PERIODS[period](parseISO(day), count));
}

/** The whole weeks that contain the week or the month of `day`. */
export function listCalendarDays(day: Day, period: 'week' | 'month', locale: Locale): Day[] {
  const date = parseISO(day);
  return eachDayOfInterval({
    start: startOfWeek(period === 'month' ? startOfMonth(date) : date, { locale }),
    end: endOfWeek(period === 'month' ? endOfMonth(date) : date, { locale }),
  }).map(convertToDay);
}
