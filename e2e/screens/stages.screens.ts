import { pressButton, test } from '../support/fixtures';
import { openOrderByNumber } from '../support/orders';
import { openSettingsRow } from '../support/settings';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test('stages on the Free plan', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await openSettingsRow(page, t, 'Stages');
  await capture('stages-locked');
});

test('no stages yet', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'pro', isEmpty: true });
  await openSettingsRow(page, t, 'Stages');
  await capture('stages-empty');
});

test('stages in use', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'pro' });
  await openOrderByNumber(page, t, 8);
  await page.getByRole('button', { name: t('stages:stage') }).click();
  await capture('stages-move-order');
  await pressButton(page, t('stages:manage'));
  await capture('stages');
  await page.getByRole('button', { name: t('stages:noOrders') }).click();
  await capture('stages-form');
});
