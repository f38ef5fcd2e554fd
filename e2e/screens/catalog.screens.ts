import { pressButton, test } from '../support/fixtures';
import { overrideFirstPull } from '../support/orders';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test('an empty catalog', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await pressButton(page, t('catalog:title'));
  await capture('catalog-empty');
  await pressButton(page, t('catalog:empty.action'));
  await capture('catalog-new-item');
});

test('a catalog in use', async ({ page, t, capture }) => {
  await overrideFirstPull(page, ({ catalogItems }) => {
    const findByPrice = (cents: number) => catalogItems.find((item) => item.priceCents === cents);
    findByPrice(9000).aliases = ['geometria', 'alinhar'];
    findByPrice(9000).assetAliases = [{ phrase: 'cambagem', assetLabel: 'Honda Civic' }];
    findByPrice(7000).priceCents = 0;
    findByPrice(4590).priceCents = 0;
  });
  await startInDemoShop(page);
  await pressButton(page, t('catalog:title'));
  await page.getByRole('searchbox').waitFor();
  await capture('catalog');
  await pressButton(page, t('catalog:pricing.action'));
  await capture('catalog-pricing');
  await pressButton(page, t('actions.close'));

  await page.getByRole('button', { name: t('catalog:aliases.count', { count: 3 }) }).click();
  await capture('catalog-item');
  await pressButton(page, t('actions.delete'));
  await capture('catalog-deleted');
  await pressButton(page, t('actions.undo'));
  await page.getByRole('searchbox').fill('radiador');
  await capture('catalog-no-results');
});

test('a catalog item without the permissions', async ({ page, t, capture }) => {
  await startInDemoShop(page, { role: 'technician', technicianPermissions: [] });
  await pressButton(page, t('catalog:title'));
  await pressButton(page, /140[.,]00/);
  await capture('catalog-item-restricted');
});
