import { minutesInHour } from 'date-fns/constants';
import { formatInTimeZone } from 'date-fns-tz';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/locales/FormatProvider';

import { DayColumn } from './DayColumn';
import { HOUR_AXIS_WIDTH, HOUR_HEIGHT, convertMinutesToPoints } from './metrics';
import type { DaySchedule } from '../../appointments';
import { HOURS, WORKDAY_START_HOUR, getDay, getMinuteOfDay } from '../../calendar';

const SCROLL_MARGIN_MINUTES = 15;
const VISIBLE_PAST_MINUTES = 90;

interface TimeGridProps extends Pick<ScrollViewProps, 'onScroll'> {
  schedules: DaySchedule[];
  currentTime: number;
  onCreate: (start: Date) => void;
}

/** Today's grid opens near the current time, and any other at its first appointment. */
function getInitialMinute(schedules: DaySchedule[], currentTime: number, timeZone: string): number {
  if (schedules.every(({ day }) => day === getDay(currentTime, timeZone))) {
    return getMinuteOfDay(currentTime, timeZone) - VISIBLE_PAST_MINUTES;
  }
  const startMinutes = schedules
    .flatMap(({ appointments }) => appointments)
    .map(({ start }) => getMinuteOfDay(start, timeZone));
  return startMinutes.length > 0 ? Math.min(...startMinutes) : WORKDAY_START_HOUR * minutesInHour;
}

/** The hours of one day or of a week. */
export function TimeGrid({ schedules, currentTime, onCreate, onScroll }: TimeGridProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { timeZone } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isDragged, setIsDragged] = useState(false);
  const today = getDay(currentTime, timeZone);
  const firstDay = schedules[0]?.day;
  const hourLabels = useMemo(
    () =>
      HOURS.map((hour) => formatInTimeZone(Date.UTC(1970, 0, 1, hour), 'UTC', t('patterns.hour'))),
    [t],
  );

  const scrollToInitialMinute = useEffectEvent(() => {
    const minute = getInitialMinute(schedules, currentTime, timeZone) - SCROLL_MARGIN_MINUTES;
    scrollRef.current?.scrollTo({
      y: convertMinutesToPoints(Math.max(minute, 0)),
      animated: false,
    });
  });
  useEffect(() => {
    if (isLaidOut) scrollToInitialMinute();
  }, [isLaidOut, firstDay, schedules.length]);

  return (
    <ScrollView
      ref={scrollRef}
      className="flex-1"
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      onContentSizeChange={() => setIsLaidOut(true)}
      onScrollBeginDrag={() => setIsDragged(true)}
      // The initial scroll must not collapse the floating button.
      onScroll={isDragged ? onScroll : undefined}
    >
      <View className="flex-row pt-3">
        <View aria-hidden className="-mt-2" style={{ width: HOUR_AXIS_WIDTH }}>
          {hourLabels.map((label) => (
            <Text
              key={label}
              variant="caption"
              color="text-muted"
              maxScale={1}
              className="pr-1.5 text-right"
              style={{ height: HOUR_HEIGHT }}
            >
              {label}
            </Text>
          ))}
        </View>
        {schedules.map((schedule, index) => (
          <DayColumn
            key={index}
            schedule={schedule}
            hourLabels={hourLabels}
            isNarrow={schedules.length > 1}
            currentMinute={schedule.day === today ? getMinuteOfDay(currentTime, timeZone) : null}
            onCreate={onCreate}
          />
        ))}
      </View>
    </ScrollView>
  );
}
