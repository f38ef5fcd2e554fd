import { pressButton, test } from '../support/fixtures';
import { openOrderByNumber } from '../support/orders';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test('the first customer', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await pressButton(page, t('customers:title'));
  await capture('customers-empty');
  await pressButton(page, t('customers:empty.action'));
  await page.getByRole('textbox', { name: t('customers:fields.name') }).fill('Beatriz Nogueira');
  await page.getByLabel(t('customers:fields.address')).fill('Rua das Acácias, 120, Campinas');
  await pressButton(page, t('actions.save'));
  await page.getByText(t('customers:history.empty')).waitFor();
  await capture('customer-new');
  await pressButton(page, t('actions.back'));
  await page.getByRole('radio', { name: t('customers:filter.debtors') }).click();
  await capture('customers-no-debtors');
});

test("a shop's customers", async ({ page, t, capture }) => {
  await startInDemoShop(page);
  await pressButton(page, t('customers:title'));
  await page.getByRole('searchbox').waitFor();
  await capture('customers');
  await page.getByRole('searchbox').fill('Beatriz');
  await capture('customers-no-results');

  await pressButton(page, t('customers:empty.action'));
  await page.getByRole('textbox', { name: t('customers:fields.name') }).fill('Ana Souza');
  await page.getByLabel(t('customers:fields.phone')).fill('11 9123-4567');
  await capture('customer-form');
});

test('a customer who owes', async ({ page, t, capture }) => {
  await startInDemoShop(page);
  await openOrderByNumber(page, t, 8);
  await pressButton(page, /Roberto Tanaka/);
  await capture('customer');
  await pressButton(page, /GHE7B41/);
  await capture('customer-asset');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('customers:delete.action'));
  await capture('customer-deletion');
  await pressButton(page, t('actions.delete'));
  await pressButton(page, /Roberto Tanaka/);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('customer-deleted');
});
