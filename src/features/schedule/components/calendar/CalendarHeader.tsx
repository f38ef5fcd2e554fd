import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/Header';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { IconButton } from '@/components/ui/IconButton';
import { useFormatters } from '@/locales/FormatProvider';
import { useTheme } from '@/theme/ThemeProvider';

import type { CalendarView, Day } from '../../calendar';

interface CalendarHeaderProps {
  view: CalendarView;
  day: Day;
  isToday: boolean;
  onShift: (step: 1 | -1) => void;
  onShowToday: () => void;
}

export function CalendarHeader({
  view,
  day,
  isToday,
  onShift,
  onShowToday,
}: CalendarHeaderProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDayTitle } = useFormatters();
  const { isLargeText } = useTheme();

  return (
    <TabHeader
      title={formatDayTitle(day, isLargeText ? 'LLL' : 'LLLL')}
      subtitle={formatDayTitle(day, 'yyyy')}
      actions={
        <>
          {!isToday && (
            <HeaderButton
              variant="outline"
              icon="today-outline"
              label={t('today')}
              onPress={onShowToday}
            />
          )}
          <IconButton
            icon="chevron-back"
            label={t(`previous.${view}`)}
            className="w-10"
            hitSlop={4}
            onPress={() => onShift(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t(`next.${view}`)}
            className="w-10"
            hitSlop={4}
            onPress={() => onShift(1)}
          />
        </>
      }
    />
  );
}
