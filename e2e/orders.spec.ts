import { expect, pressButton, test } from './support/fixtures';
import { createQuote } from './support/links';
import { getVisibleText, openOrder, openOrderByNumber } from './support/orders';
import { startInDemoShop } from './support/startApp';

test("Home's buttons take an order from approval to collection", async ({ page }) => {
  await startInDemoShop(page);
  await page.getByRole('searchbox').fill('fzk-8213');

  await pressButton(page, 'Approve: Order 10');
  await pressButton(page, 'Yes, approved');
  await pressButton(page, 'Start: Order 10');
  await pressButton(page, 'Finish: Order 10');

  await expect(page.getByRole('button', { name: 'Collect: Order 10' })).toBeVisible();
});

test('a new quote shows only the sections that have content', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await createQuote(page, owner);

  await openOrder(page, t, 'Ana Souza');

  await expect(page.getByRole('heading')).toHaveText([
    'Order 1',
    t('orders:items.title'),
    t('attachments:title'),
    t('orders:moreActions'),
    t('orders:history.title'),
  ]);
});

test('a double tap takes one step', async ({ page, t }) => {
  await page.clock.install();
  await startInDemoShop(page);
  await openOrderByNumber(page, t, 9);
  await page.clock.pauseAt(Date.now() + 60_000);
  const finishButton = page.getByRole('button', { name: 'Finish job' });

  await pressButton(page, 'Start job');

  await expect(finishButton).toBeDisabled();
  await page.clock.resume();
  await expect(finishButton).toBeEnabled();
});

test('cancelling a paid order asks first and then shows the refund', async ({ page, t }) => {
  await startInDemoShop(page);
  await openOrderByNumber(page, t, 8);

  await pressButton(page, 'More options');
  await pressButton(page, /^Cancel order/);
  await expect(page.getByRole('alertdialog')).toContainText('600.00');
  await pressButton(page, 'Cancel order');

  await expect(getVisibleText(page, /^Refund .*600\.00/)).toBeVisible();
});

test('a deleted order leaves Home', async ({ page, t }) => {
  await startInDemoShop(page);
  await openOrder(page, t, 'Carlos Menezes');

  await pressButton(page, 'More options');
  await pressButton(page, /^Delete order/);
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'Ana Souza')).toBeVisible();
  await expect(getVisibleText(page, 'Carlos Menezes')).toBeHidden();
});

test('a technician without permissions sees no balance and cannot delete', async ({ page, t }) => {
  await startInDemoShop(page, { role: 'technician', technicianPermissions: [] });
  await openOrderByNumber(page, t, 8);

  await expect(getVisibleText(page, 'Balance')).toBeHidden();
  await pressButton(page, 'More options');
  await expect(getVisibleText(page, 'Duplicate')).toBeVisible();
  await expect(getVisibleText(page, 'Delete order')).toBeHidden();
});

test('an order moved to a new stage shows it on Home', async ({ page, t }) => {
  await startInDemoShop(page, { plan: 'pro' });
  await openOrder(page, t, 'Ana Souza');
  await pressButton(page, /^No stage/);
  await pressButton(page, 'Edit stages');
  await pressButton(page, 'Road test');
  await pressButton(page, 'Back');

  await pressButton(page, /^No stage/);
  await page.getByRole('radio', { name: 'Road test' }).click();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Ana Souza.*Road test/ })).toBeVisible();
});

test('a bulk approval reports the order that it skipped', async ({ page }) => {
  await startInDemoShop(page, { plan: 'business' });
  await pressButton(page, 'Select several orders');
  for (const name of ['Ana Souza', 'Carlos Menezes', 'Roberto Tanaka']) {
    await page.getByRole('checkbox', { name }).check();
  }

  await pressButton(page, 'Status');
  await pressButton(page, 'Apply to 2 orders');

  await expect(page.getByRole('dialog')).toContainText('Changed: 2 of 3');
  await expect(page.getByRole('dialog')).toContainText(/Roberto Tanaka\s*Not possible/);
});
