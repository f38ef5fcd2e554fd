/** Words an answer's query, so that the user can check how the question was understood. */

import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { capitalizeFirstLetter, joinDetails } from '@/domain/text';
import { formatMonth } from '@/features/finance/monthLabels';
import type { Formatters } from '@/locales/formatters';

import type { FinanceAnswerRow, FinanceQuery, Period } from './financeQuery';

const METHODS = ['pix', 'cash', 'card', 'transfer', 'link'] as const;

function formatMonthOfDay(day: string, formatters: Formatters): string {
  return capitalizeFirstLetter(formatMonth(day, formatters));
}

function isWholeMonth(start: Date, end: Date): boolean {
  return isSameMonth(start, end) && isFirstDayOfMonth(start) && isLastDayOfMonth(end);
}

export function describePeriod({ start, end }: Period, formatters: Formatters): string {
  const days = {
    start: start && formatters.formatDay(start),
    end: end && formatters.formatDay(end),
  };
  if (!start) return end ? t('reports:period.until', days) : t('reports:period.allTime');
  if (!end) return t('reports:period.since', days);
  if (start === end) return formatters.formatDay(start, 'PPP');
  if (isWholeMonth(parseISO(start), parseISO(end))) return formatMonthOfDay(start, formatters);
  return t('reports:period.range', days);
}

function describeQueryPeriod({ metric, period }: FinanceQuery, formatters: Formatters): string {
  const description = describePeriod(period, formatters);
  if (metric !== 'debts' && metric !== 'open_quotes') return description;
  if (!period.start && !period.end) return t('reports:period.current');
  return t(`reports:period.${metric}`, { period: description });
}

export function describeQuery({ metric, itemType, grouping, ordering }: FinanceQuery): string {
  const subject = t(itemType ? `reports:itemTypes.${itemType}` : `reports:metrics.${metric}`);
  if (!grouping) return subject;
  const isByQuantity = ordering === 'quantity';
  return `${subject}, ${t(`reports:groupings.${isByQuantity ? 'quantity' : grouping}`)}`;
}

/** The period, the person and the payment methods that the answer is limited to. */
export function listQueryFilters(query: FinanceQuery, formatters: Formatters): string[] {
  const { person, methods } = query;
  return [
    describeQueryPeriod(query, formatters),
    ...(person ? [`${t(`reports:roles.${person.role}`)}: ${person.name}`] : []),
    ...methods.map((method) => t(`finance:methods.${method}`)),
  ];
}

export function formatRowTitle(
  { key, name }: FinanceAnswerRow,
  { grouping }: FinanceQuery,
  formatters: Formatters,
): string {
  if (key === null) return t(grouping === 'customer' ? 'orders:noCustomer' : 'reports:unassigned');
  if (grouping === 'month') return formatMonthOfDay(key, formatters);
  if (grouping === 'week') return t('reports:period.week', { start: formatters.formatDay(key) });
  if (grouping === 'day') return formatters.formatDay(key);
  const method = METHODS.find((candidate) => grouping === 'method' && candidate === key);
  return method ? t(`finance:methods.${method}`) : (name ?? key);
}

export function formatRowDetail(
  { amountCents, orderCount, quantity, since }: FinanceAnswerRow,
  { metric, ordering }: FinanceQuery,
  { formatDate, formatMoney, formatQuantity }: Formatters,
): string {
  const parts = [
    ordering === 'quantity'
      ? formatMoney(amountCents)
      : quantity && t('reports:answer.quantity', { quantity: formatQuantity(quantity) }),
    t('finance:orderCount', { count: orderCount }),
    metric === 'debts' && since && t('reports:answer.since', { date: formatDate(since) }),
  ];
  return joinDetails(parts);
}
