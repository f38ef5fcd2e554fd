import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { DayPicker } from './DayPicker';
import type { CalendarViewProps } from './MonthView';
import { TimeGrid } from './TimeGrid';
import { CALENDAR_TEXT_SCALE, HOUR_AXIS_WIDTH } from './metrics';

/** A week of days above the hours of the selected one. */
export function DayView({
  schedules,
  today,
  selectedDay,
  onSelect,
  ...gridProps
}: CalendarViewProps): ReactNode {
  const { t } = useTranslation('schedule');
  const schedule = schedules.find(({ day }) => day === selectedDay);
  if (!schedule) return null;

  return (
    <View className="flex-1 overflow-hidden rounded-t-3xl bg-surface">
      <View className="border-b border-border px-2 pt-2.5">
        <DayPicker
          schedules={schedules}
          today={today}
          selectedDay={selectedDay}
          onSelect={onSelect}
        />
      </View>
      <View className="flex-1">
        <TimeGrid schedule={schedule} {...gridProps} />
        {schedule.appointments.length === 0 && (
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
