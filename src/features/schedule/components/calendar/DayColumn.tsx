import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/locales/FormatProvider';

import { AppointmentBlock } from './AppointmentBlock';
import { HOUR_HEIGHT, convertMinutesToPoints } from './metrics';
import type { DaySchedule } from '../../appointments';
import { getInstant } from '../../calendar';
import { layOutDay } from '../../dayLayout';

interface DayColumnProps {
  schedule: DaySchedule;
  hourLabels: string[];
  /** Set for today's column. */
  currentMinute: number | null;
  onCreate: (start: Date) => void;
}

export function DayColumn({
  schedule,
  hourLabels,
  currentMinute,
  onCreate,
}: DayColumnProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { timeZone, formatDayTitle } = useFormatters();
  const blocks = useMemo(() => layOutDay(schedule, timeZone), [schedule, timeZone]);
  const slotLabel = t('slot', { day: formatDayTitle(schedule.day, t('patterns.day')) });

  return (
    <View className="mr-2 flex-1">
      {hourLabels.map((hourLabel, hour) => (
        <Touchable
          key={hour}
          aria-label={`${slotLabel}, ${hourLabel}`}
          className="border-t border-border active:bg-primary-fill"
          style={{ height: HOUR_HEIGHT }}
          onPress={() => onCreate(getInstant(schedule.day, hour, timeZone))}
        />
      ))}
      {currentMinute !== null && (
        <View
          className="pointer-events-none absolute -left-1.5 right-0 -mt-1 flex-row items-center"
          style={{ top: convertMinutesToPoints(currentMinute) }}
        >
          <View className="h-2 w-2 rounded-full bg-primary" />
          <View className="h-0.5 flex-1 bg-primary" />
        </View>
      )}
      {blocks.map((block) => (
        <AppointmentBlock key={block.appointment.id} block={block} />
      ))}
    </View>
  );
}
