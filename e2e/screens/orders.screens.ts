import { pressButton, test } from '../support/fixtures';
import {
  getVisibleText,
  openOrder,
  openOrderByNumber,
  overrideFirstPull,
  pushOrderMutation,
} from '../support/orders';
import { startInDemoShop } from '../support/startApp';

test('a quote', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'starter' });
  await openOrder(page, t, 'Ana Souza');
  await capture('order-quote');
  await pressButton(page, t('orders:nextStep.await_approval.label'));
  await capture('order-approval');
  await pressButton(page, t('orders:approve.notYet'));
  await pressButton(page, t('orders:menu'));
  await capture('order-menu');
});

test('an order in progress, then cancelled', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'pro' });
  await openOrderByNumber(page, t, 8);
  await capture('order-in-progress');
  await page.mouse.wheel(0, 3000);
  await capture('order-history');

  await pressButton(page, t('orders:menu'));
  await page.getByRole('button', { name: t('orders:cancel.hint') }).click();
  await capture('order-cancellation');
  await pressButton(page, t('orders:cancel.action', { count: 1 }));
  await getVisibleText(page, t('orders:refund.cancelled')).hover();
  await page.mouse.wheel(0, -3000);
  await capture('order-cancelled');
});

test('a rejected quote', async ({ page, t, capture }) => {
  await overrideFirstPull(page, ({ orders, customers }) => {
    const order = orders.find(({ number }) => number === 11);
    order.rejectedAt = order.createdAt;
    order.rejectionComment = 'Dá para fazer só o alinhamento agora?';
    const customer = customers.find(({ id }) => id === order.customerId);
    customer.name = 'Carlos Eduardo de Albuquerque Menezes Transportes Ltda.';
  });
  await startInDemoShop(page, { plan: 'starter' });
  await getVisibleText(page, t('home:row.rejectedQuote')).waitFor();
  await capture('home-rejected-quote');
  await openOrder(page, t, 'Carlos Eduardo');
  await capture('order-rejected-quote');
});

test('a paid and rated order', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'starter' });
  await openOrderByNumber(page, t, 5);
  await capture('order-rated');
});

test('an order changed on another phone', async ({ page, t, capture }) => {
  const { owner } = await startInDemoShop(page, { plan: 'starter' });
  await openOrderByNumber(page, t, 9);
  await page.context().setOffline(true);
  await pressButton(page, t('orders:nextStep.start.label'));
  await capture('order-unsent');

  await pushOrderMutation(page, owner, 9, { type: 'transitionOrder', status: 'cancelled' });
  await page.context().setOffline(false);
  await page.getByRole('button', { name: t('orders:sync.resolve') }).hover();
  await capture('order-rejected-change');

  await pushOrderMutation(page, owner, 9, { type: 'deleteOrder' });
  await getVisibleText(page, t('orders:missing.title')).waitFor({ timeout: 40_000 });
  await capture('order-missing');
});
