import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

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

interface AppointmentBlockProps {
  block: Block;
  /** In a week's column, which has room for the title only. */
  isNarrow: boolean;
}

export function AppointmentBlock({ block, isNarrow }: AppointmentBlockProps): ReactNode {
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
  const maxScale = isNarrow ? 1 : CALENDAR_TEXT_SCALE;
  const height = convertMinutesToPoints(endMinute - startMinute) - BLOCK_GAP;
  const lineHeight = TEXT_VARIANTS.caption.lineHeight * Math.min(textScale, maxScale);
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight);
  const lines = (isNarrow ? title.split(' ') : allLines).slice(0, lineCount);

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
      <TintedView
        tone={tone}
        className={twMerge('flex-1 flex-row overflow-hidden', isNarrow ? 'rounded' : 'rounded-lg')}
      >
        <View className={isNarrow ? 'w-0.5' : 'w-1'} style={{ backgroundColor: colors[color] }} />
        {/* A narrow block clips each word, since an ellipsis would take most of its width. */}
        <View
          className={isNarrow ? 'w-40 pl-0.5' : 'flex-1 px-2'}
          style={{ paddingVertical: VERTICAL_PADDING }}
        >
          {lines.map((line, index) => (
            <Text
              key={index}
              numberOfLines={1}
              variant={index === 0 && !isNarrow ? 'secondary' : 'caption'}
              weight={index === 0 ? 'semibold' : 'regular'}
              color={color}
              maxScale={maxScale}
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
