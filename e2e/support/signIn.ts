import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getRow, waitForSheetsToClose } from './editor';
import { API_URL, APP_URL } from './environment';
import { pressButton } from './fixtures';
import { createDemoShop, postAsMember } from './server';
import { startAsGuest } from './startApp';

/** Returns an address that no other test uses. */
export function generateEmail(name = 'bruno') {
  return `${name}.${randomUUID().slice(0, 6)}@example.com`;
}

export async function readMailedCode(page: Page, email: string) {
  const response = await page.request.get(`${API_URL}/dev/mail`, { params: { to: email } });
  return /<title>(\d{6})/.exec(await response.text())[1];
}

/** Starts on the sign-in screen, and ends on its code step. */
export async function requestCode(page: Page, t: TFunction, email: string) {
  await page.getByRole('textbox', { name: t('account:fields.email') }).fill(email);
  await pressButton(page, t('account:signIn.sendCode'));
  await expect(page.getByLabel(t('account:code.label'))).toBeVisible();
}

/** Starts on the sign-in screen, and ends once the code is accepted. */
export async function signInByEmail(page: Page, t: TFunction, email: string) {
  await requestCode(page, t, email);
  const codeInput = page.getByLabel(t('account:code.label'));
  await codeInput.fill(await readMailedCode(page, email));
  await expect(codeInput).toBeHidden();
}

/** Starts on a guest's Home. */
export async function openSignIn(page: Page, t: TFunction) {
  await pressButton(page, t('settings:title'));
  await pressButton(page, t('account:signIn.action'));
}

/** Opens the app on a phone that has never run it. */
export async function openSignInFromOnboarding(page: Page, t: TFunction) {
  await page.goto(APP_URL);
  await pressButton(page, t('onboarding:signIn'));
}

/** Starts on a member's Home. */
export async function openAccount(page: Page, t: TFunction) {
  await pressButton(page, t('settings:title'));
  await pressButton(page, new RegExp(`^${t('account:title')} `));
}

/** Starts as a guest, saves order 1 for a Kombi, and ends on Home. */
export async function saveGuestOrder(page: Page, t: TFunction) {
  await startAsGuest(page);
  await pressButton(page, t('orders:newOrder.label'));
  await addVehicle(page, t, 'Kombi');
  await pressButton(page, t('actions.save'));
  await expect(
    page.getByRole('heading', { name: t('orders:number', { number: 1 }) }),
  ).toBeVisible();
  await pressButton(page, t('actions.back'));
}

export async function addVehicle(page: Page, t: TFunction, label: string) {
  await getRow(page, t('asset.automotive')).click();
  await page.getByRole('searchbox', { name: t('editor:asset.search.automotive') }).fill(label);
  await pressButton(page, new RegExp(`^${t('editor:asset.new.automotive')}`));
  await pressButton(page, t('actions.done'));
  await waitForSheetsToClose(page);
}

/** Creates a demo shop on the server only, and returns its members' sessions by role. */
export function createShop(page: Page, { isEmpty = true } = {}) {
  return createDemoShop(page, { locale: 'pt-BR', isEmpty });
}

export async function inviteMember(page: Page, ownerSession, name: string, email: string) {
  await postAsMember(page, ownerSession, '/team/invitations', { data: { name, email } });
}
