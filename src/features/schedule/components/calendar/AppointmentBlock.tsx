import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TintedView } from '@/components/ui/TintedView';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/locales/FormatProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTheme } from '@/theme/ThemeProvider';
import { TEXT_VARIANTS, TONES } from '@/theme/tokens';

import { CALENDAR_TEXT_SCALE, convertMinutesToPoints } from './metrics';
import { formatTimeRange } from '../../appointmentSummary';
import type { Block } from '../../dayLayout';
import { useAppointmentSummary } from '../../hooks/useAppointmentSummary';

const BLOCK_GAP = 2;
const VERTICAL_PADDING = 3;

export function AppointmentBlock({ block }: { block: Block }): ReactNode {
  const { appointment, startMinute, endMinute, columnIndex, columnCount } = block;
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const { colors, textScale } = useTheme();
  const { title, details, memberName, tone, isCancelled } = useAppointmentSummary(appointment);
  const time = formatTimeRange(appointment, useFormatters());
  const allLines = [title, isCancelled ? t('cancelled') : details, time, memberName].filter(
    Boolean,
  );

  const color = TONES[tone].text;
  const height = convertMinutesToPoints(endMinute - startMinute) - BLOCK_GAP;
  const lineHeight = TEXT_VARIANTS.caption.lineHeight * Math.min(textScale, CALENDAR_TEXT_SCALE);
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight);
  const lines = allLines.slice(0, lineCount);

  return (
    <Touchable
      aria-label={allLines.join(', ')}
      className="absolute px-px"
      style={{
        top: convertMinutesToPoints(startMinute) + BLOCK_GAP,
        height,
        left: `${(100 * columnIndex) / columnCount}%`,
        width: `${100 / columnCount}%`,
      }}
      onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
    >
      <TintedView tone={tone} className="flex-1 flex-row overflow-hidden rounded-lg">
        <View className="w-1" style={{ backgroundColor: colors[color] }} />
        <View className="flex-1 px-2" style={{ paddingVertical: VERTICAL_PADDING }}>
          {lines.map((line, index) => (
            <Text
              key={index}
              numberOfLines={1}
              variant={index === 0 ? 'secondary' : 'caption'}
              weight={index === 0 ? 'semibold' : 'regular'}
              color={color}
              maxScale={CALENDAR_TEXT_SCALE}
              style={isCancelled && index === 0 && { textDecorationLine: 'line-through' }}
            >
              {line}
            </Text>
          ))}
        </View>
      </TintedView>
    </Touchable>
  );
}
