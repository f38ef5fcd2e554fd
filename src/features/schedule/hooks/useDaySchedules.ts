import { useMemo } from 'react';

import { useFormatters } from '@/locales/FormatProvider';
import { useCurrentMember, useFeature, useRecords } from '@/store/hooks';

import { type DaySchedule, groupByDay, isOnSchedule } from '../appointments';
import { type CalendarView, type Day, listCalendarDays } from '../calendar';

/** The weeks around `day`. A technician gets only their own schedule, whatever the filter. */
export function useDaySchedules(
  view: CalendarView,
  day: Day,
  filterMemberId: string | null,
): DaySchedule[] {
  const { timeZone, dateLocale } = useFormatters();
  const appointments = useRecords('appointments');
  const hasMemberSchedules = useFeature('member_schedules');
  const { id, role } = useCurrentMember();
  const memberId = role === 'owner' ? filterMemberId : id;
  const period = view === 'month' ? 'month' : 'week';

  return useMemo(() => {
    const visibleAppointments = memberId
      ? appointments.filter((appointment) =>
          isOnSchedule(appointment, { memberId, hasMemberSchedules }),
        )
      : appointments;
    return groupByDay(visibleAppointments, listCalendarDays(day, period, dateLocale), timeZone);
  }, [appointments, memberId, hasMemberSchedules, day, period, dateLocale, timeZone]);
}
