import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';
import { syncFromAnotherPhone } from './outbox';
import { startInDemoShop } from './startApp';

/** Starts on the Home of a Free shop that has created `orderCount` orders this month. */
export async function startWithOrders(page: Page, orderCount: number) {
  const { owner } = await startInDemoShop(page, { plan: 'free', isEmpty: true });
  const createdAt = new Date().toISOString();
  const mutations = Array.from({ length: orderCount }, () => ({
    type: 'saveOrder',
    order: { id: randomUUID(), createdAt },
    items: [{ id: randomUUID(), name: 'Troca de óleo', unitPriceCents: 12000 }],
  }));
  await syncFromAnotherPhone(page, owner, mutations);
  await page.reload();
  await expect(page.getByRole('searchbox')).toBeVisible();
}

/** Makes the server's `path` answer with `json`, for the states that the fake store lacks. */
export function overrideResponse(page: Page, path: string, json: object, status = 200) {
  return page.route(`${API_URL}${path}`, (route) => route.fulfill({ status, json }));
}

export function failPurchases(page: Page) {
  const error = { code: 'purchase_failed', message: 'Card declined.' };
  return overrideResponse(page, '/dev/billing/purchases', error, 402);
}
