import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL } from './environment';
import { pressButton } from './fixtures';

/** Opens the board's address in a second tab, at 1080p. The test controls both tabs' clock. */
export async function openTv(page: Page, url = `${API_URL}/tv`) {
  const tv = await page.context().newPage();
  await tv.setViewportSize({ width: 1920, height: 1080 });
  await tv.clock.install();
  await tv.goto(url);
  return tv;
}

export async function enterBoardCode(tv: Page, code: string) {
  await tv.getByRole('textbox').fill(code);
  await tv.getByRole('button').click();
}

/** From the TV board screen, turns the board on and returns its code as shown. */
export async function turnOnBoard(page: Page, t: TFunction) {
  await pressButton(page, t('integrations:board.turnOn'));
  return page.getByText(/^\d{4} \d{4} \d{4}$/).innerText();
}

/** From the new key's form, creates it and returns its secret. */
export async function submitKeyForm(page: Page, t: TFunction, label: string, access: string) {
  await page.getByLabel(t('integrations:form.label')).fill(label);
  await page.getByRole('radio', { name: t(`integrations:access.${access}.name`) }).click();
  await pressButton(page, t('integrations:form.create'));
  return page.getByText(/^dito_/).innerText();
}

/** Returns a function that calls the server with `token` and resolves to the JSON body. */
export function createServerCaller(page: Page, token: string) {
  return async (method: string, path: string, data?: object) => {
    const headers = { Authorization: `Bearer ${token}` };
    return (await page.request.fetch(API_URL + path, { method, headers, data })).json();
  };
}

export async function createApiCaller(page: Page, ownerToken: string) {
  const fields = { label: 'Test', access: 'read_write' };
  const { secret } = await createServerCaller(page, ownerToken)('POST', '/api-keys', fields);
  return createServerCaller(page, secret);
}
