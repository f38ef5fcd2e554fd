import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL } from './environment';
import { pushMutation, syncFromAnotherPhone } from './outbox';

/** Text on the top screen. The screens below it in the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function scrollToText(page: Page, text: string | RegExp) {
  return getVisibleText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

/** Opens the open order of `customerName`, which must be among Home's rendered rows. */
export async function openOrder(page: Page, t: TFunction, customerName: string) {
  await page.getByRole('button', { name: customerName }).first().click();
  await expect(page.getByRole('button', { name: t('orders:menu') })).toBeVisible();
}

/** Opens an order by search, so it may be closed or far down the list. */
export async function openOrderByNumber(page: Page, t: TFunction, number: number) {
  await page.getByRole('searchbox').fill(`#${number}`);
  await page.getByText(`${t('orders:number', { number })} ·`).click();
  await expect(page.getByRole('button', { name: t('orders:menu') })).toBeVisible();
}

/** Pushes a mutation of the order numbered `orderNumber`, as another phone with `session` would. */
export async function pushOrderMutation(
  page: Page,
  session,
  orderNumber: number,
  mutation: object,
) {
  const { orders } = await syncFromAnotherPhone(page, session);
  const orderId = orders.find(({ number }) => number === orderNumber).id;
  await pushMutation(page, session, { ...mutation, orderId });
}

/** For screenshots of states that the demo shop lacks: `override` edits the pulled records. */
export async function overrideFirstPull(page: Page, override: (changes) => void) {
  await page.route(
    `${API_URL}/sync`,
    async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      override(json.changes);
      await route.fulfill({ response, json });
    },
    { times: 1 },
  );
}
