import { expect, pressButton, test } from './support/fixtures';
import { startInDemoShop } from './support/startApp';

test("a contract is created from the customer's page", async ({ page, t }) => {
  await startInDemoShop(page, { plan: 'pro' });
  await pressButton(page, t('customers:title'));
  await pressButton(page, /^Ana Souza/);
  await pressButton(page, t('contracts:new'));
  await page.getByLabel(t('contracts:form.title')).fill('Fleet check');
  await page.getByLabel(t('contracts:form.value')).fill('450');

  await pressButton(page, t('actions.save'));

  await expect(page.getByRole('button', { name: /Fleet check.*450\.00.*Monthly/ })).toBeVisible();
});
