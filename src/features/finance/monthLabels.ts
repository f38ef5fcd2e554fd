import { t } from 'i18next';

import type { Formatters } from '@/locales/formatters';

/** Formats a `YYYY-MM` month, or the month of a day, as its name and year. */
export function formatMonth(month: string, { formatDay }: Formatters): string {
  return formatDay(month, t('finance:monthPattern'));
}
