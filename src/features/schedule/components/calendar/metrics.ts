import { minutesInHour } from 'date-fns/constants';

export const HOUR_HEIGHT = 64;
export const HOUR_AXIS_WIDTH = 48;
/** The limit for text in the calendar's fixed grids. The month's list scales in full. */
export const CALENDAR_TEXT_SCALE = 1.25;

export function convertMinutesToPoints(minuteCount: number): number {
  return (minuteCount / minutesInHour) * HOUR_HEIGHT;
}
