import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Contract } from '@/domain/records';
import { type Day, convertToDay } from '@/features/schedule/calendar';

export const RECURRENCES = ['weekly', 'monthly', 'quarterly', 'semiannual', 'yearly'] as const;

const MAX_DAYS_IN_MONTH = 31;
const PERIOD_LENGTHS: Record<NonNullable<Contract['recurrence']>, Duration> = {
  weekly: { weeks: 1 },
  monthly: { months: 1 },
  quarterly: { months: 3 },
  semiannual: { months: 6 },
  yearly: { months: 12 },
};

type ContractTerms = Pick<Contract, 'startDate' | 'endDate' | 'recurrence' | 'lastPeriod'>;

export function hasEnded({ endDate }: Pick<Contract, 'endDate'>, today: Day): boolean {
  return endDate !== null && endDate < today;
}

/** Predicts the day on which server/contracts/periods.py makes the next order, if any. */
export function getNextOrderDay(contract: ContractTerms, today: Day): Day | null {
  if (!contract.recurrence) return null;
  const { weeks = 0, months = 0 } = PERIOD_LENGTHS[contract.recurrence];
  const getPeriodStart = (index: number): Date =>
    add(parseISO(contract.startDate), { weeks: weeks * index, months: months * index });

  // A lower bound of the current period's index, which skips the contract's past.
  const elapsedDays = differenceInCalendarDays(parseISO(today), parseISO(contract.startDate));
  const firstIndex = Math.floor(elapsedDays / (weeks * daysInWeek + months * MAX_DAYS_IN_MONTH));

  for (let index = Math.max(firstIndex, 0); ; index++) {
    const start = getPeriodStart(index);
    const nextStart = getPeriodStart(index + 1);
    const day = convertToDay(start);
    if (hasEnded(contract, day)) return null;
    const isCovered =
      contract.lastPeriod !== null &&
      differenceInCalendarDays(start, parseISO(contract.lastPeriod)) <
        differenceInCalendarDays(nextStart, start) / 2;
    if (convertToDay(nextStart) > today && !isCovered) return day < today ? today : day;
  }
}
