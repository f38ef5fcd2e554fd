import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { buildPayment } from '@/store/testing/buildMutation';

import { pressButton, test } from '../support/fixtures';
import { restartWithOutbox, syncFromAnotherPhone } from '../support/outbox';
import { openSettingsRow } from '../support/settings';
import { startAsGuest, startInDemoShop } from '../support/startApp';

/** Returns a function that queues three changes, of which the server rejects the first two. */
async function prepareChanges(page: Page) {
  const { owner } = await startInDemoShop(page);
  const { orders, catalogItems } = await syncFromAnotherPhone(page, owner);
  const order = orders.find(({ status }) => status === 'approved');
  const paidOrder = orders.find(({ paidCents, totalCents }) => paidCents === totalCents);
  const items = catalogItems
    .slice(0, 2)
    .map(({ name, priceCents }) => ({ id: randomUUID(), name, unitPriceCents: priceCents }));
  return () =>
    restartWithOutbox(page, owner, [
      buildPayment(paidOrder.id, 25000),
      { type: 'saveOrder', order: { id: order.id }, baseStatus: 'quote', items },
      { type: 'transitionOrder', orderId: order.id, status: 'in_progress' },
    ]);
}

test('everything synced', async ({ page, t, capture }) => {
  await startInDemoShop(page);
  await openSettingsRow(page, t, 'SyncStatus');
  await page.getByText(t('sync:condition.synced.title')).waitFor();
  await capture('sync-synced');
});

test('unsent, then rejected changes', async ({ page, context, t, capture }) => {
  const queueChanges = await prepareChanges(page);
  await page.route('**/sync', (route) => route.abort());
  await queueChanges();
  await page.getByText(t('sync:condition.failed.title')).waitFor();
  await context.setOffline(true);
  await capture('sync-banner-offline');
  await page.getByText(t('sync:condition.offline.title')).click();
  await capture('sync-unsent');

  await page.unroute('**/sync');
  await context.setOffline(false);
  await page.getByText(t('sync:rejected.apply')).waitFor();
  await capture('sync-rejected');
  await page
    .getByRole('button', { name: t('actions.discard') })
    .first()
    .click();
  await capture('sync-discard');
  await pressButton(page, t('actions.cancel'));
  await pressButton(page, t('actions.back'));
  await capture('sync-banner-rejected');
});

test('an expired session', async ({ page, t, capture }) => {
  const queueChanges = await prepareChanges(page);
  await page.evaluate(() => {
    const session = JSON.parse(localStorage['secure:session']);
    localStorage['secure:session'] = JSON.stringify({
      ...session,
      accessToken: 'expired',
      refreshToken: 'expired',
    });
  });
  await queueChanges();
  await pressButton(page, t('sync:condition.session_expired.title'));
  await capture('sync-session-expired');
});

test('an unreadable record', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await page.evaluate(() => localStorage.setItem('guest/records/orders/damaged', '{"orders":'));
  await page.reload();
  await pressButton(page, t('sync:unreadable.title', { count: 1 }));
  await capture('sync-unreadable');
});
