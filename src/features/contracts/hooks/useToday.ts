import { useCurrentTime } from '@/components/common/useCurrentTime';
import { type Day, getDay } from '@/features/schedule/calendar';
import { useFormatters } from '@/locales/FormatProvider';

export function useToday(): Day {
  return getDay(useCurrentTime(), useFormatters().timeZone);
}
