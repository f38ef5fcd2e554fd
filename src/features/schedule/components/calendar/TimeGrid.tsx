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
import { useDragScrollProps } from '../../hooks/useDragScrollProps';

const SCROLL_MARGIN_MINUTES = 15;
const VISIBLE_PAST_MINUTES = 90;

interface TimeGridProps extends Pick<ScrollViewProps, 'onScroll'> {
  schedule: DaySchedule;
  currentTime: number;
  onCreate: (start: Date) => void;
}

/** Today's grid opens near the current time, and any other at its first appointment. */
function getInitialMinute(
  { day, appointments }: DaySchedule,
  currentTime: number,
  timeZone: string,
): number {
  if (day === getDay(currentTime, timeZone)) {
    return getMinuteOfDay(currentTime, timeZone) - VISIBLE_PAST_MINUTES;
  }
  const startMinutes = appointments.map(({ start }) => getMinuteOfDay(start, timeZone));
  return startMinutes.length > 0 ? Math.min(...startMinutes) : WORKDAY_START_HOUR * minutesInHour;
}

/** The hours of one day. */
export function TimeGrid({ schedule, currentTime, onCreate, onScroll }: TimeGridProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { timeZone } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const scrollProps = useDragScrollProps(onScroll);
  const today = getDay(currentTime, timeZone);
  const hourLabels = useMemo(
    () =>
      HOURS.map((hour) => formatInTimeZone(Date.UTC(1970, 0, 1, hour), 'UTC', t('patterns.hour'))),
    [t],
  );

  const scrollToInitialMinute = useEffectEvent(() => {
    const minute = getInitialMinute(schedule, currentTime, timeZone) - SCROLL_MARGIN_MINUTES;
    scrollRef.current?.scrollTo({
      y: convertMinutesToPoints(Math.max(minute, 0)),
      animated: false,
    });
  });
  useEffect(() => {
    if (isLaidOut) scrollToInitialMinute();
  }, [isLaidOut, schedule.day]);

  return (
    <ScrollView
      ref={scrollRef}
      className="flex-1"
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      onContentSizeChange={() => setIsLaidOut(true)}
      {...scrollProps}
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
        <DayColumn
          schedule={schedule}
          hourLabels={hourLabels}
          currentMinute={schedule.day === today ? getMinuteOfDay(currentTime, timeZone) : null}
          onCreate={onCreate}
        />
      </View>
    </ScrollView>
  );
}
