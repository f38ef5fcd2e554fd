import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/locales/FormatProvider';
import { PinnedTextScale } from '@/theme/ThemeProvider';

import { DayCell, WeekdayLabel } from './DayPicker';
import type { CalendarViewProps } from './MonthView';
import { CALENDAR_TEXT_SCALE } from './metrics';
import type { DaySchedule } from '../../appointments';
import { getDefaultStart } from '../../calendar';
import { useDragScrollProps } from '../../hooks/useDragScrollProps';
import { AppointmentRow } from '../AppointmentRow';

interface DayRowProps {
  schedule: DaySchedule;
  isToday: boolean;
  onSelect: () => void;
  onCreate: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

function DayRow({ schedule, isToday, onSelect, onCreate, onLayout }: DayRowProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDayTitle } = useFormatters();
  const { day, appointments } = schedule;
  const isEmpty = appointments.length === 0;

  return (
    <View className="flex-row border-b border-border" onLayout={onLayout}>
      <View className="w-16 gap-0.5 pt-2">
        <WeekdayLabel day={day} />
        <View className="flex-row">
          <DayCell schedule={schedule} state={isToday ? 'today' : 'inMonth'} onPress={onSelect} />
        </View>
      </View>
      {!isEmpty && (
        <View className="flex-1 justify-center py-1">
          <PinnedTextScale>
            {appointments.map((appointment) => (
              <AppointmentRow key={appointment.id} appointment={appointment} isCompact />
            ))}
          </PinnedTextScale>
        </View>
      )}
      <Touchable
        aria-label={t('slot', { day: formatDayTitle(day, t('patterns.day')) })}
        className="h-[74px] flex-row items-center justify-between pl-1 pr-5"
        style={{ flexGrow: isEmpty ? 1 : 0 }}
        onPress={onCreate}
      >
        {isEmpty && (
          <Text variant="secondary" color="text-muted" maxScale={CALENDAR_TEXT_SCALE}>
            {t('emptyDay')}
          </Text>
        )}
        <Icon name="add-circle-outline" size={24} color="primary-text" />
      </Touchable>
    </View>
  );
}

/** A row for each day. Seven columns on a phone would be too narrow to read or to press. */
export function WeekView({
  schedules,
  today,
  currentTime,
  onSelect,
  onCreate,
  onScroll,
}: CalendarViewProps): ReactNode {
  const { timeZone } = useFormatters();
  const scrollProps = useDragScrollProps(onScroll);
  const scrollRef = useRef<ScrollView>(null);

  function scrollToRow({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <View className="flex-1 overflow-hidden rounded-t-3xl bg-surface">
      <ScrollView
        key={schedules[0]?.day}
        ref={scrollRef}
        contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        {...scrollProps}
      >
        {schedules.map((schedule) => (
          <DayRow
            key={schedule.day}
            schedule={schedule}
            isToday={schedule.day === today}
            onSelect={() => onSelect(schedule.day)}
            onCreate={() => onCreate(getDefaultStart(schedule.day, currentTime, timeZone))}
            onLayout={schedule.day === today ? scrollToRow : undefined}
          />
        ))}
      </ScrollView>
    </View>
  );
}
