import { t } from 'i18next';

import type { Order } from '@/domain/records';

/** "OS 12", or that the server has yet to number the order. */
export function formatOrderNumber({ number }: Pick<Order, 'number'>): string {
  return number === null ? t('orders:numberPending') : t('orders:number', { number });
}
