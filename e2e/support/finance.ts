import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from './fixtures';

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
