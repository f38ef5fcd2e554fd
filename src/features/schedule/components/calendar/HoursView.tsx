import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { DayPicker } from './DayPicker';
import type { CalendarViewProps } from './MonthView';
import { TimeGrid } from './TimeGrid';
import { CALENDAR_TEXT_SCALE, HOUR_AXIS_WIDTH } from './metrics';

/** The day view and the week view: a week of days above their hours. */
export function HoursView({
  view,
  schedules,
  today,
  selectedDay,
  onSelect,
  ...gridProps
}: CalendarViewProps & { view: 'day' | 'week' }): ReactNode {
  const { t } = useTranslation('schedule');
  const isWeek = view === 'week';
  const visibleSchedules = isWeek ? schedules : schedules.filter(({ day }) => day === selectedDay);
  const isEmpty = visibleSchedules.every(({ appointments }) => appointments.length === 0);

  return (
    <View className="flex-1 overflow-hidden rounded-t-3xl bg-surface">
      <View
        className="border-b border-border pt-2.5"
        style={isWeek ? { paddingLeft: HOUR_AXIS_WIDTH } : { paddingHorizontal: 8 }}
      >
        <DayPicker
          schedules={schedules}
          today={today}
          selectedDay={isWeek ? undefined : selectedDay}
          onSelect={onSelect}
        />
      </View>
      <View className="flex-1">
        <TimeGrid schedules={visibleSchedules} {...gridProps} />
        {isEmpty && (
          <View
            className="pointer-events-none absolute right-0 top-10 items-center px-3"
            style={{ left: HOUR_AXIS_WIDTH }}
          >
            <View className="rounded-2xl bg-background px-4 py-2">
              <Text
                variant="secondary"
                color="text-muted"
                maxScale={CALENDAR_TEXT_SCALE}
                className="text-center"
              >
                {t('emptyHint')}
              </Text>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}
