import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import type { Formatters } from '@/locales/formatters';

/** Formats a `YYYY-MM` month, by default as its name and year. */
export function formatMonth(
  month: string,
  { dateLocale }: Formatters,
  pattern: string = t('finance:monthPattern'),
): string {
  return format(parseISO(month), pattern, { locale: dateLocale });
}
