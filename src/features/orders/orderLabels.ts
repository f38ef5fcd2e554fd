import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

import type { Order, OrderItem } from '@/domain/records';
import type { Formatters } from '@/locales/formatters';

const MAX_RELATIVE_AGE_DAYS = 30;

/** "OS 12", or that the server has yet to number the order. */
export function formatOrderNumber({ number }: Pick<Order, 'number'>): string {
  return number === null ? t('orders:numberPending') : t('orders:number', { number });
}

/** The time elapsed since `instant`, or its date once that exceeds a month. */
export function formatAge(
  instant: string,
  currentTime: number,
  formatDate: Formatters['formatDate'],
): string {
  const minuteCount = differenceInMinutes(currentTime, instant);
  const hourCount = Math.floor(minuteCount / minutesInHour);
  const dayCount = Math.floor(minuteCount / minutesInDay);

  if (dayCount > MAX_RELATIVE_AGE_DAYS) return formatDate(instant);
  if (dayCount > 0) return t('orders:age.days', { count: dayCount });
  if (hourCount > 0) return t('orders:age.hours', { hourCount });
  return minuteCount > 0 ? t('orders:age.minutes', { minuteCount }) : t('orders:age.now');
}

/** Names the job by its first service, with the number of other lines: "Oil change +2". */
export function summarizeItems(items: readonly OrderItem[]): string {
  const mainItem = items.find((item) => item.type === 'service') ?? items[0];
  if (!mainItem) return t('orders:items.none');
  return items.length > 1 ? `${mainItem.name} +${items.length - 1}` : mainItem.name;
}
