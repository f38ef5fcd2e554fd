import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { TFunction } from 'i18next';

import { pressButton } from './fixtures';
import { pushMutation } from './outbox';

const TIME_ZONE = 'America/Sao_Paulo';

/** The instant of `time`, such as "14:30", on the day that the demo shop is seeded for. */
export function getTimeToday(time: string) {
  return fromZonedTime(
    `${formatInTimeZone(new Date(), TIME_ZONE, 'yyyy-MM-dd')}T${time}`,
    TIME_ZONE,
  );
}

export function openSchedule(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('tabs.schedule') }).click();
}

/** Presses the empty slot of a two-digit `hour` in the day view. */
export function pressSlot(page: Page, t: TFunction, hour: number) {
  const hourLabel = formatInTimeZone(
    getTimeToday(`${hour}:00`),
    TIME_ZONE,
    t('schedule:patterns.hour'),
  );
  return pressButton(page, new RegExp(`, ${hourLabel}$`));
}

/** Saves a record as another phone with `session` would, and returns its id. */
export async function pushRecord(page: Page, session, type: string, fields: object) {
  const patch = { id: randomUUID(), ...fields };
  await pushMutation(page, session, { type, patch });
  return patch.id;
}
