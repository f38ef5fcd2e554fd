import { hasFeature } from '@/domain/plans';
import type { Appointment } from '@/domain/records';
import type { Store } from '@/store/Store';

import { type Day, getInstant, shiftDay } from './calendar';

/** Who looks at the schedule. Without `hasMemberSchedules` the team shares one. */
interface Viewer {
  memberId: string;
  hasMemberSchedules: boolean;
}

export interface DaySchedule {
  day: Day;
  appointments: Appointment[];
}

type Interval = Pick<Appointment, 'start' | 'end'>;

export function getViewer({ identity, workspace }: Store): Viewer {
  return {
    memberId: identity.memberId,
    hasMemberSchedules: hasFeature(workspace?.plan ?? 'free', 'member_schedules'),
  };
}

/** An unassigned appointment is on everyone's schedule. */
export function isOnSchedule({ memberId }: Pick<Appointment, 'memberId'>, viewer: Viewer): boolean {
  return !viewer.hasMemberSchedules || memberId === null || memberId === viewer.memberId;
}

/** Earliest first, and the longer first among those that start together. */
export function sortAppointments(appointments: readonly Appointment[]): Appointment[] {
  return [...appointments].sort(
    (first, second) =>
      Date.parse(first.start) - Date.parse(second.start) ||
      Date.parse(second.end) - Date.parse(first.end),
  );
}

/** Intervals that only touch do not overlap. */
export function listOverlapping(
  appointments: readonly Appointment[],
  interval: Interval,
): Appointment[] {
  const startTime = Date.parse(interval.start);
  const endTime = Date.parse(interval.end);
  return sortAppointments(
    appointments.filter(
      ({ start, end }) => Date.parse(end) > startTime && Date.parse(start) < endTime,
    ),
  );
}

/** `days` are consecutive. An appointment that crosses midnight is listed on each of its days. */
export function groupByDay(
  appointments: readonly Appointment[],
  days: Day[],
  timeZone: string,
): DaySchedule[] {
  const [firstDay] = days;
  if (!firstDay) return [];
  const getMidnight = (dayOffset: number): string =>
    getInstant(shiftDay(firstDay, 'day', dayOffset), 0, timeZone).toISOString();

  let end = getMidnight(0);
  const candidates = listOverlapping(appointments, { start: end, end: getMidnight(days.length) });
  return days.map((day, index) => {
    const start = end;
    end = getMidnight(index + 1);
    return { day, appointments: listOverlapping(candidates, { start, end }) };
  });
}
