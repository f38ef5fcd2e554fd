import type { Locale as DateLocale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz';

import { capitalizeFirstLetter } from '@/domain/text';

import type { Locale } from './i18n';

const DATE_LOCALES: Record<Locale, DateLocale> = { en: enUS, 'pt-BR': ptBR };

export interface FormatSettings {
  locale: Locale;
  currency: string;
  timeZone: string;
}

export interface Formatters extends FormatSettings {
  currencySymbol: string;
  dateLocale: DateLocale;
  formatMoney: (cents: number) => string;
  /** An amount with no currency symbol, as the initial text of an input. */
  formatAmount: (cents: number) => string;
  formatQuantity: (quantity: string) => string;
  /** Formats an instant in the workspace's time zone, by a date-fns pattern. */
  formatDate: (instant: Date | string, pattern?: string) => string;
  /** Formats a `YYYY-MM-DD` day or a `YYYY-MM` month, to which no time zone applies. */
  formatDay: (day: string, pattern?: string) => string;
  /** `formatDay` with an initial capital, which Portuguese weekdays and months lack. */
  formatDayTitle: (day: string, pattern: string) => string;
}

export function createFormatters(settings: FormatSettings): Formatters {
  const { locale, currency, timeZone } = settings;
  const dateLocale = DATE_LOCALES[locale];
  const moneyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency });
  const amountFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  const quantityFormat = new Intl.NumberFormat(locale, { useGrouping: false });

  function formatDay(day: string, pattern = 'P'): string {
    return format(parseISO(day), pattern, { locale: dateLocale });
  }

  return {
    ...settings,
    dateLocale,
    // Hermes on iOS has no NumberFormat.formatToParts.
    currencySymbol: moneyFormat.format(0).replace(/[\d.,\s]/g, ''),
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    formatAmount: (cents) => amountFormat.format(cents / 100),
    formatQuantity: (quantity) => quantityFormat.format(Number(quantity)),
    formatDate: (instant, pattern = 'P') =>
      formatInTimeZone(instant, timeZone, pattern, { locale: dateLocale }),
    formatDay,
    formatDayTitle: (day, pattern) => capitalizeFirstLetter(formatDay(day, pattern)),
  };
}
