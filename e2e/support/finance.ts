import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, getFakeCalls, pressButton } from './fixtures';

export function openFinancial(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('tabs.financial') }).click();
}

export function fillPaymentAmount(page: Page, t: TFunction, amount: string) {
  return page.getByLabel(t('finance:record.amount')).fill(amount);
}

export async function askQuestion(page: Page, t: TFunction, text: string) {
  await page.getByLabel(t('reports:question.placeholder')).fill(text);
  await pressButton(page, t('reports:question.submit'));
}

/** Waits until the fake named `name` is called, and returns the arguments of that first call. */
export async function waitForFakeCall(page: Page, name: string) {
  await expect.poll(() => getFakeCalls(page, name)).not.toEqual([]);
  return (await getFakeCalls(page, name))[0];
}
