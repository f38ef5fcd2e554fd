import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/locales/FormatProvider';
import { useStore } from '@/store/hooks';
import { useTheme } from '@/theme/ThemeProvider';
import { TONES } from '@/theme/tokens';

import { CALENDAR_TEXT_SCALE } from './metrics';
import { summarizeAppointment } from '../../appointmentSummary';
import type { DaySchedule } from '../../appointments';
import type { Day } from '../../calendar';

const MAX_DOT_COUNT = 3;
// date-fns's own short form of "sábado" has no accent.
const WEEKDAY_LENGTH = 3;
const MONTH_PREFIX_LENGTH = 'yyyy-MM'.length;
const DAY_STYLES = {
  selected: { className: 'bg-inverse', color: 'on-inverse', weight: 'bold' },
  today: { className: 'bg-progress-fill', color: 'progress', weight: 'bold' },
  inMonth: { className: 'bg-surface', color: 'text', weight: 'semibold' },
  outsideMonth: { className: 'bg-surface', color: 'text-muted', weight: 'regular' },
} as const;

interface DayCellProps {
  schedule: DaySchedule;
  state: keyof typeof DAY_STYLES;
  onPress: () => void;
}

export function DayCell({
  schedule: { day, appointments },
  state,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDayTitle } = useFormatters();
  const { colors } = useTheme();
  const store = useStore();
  const { className, ...textProps } = DAY_STYLES[state];
  const count = appointments.length;
  const countLabel = count > 0 ? t('appointmentCount', { count }) : t('emptyDay');

  return (
    <Touchable
      role="radio"
      aria-checked={state === 'selected'}
      aria-label={`${formatDayTitle(day, t('patterns.day'))}: ${countLabel}`}
      className="h-12 flex-1 items-center gap-[3px] pt-0.5"
      onPress={onPress}
    >
      <View
        className={twMerge('h-[34px] w-[34px] items-center justify-center rounded-full', className)}
      >
        <Text {...textProps} maxScale={CALENDAR_TEXT_SCALE}>
          {formatDayTitle(day, 'd')}
        </Text>
      </View>
      <View className="flex-row gap-[3px]">
        {appointments.slice(0, MAX_DOT_COUNT).map((appointment) => (
          <View
            key={appointment.id}
            className="h-[5px] w-[5px] rounded-full"
            style={{
              backgroundColor: colors[TONES[summarizeAppointment(store, appointment).tone].text],
            }}
          />
        ))}
      </View>
    </Touchable>
  );
}

export function WeekdayLabel({ day }: { day: Day }): ReactNode {
  const { formatDayTitle } = useFormatters();

  return (
    <Text
      aria-hidden
      variant="caption"
      color="text-muted"
      maxScale={CALENDAR_TEXT_SCALE}
      className="text-center"
    >
      {formatDayTitle(day, 'EEEE').slice(0, WEEKDAY_LENGTH)}
    </Text>
  );
}

interface DayPickerProps {
  /** Whole weeks. */
  schedules: DaySchedule[];
  today: Day;
  selectedDay?: Day;
  onSelect: (day: Day) => void;
}

/** A week or a month of days, with a dot for each appointment. */
export function DayPicker({ schedules, today, selectedDay, onSelect }: DayPickerProps): ReactNode {
  const { t } = useTranslation('schedule');
  const weeks = Array.from({ length: schedules.length / daysInWeek }, (_, index) =>
    schedules.slice(index * daysInWeek, (index + 1) * daysInWeek),
  );

  function getDayState(day: Day): DayCellProps['state'] {
    if (day === selectedDay) return 'selected';
    if (day === today) return 'today';
    return day.startsWith(selectedDay?.slice(0, MONTH_PREFIX_LENGTH) ?? '')
      ? 'inMonth'
      : 'outsideMonth';
  }

  return (
    <View role="radiogroup" aria-label={t('form.date')}>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map(({ day }) => (
          <View key={day} className="flex-1">
            <WeekdayLabel day={day} />
          </View>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((schedule, dayIndex) => (
            <DayCell
              key={dayIndex}
              schedule={schedule}
              state={getDayState(schedule.day)}
              onPress={() => onSelect(schedule.day)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
