import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { showErrorToast } from '@/components/common/showErrorToast';
import { useCurrentTime } from '@/components/common/useCurrentTime';
import { useCollapseOnScroll } from '@/components/ui/FloatingButton';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { NewOrderButton } from '@/features/orders/components/NewOrderButton';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsHistoryLoaded } from '@/store/hooks';
import type { LocalSlot } from '@/store/storage/LocalValues';
import { useLocalValue } from '@/store/useLocalValue';
import { PinnedTextScale } from '@/theme/ThemeProvider';

import { CALENDAR_VIEWS, type CalendarView, type Day, getDay, shiftDay } from '../calendar';
import { PermissionNotice } from '../components/PermissionNotice';
import { MemberFilter, ViewSelector } from '../components/calendar/CalendarFilters';
import { CalendarHeader } from '../components/calendar/CalendarHeader';
import { DayView } from '../components/calendar/DayView';
import { type CalendarViewProps, MonthView } from '../components/calendar/MonthView';
import { SwipeArea } from '../components/calendar/SwipeArea';
import { WeekView } from '../components/calendar/WeekView';
import { useDaySchedules } from '../hooks/useDaySchedules';
import { useSchedulableMembers } from '../hooks/useSchedulableMembers';

const VIEW_SLOT: LocalSlot<CalendarView> = { name: 'calendarView', schema: z.enum(CALENDAR_VIEWS) };

export function ScheduleScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isHistoryLoaded = useIsHistoryLoaded();
  const { isCollapsed, onScroll } = useCollapseOnScroll();
  const currentTime = useCurrentTime();
  const today = getDay(currentTime, useFormatters().timeZone);
  const members = useSchedulableMembers();

  const [storedView, storeView] = useLocalValue(VIEW_SLOT);
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const [chosenMemberId, setChosenMemberId] = useState<string | null>(null);
  const view = storedView ?? 'day';
  const selectedDay = chosenDay ?? today;
  const memberId = members.find(({ id }) => id === chosenMemberId)?.id ?? null;

  const changeView = (newView: CalendarView): void => void storeView(newView).catch(showErrorToast);
  const shiftPeriod = (step: number): void => setChosenDay(shiftDay(selectedDay, view, step));

  const viewProps: CalendarViewProps = {
    schedules: useDaySchedules(view, selectedDay, memberId),
    today,
    selectedDay,
    currentTime,
    onScroll,
    onSelect(day) {
      setChosenDay(day);
      if (view === 'week') changeView('day');
    },
    onCreate: (start) =>
      navigation.navigate('Appointment', { start: start.toISOString(), memberId }),
  };

  return (
    <Screen>
      <CalendarHeader
        view={view}
        day={selectedDay}
        isToday={selectedDay === today}
        onShift={shiftPeriod}
        onShowToday={() => setChosenDay(null)}
      />
      <View className="gap-1.5 pb-2.5">
        <PinnedTextScale>
          <ViewSelector value={view} onChange={changeView} />
          <MemberFilter members={members} value={memberId} onChange={setChosenMemberId} />
        </PinnedTextScale>
        <PermissionNotice currentTime={currentTime} />
      </View>
      {isHistoryLoaded && storedView !== undefined ? (
        <SwipeArea onSwipe={shiftPeriod}>
          {view === 'day' && <DayView {...viewProps} />}
          {view === 'week' && <WeekView {...viewProps} />}
          {view === 'month' && <MonthView {...viewProps} />}
        </SwipeArea>
      ) : (
        <View className="px-4">
          <SkeletonList />
        </View>
      )}
      <NewOrderButton collapsed={isCollapsed} />
    </Screen>
  );
}
