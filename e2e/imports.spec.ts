import { expect, pressButton, test } from './support/fixtures';
import { CUSTOMERS_CSV, chooseCsvFile } from './support/imports';
import { getVisibleText } from './support/orders';
import { openSettingsRow } from './support/settings';
import { startInDemoShop } from './support/startApp';

test('an Excel CSV fills the empty customer list, once', async ({ page, t }) => {
  await startInDemoShop(page, { isEmpty: true });
  await pressButton(page, t('customers:title'));
  await pressButton(page, t('imports:title'));
  await chooseCsvFile(page, t('imports:choose'), CUSTOMERS_CSV);
  await expect(page.getByText('Row 5 · 5,51199E+12')).toBeVisible();

  await pressButton(page, 'Import 3 rows');
  await pressButton(page, t('imports:result.customers.open'));
  await expect(getVisibleText(page, 'Conceição Araújo')).toBeVisible();

  await pressButton(page, t('actions.back'));
  await openSettingsRow(page, t, 'Import');
  await chooseCsvFile(page, t('imports:choose'), CUSTOMERS_CSV);
  await expect(page.getByText('3unchanged')).toBeVisible();
});
