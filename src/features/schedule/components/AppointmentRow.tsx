import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Appointment } from '@/domain/records';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTheme } from '@/theme/ThemeProvider';
import { TONES } from '@/theme/tokens';

import { formatTimeRange } from '../appointmentSummary';
import { getDay } from '../calendar';
import { useAppointmentSummary } from '../hooks/useAppointmentSummary';

interface AppointmentRowProps {
  appointment: Appointment;
  /** On an order's page, where the customer and the job are already shown. */
  isTitledByDate?: boolean;
  /** Without side padding and the chevron, for a narrow column. */
  isCompact?: boolean;
}

export function AppointmentRow({
  appointment,
  isTitledByDate,
  isCompact,
}: AppointmentRowProps): ReactNode {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const { title, details, memberName, tone, isCancelled } = useAppointmentSummary(appointment);
  const color = TONES[tone].text;
  const day = getDay(appointment.start, formatters.timeZone);
  const subtitle = isTitledByDate ? appointment.title : details;

  return (
    <Touchable
      className={twMerge('flex-row items-center', isCompact ? 'gap-2 py-2' : 'gap-3 px-4 py-3')}
      onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
    >
      <View className="w-1 self-stretch rounded-full" style={{ backgroundColor: colors[color] }} />
      <View className="flex-1">
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="secondary" weight="semibold" color={color}>
            {formatTimeRange(appointment, formatters)}
          </Text>
          {memberName ? (
            <Text variant="secondary" color={color}>
              {memberName}
            </Text>
          ) : null}
        </View>
        <Text weight="medium">
          {isTitledByDate ? formatters.formatDayTitle(day, t('patterns.day')) : title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="text-muted">
            {subtitle}
          </Text>
        ) : null}
        {isCancelled && <Badge tone="danger" label={t('cancelled')} className="mt-1 self-start" />}
      </View>
      {!isCompact && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}
