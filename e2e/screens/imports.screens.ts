import { pressButton, test } from '../support/fixtures';
import { CUSTOMERS_CSV, chooseCsvFile } from '../support/imports';
import { openSettingsRow } from '../support/settings';
import { startAsGuest, startInDemoShop } from '../support/startApp';

const CATALOG_CSV =
  'Descrição;Tipo;Preço\nTroca de óleo;Serviço;135,00\nKit de embreagem Luk;Peça;1.289,90';

test('import as a guest', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await pressButton(page, t('customers:title'));
  await capture('import-offer');
  await pressButton(page, t('imports:title'));
  await capture('import-sign-in');
});

test('import of a spreadsheet', async ({ page, t, capture, context }) => {
  await startInDemoShop(page);
  await openSettingsRow(page, t, 'Import');
  await capture('import-guide');
  await context.setOffline(true);
  await chooseCsvFile(page, t('imports:choose'), CUSTOMERS_CSV);
  await capture('import-offline');
  await context.setOffline(false);
  await pressButton(page, t('actions.retry'));
  await page.getByText(t('imports:preview.columns')).waitFor();
  await capture('import-preview-customers');
  await chooseCsvFile(page, /^planilha/, CATALOG_CSV);
  await page.getByText(t('imports:fileRefused')).waitFor();
  await capture('import-refused');
  await page.getByRole('radio', { name: t('imports:kinds.catalog') }).click();
  await page.getByText(t('imports:preview.columns')).waitFor();
  await capture('import-preview-catalog');
  await pressButton(page, t('imports:confirm', { count: 2 }));
  await page.getByText(t('imports:result.title')).waitFor();
  await capture('import-result');
});
