import { expect, pressButton, test } from '../support/fixtures';
import { failPurchases, overrideResponse, startWithOrders } from '../support/plans';
import { openSettingsRow } from '../support/settings';
import { startAsGuest, startInDemoShop } from '../support/startApp';

const SUBSCRIPTION = {
  store: 'google_play',
  status: 'active',
  plan: 'pro',
  renewalPlan: 'pro',
  expiresAt: '2027-03-15T15:00:00Z',
};

async function reopenPlans(page, t) {
  await pressButton(page, t('actions.back'));
  await pressButton(page, t('settings:rows.Plans'));
}

test('from the limit to a paid plan', async ({ page, t, capture }) => {
  await startWithOrders(page, 10);
  await pressButton(page, t('orders:newOrder.label'));
  await capture('plans-limit-warning');
  await pressButton(page, t('plans:upgrade'));
  await page.getByRole('radio', { name: /^Pro/ }).click();
  await capture('plans');
  await page.getByRole('radio', { name: t('plans:periods.year.name'), exact: true }).click();
  await capture('plans-yearly');
  await pressButton(page, t('plans:change.subscribe.action', { plan: 'Pro' }));
  await expect(page.getByText(t('plans:outcome.active.title', { plan: 'Pro' }))).toBeVisible();
  await capture('plans-result-active');

  await pressButton(page, t('actions.done'));
  await openSettingsRow(page, t, 'Plans');
  await capture('plans-subscribed');
  await page.getByText(t('plans:legal.privacy')).scrollIntoViewIfNeeded();
  await capture('plans-terms');
});

test('the usage banner', async ({ page, capture }) => {
  await startWithOrders(page, 8);
  await expect(page.getByText('8/10')).toBeVisible();
  await capture('plans-usage-banner');
});

test('purchases that do not start a plan at once', async ({ page, t, capture }) => {
  const purchaseLabel = t('plans:change.upgrade.action', { plan: 'Pro' });
  await startInDemoShop(page, { plan: 'starter', isEmpty: true });
  await openSettingsRow(page, t, 'Plans');
  await failPurchases(page);
  await pressButton(page, purchaseLabel);
  await expect(page.getByText(t('plans:errors.purchase_failed'))).toBeVisible();
  await capture('plans-failed');

  for (const outcome of ['pending', 'scheduled', 'unconfirmed']) {
    await overrideResponse(page, '/dev/billing/purchases', { outcome });
    await reopenPlans(page, t);
    await pressButton(page, purchaseLabel);
    await expect(page.getByText(t(`plans:outcome.${outcome}.title`))).toBeVisible();
    await capture(`plans-result-${outcome}`);
  }
});

for (const [name, plan, fields] of [
  ['grace', 'pro', { status: 'grace' }],
  ['ending', 'pro', { renewalPlan: null }],
  ['other-store', 'pro', { store: 'app_store', renewalPlan: 'starter' }],
  ['suspended', 'free', { status: 'suspended' }],
  ['pending', 'free', { status: 'pending' }],
] as const) {
  test(`subscription state: ${name}`, async ({ page, t, capture }) => {
    await startInDemoShop(page, { plan, isEmpty: true });
    await overrideResponse(page, '/billing/plan', { subscription: { ...SUBSCRIPTION, ...fields } });
    await openSettingsRow(page, t, 'Plans');
    await expect(page.getByText(t('plans:manage'))).toBeVisible();
    await capture(`plans-${name}`);
  });
}

test("a guest's plans", async ({ page, context, t, capture }) => {
  await startAsGuest(page);
  await openSettingsRow(page, t, 'Plans');
  await capture('plans-guest');

  const error = { code: 'store_unavailable', message: 'No store account.' };
  await overrideResponse(page, '/dev/billing/prices', error, 503);
  await reopenPlans(page, t);
  await capture('plans-store-unavailable');

  await page.route('**/dev/billing/prices', () => undefined);
  await reopenPlans(page, t);
  await capture('plans-loading');

  await context.setOffline(true);
  await capture('plans-offline');
});

test("a technician's plans", async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'starter', isEmpty: true, role: 'technician' });
  await openSettingsRow(page, t, 'Stages');
  await capture('plans-locked');
  await pressButton(page, t('plans:seePlans'));
  await capture('plans-technician');
});
