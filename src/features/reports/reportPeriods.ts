import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';

import type { Period } from './financeQuery';

export const DAY_PATTERN = 'yyyy-MM-dd';
export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear', 'all'] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const MONTH = { getStart: startOfMonth, getEnd: endOfMonth };
const YEAR = { getStart: startOfYear, getEnd: endOfYear };
const CALENDAR_PRESETS = {
  thisMonth: { ...MONTH, monthsAgo: 0 },
  lastMonth: { ...MONTH, monthsAgo: 1 },
  thisYear: { ...YEAR, monthsAgo: 0 },
  lastYear: { ...YEAR, monthsAgo: 12 },
};

/** `today` is the `YYYY-MM-DD` day in the workspace's time zone. */
export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  if (preset === 'all') return { start: null, end: null };
  const { getStart, getEnd, monthsAgo } = CALENDAR_PRESETS[preset];
  const day = subMonths(parseISO(today), monthsAgo);
  return { start: format(getStart(day), DAY_PATTERN), end: format(getEnd(day), DAY_PATTERN) };
}
