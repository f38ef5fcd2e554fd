import { pressButton, test } from '../support/fixtures';
import { getVisibleText, pushOrderMutation } from '../support/orders';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test('Home on first use', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await getVisibleText(page, t('home:firstUse.title')).waitFor();
  await capture('home-first-use');
});

test('Home during the first pull', async ({ page, t, capture }) => {
  await startInDemoShop(page, { isEmpty: true });
  // The request is never answered.
  await page.route('**/sync', () => undefined);
  await page.reload();
  await page.getByRole('progressbar', { name: t('states.loading') }).waitFor();
  await capture('home-loading');
});

test('Home with orders', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'pro' });
  await page.getByText('Ana Souza').hover();
  await capture('home');
  await page.mouse.wheel(0, 2000);
  await capture('home-scrolled');

  await page.getByRole('radio', { name: t('home:filter.completed') }).click();
  await capture('home-filter');
  await page.getByRole('radio', { name: t('home:filter.open') }).click();
  await page.getByRole('searchbox').fill('marcos');
  await capture('home-search');
  await page.getByRole('searchbox').fill('fusca');
  await capture('home-no-results');

  await pressButton(page, t('actions.clearFilters'));
  await page.getByText('Ana Souza').click({ delay: 800 });
  await capture('home-bulk-locked');
});

test('Home offline', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'starter' });
  await page.getByText('Ana Souza').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('orders:nextStep.start.shortLabel') }).click();
  await page.getByRole('radio', { name: t('home:filter.in_progress') }).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('home-offline');
});

test('Home with nothing left to do', async ({ page, t, capture }) => {
  const { owner } = await startInDemoShop(page, { role: 'technician', technicianPermissions: [] });
  for (const number of [8, 9, 10, 11, 12]) {
    await pushOrderMutation(page, owner, number, { type: 'transitionOrder', status: 'cancelled' });
  }
  await page.reload();
  await getVisibleText(page, t('home:allDone.title')).waitFor();
  await capture('home-all-done');
});

test('bulk actions', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'business' });
  await pressButton(page, t('home:bulk.select'));
  await page.getByRole('checkbox', { name: 'Ana Souza' }).click();
  await capture('home-bulk-selection');
  await pressButton(page, t('home:bulk.selectAll'));
  await pressButton(page, t('home:bulk.fields.status'));
  await capture('home-bulk-status');
  await pressButton(page, t('home:bulk.apply', { count: 3 }));
  await page.getByRole('button', { name: t('actions.done') }).waitFor();
  await capture('home-bulk-results');
});
