import type { Page } from '@playwright/test';

import { expect, pressButton, test } from './support/fixtures';
import { syncFromAnotherPhone } from './support/outbox';
import { pushRecord } from './support/schedule';
import { startAsGuest, startInDemoShop } from './support/startApp';

async function addUnpricedItem(page: Page, name: string) {
  await pressButton(page, 'New item');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('unpriced items are priced one after another', async ({ page }) => {
  await startAsGuest(page);
  await pressButton(page, 'Catalog');
  await addUnpricedItem(page, 'Alignment');
  await addUnpricedItem(page, 'Balancing');
  const priceInput = page.getByRole('textbox', { name: 'Price' });

  await pressButton(page, 'Set prices');
  await priceInput.fill('1.543,00');
  await pressButton(page, 'Save and next');
  await expect(priceInput).toBeEmpty();
  await priceInput.fill('70');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Alignment.*1,543\.00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Balancing.*70\.00/ })).toBeVisible();
});

test('Undo restores a deleted item with its price', async ({ page }) => {
  await startInDemoShop(page);
  await pressButton(page, 'Catalog');
  const itemRow = page.getByRole('button', { name: /^Oil change.*120\.00/ });

  await itemRow.click();
  await pressButton(page, 'Delete');
  await expect(itemRow).toBeHidden();
  await pressButton(page, 'Undo');

  await expect(itemRow).toBeVisible();
});

test('removing one alias keeps the others', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  const item = { type: 'service', name: 'Alignment', aliases: ['tracking', 'geometry'] };
  await pushRecord(page, owner, 'saveCatalogItem', item);
  await pressButton(page, 'Catalog');
  await pressButton(page, /^Alignment/);

  await pressButton(page, t('catalog:aliases.remove', { label: '“tracking”' }));
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await syncFromAnotherPhone(page, owner)).catalogItems)
    .toMatchObject([{ aliases: ['geometry'] }]);
});
