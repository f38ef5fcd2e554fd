import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL, APP_URL } from './environment';
import { pressButton } from './fixtures';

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

export async function inviteMember(page: Page, ownerSession, name: string, email: string) {
  const response = await page.request.post(`${API_URL}/team/invitations`, {
    headers: { Authorization: `Bearer ${ownerSession.access}` },
    data: { name, email },
  });
  await expect(response).toBeOK();
}
