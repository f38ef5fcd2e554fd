import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { AddRow } from '@/components/ui/AddRow';
import { Card, ListCard } from '@/components/ui/Card';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/locales/FormatProvider';

import type { DaySchedule } from '../../appointments';
import { type Day, getDefaultStart } from '../../calendar';
import { AppointmentRow } from '../AppointmentRow';
import { DayPicker } from './DayPicker';

export interface CalendarViewProps extends Pick<ScrollViewProps, 'onScroll'> {
  schedules: DaySchedule[];
  today: Day;
  selectedDay: Day;
  currentTime: number;
  onSelect: (day: Day) => void;
  onCreate: (start: Date) => void;
}

/** The month, and the list of its selected day. */
export function MonthView({
  currentTime,
  onCreate,
  onScroll,
  ...pickerProps
}: CalendarViewProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDayTitle, timeZone } = useFormatters();
  const { schedules, selectedDay } = pickerProps;
  const appointments = schedules.find(({ day }) => day === selectedDay)?.appointments ?? [];

  return (
    <ScrollView
      className="flex-1"
      contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      onScroll={onScroll}
    >
      <View className="gap-2 px-4">
        <Card className="px-1 pb-1 pt-3">
          <DayPicker {...pickerProps} />
        </Card>
        <Section title={formatDayTitle(selectedDay, t('patterns.day'))}>
          <ListCard>
            {appointments.map((appointment) => (
              <AppointmentRow key={appointment.id} appointment={appointment} />
            ))}
            {appointments.length === 0 && <ListRow icon="sunny-outline" title={t('emptyDay')} />}
            <AddRow
              label={t('addOnDay')}
              onPress={() => onCreate(getDefaultStart(selectedDay, currentTime, timeZone))}
            />
          </ListCard>
        </Section>
      </View>
    </ScrollView>
  );
}
