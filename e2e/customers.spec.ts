import { expect, getFakeCalls, pressButton, test } from './support/fixtures';
import { getVisibleText } from './support/orders';
import { startAsGuest, startInDemoShop } from './support/startApp';

test('a phone typed without its ninth digit is completed and opens WhatsApp', async ({ page }) => {
  await startAsGuest(page);
  await pressButton(page, 'Customers');
  await pressButton(page, 'New customer');
  await page.getByRole('textbox', { name: 'Name' }).fill('Beatriz Nogueira');
  await page.getByLabel('Phone').fill('11 9123-4567');

  await pressButton(page, /^Missing a 9/);
  await pressButton(page, 'Save');
  await pressButton(page, 'WhatsApp');

  expect(await getFakeCalls(page, 'openUrl')).toEqual([['https://wa.me/5511991234567']]);
});

test("adding another customer's plate moves the vehicle", async ({ page }) => {
  await startInDemoShop(page);
  await pressButton(page, 'Customers');
  await pressButton(page, /^Fernanda Lima/);

  await pressButton(page, 'Add vehicle');
  await page.getByRole('textbox', { name: 'Plate' }).fill('bra2e19');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alertdialog')).toContainText('Ana Souza');
  await pressButton(page, 'Move to this customer');

  await expect(page.getByRole('button', { name: /^Honda Civic 2018/ })).toBeVisible();
});

test('a deleted customer leaves the list and keeps the order', async ({ page }) => {
  await startInDemoShop(page);
  await pressButton(page, 'Customers');
  await pressButton(page, 'Ana Souza Honda Civic 2018');

  await pressButton(page, 'Delete customer');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('radio', { name: 'All · 7' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Ana Souza')).toBeVisible();
});
