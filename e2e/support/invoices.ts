import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL } from './environment';
import { expect, pressButton } from './fixtures';
import { getVisibleText } from './orders';

export const CERTIFICATE_PASSWORD = '1234';

/** Presses the button or row whose name contains `text`. */
export function pressRow(page: Page, text: string) {
  return page.getByRole('button', { name: text }).last().click();
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

/** Picks a certificate that the development server makes for a new CNPJ. */
export async function pickCertificate(page: Page, t: TFunction) {
  const buffer = await (await page.request.get(`${API_URL}/dev/certificate`)).body();
  const fileChooser = page.waitForEvent('filechooser');
  await pressRow(page, t('invoices:setup.certificate.choose'));
  await (
    await fileChooser
  ).setFiles({ name: 'oficina-a1.pfx', mimeType: 'application/x-pkcs12', buffer });
}

export async function submitPassword(page: Page, t: TFunction, password: string) {
  await page.getByLabel(t('invoices:setup.certificate.password')).fill(password);
  await pressButton(page, t('actions.continue'));
}

export async function searchMunicipality(page: Page, t: TFunction, query: string) {
  await pressRow(page, t('invoices:municipality.placeholder'));
  await page.getByRole('searchbox', { name: t('invoices:municipality.search') }).fill(query);
}

export async function continueToStep(page: Page, t: TFunction, step: string) {
  await pressButton(page, t('actions.continue'));
  await expect(getVisibleText(page, t(`invoices:setup.${step}.title`))).toBeVisible();
}

export async function saveSetup(page: Page, t: TFunction) {
  await pressButton(page, t('actions.save'));
  await expect(getVisibleText(page, t('invoices:setup.status.valid.title'))).toBeVisible();
}

export function getConfirmButton(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('invoices:issue.confirm', { amount: 'R$' }) });
}
