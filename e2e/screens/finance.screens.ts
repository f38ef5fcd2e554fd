import { buildPayment } from '@/store/testing/buildMutation';

import { waitForSheetsToClose } from '../support/editor';
import { fillPaymentAmount, openFinancial } from '../support/finance';
import { pressButton, test } from '../support/fixtures';
import {
  getVisibleText,
  openOrderByNumber,
  overrideFirstPull,
  scrollToText,
} from '../support/orders';
import { restartWithOutbox, syncFromAnotherPhone } from '../support/outbox';
import { openSettingsRow } from '../support/settings';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test('Financial before the first order', async ({ page, t, capture }) => {
  await startAsGuest(page);
  await openFinancial(page, t);
  await capture('finance-empty');
  await page.getByRole('tab', { name: t('tabs.home') }).click();
  await openSettingsRow(page, t, 'PixKey');
  await capture('finance-pix-key-locked');
});

test('Financial and its payments', async ({ page, t, capture }) => {
  await startInDemoShop(page);
  await openFinancial(page, t);
  await getVisibleText(page, t('finance:chart.title')).waitFor();
  await capture('finance-overview');
  await scrollToText(page, t('finance:chart.title'));
  await capture('finance-overview-chart');
  await pressButton(page, t('finance:payments.showAll'));
  await pressButton(page, /^Marcos Oliveira/);
  await capture('finance-payment');
  await pressButton(page, t('finance:void.action'));
  await capture('finance-payment-void');
  await pressButton(page, t('finance:void.confirm'));
  await waitForSheetsToClose(page);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('finance-payments');
  await page.getByRole('radio', { name: t('finance:methods.transfer') }).click();
  await capture('finance-payments-empty');
});

test('many debtors, and one payment for several orders', async ({ page, t, capture }) => {
  await overrideFirstPull(page, ({ orders }) => orders.forEach((order) => (order.paidCents = 0)));
  await startInDemoShop(page, { plan: 'free' });
  await openFinancial(page, t);
  await getVisibleText(page, t('finance:receivables.title')).waitFor();
  await capture('finance-overview-free');
  await pressButton(page, t('finance:receivables.showAll', { total: 6 }));
  await capture('finance-receivables');
  await pressButton(page, /^Roberto Tanaka/);
  await capture('finance-customer-balance');
  await pressButton(page, t('finance:record.title'));
  await fillPaymentAmount(page, t, '1000');
  await capture('finance-record-split');
});

test('recording a payment', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'free' });
  await openOrderByNumber(page, t, 8);
  await capture('finance-order');
  await scrollToText(page, t('finance:payments.title'));
  await capture('finance-order-payments');
  await page.getByRole('button', { name: t('finance:request.title') }).click();
  await capture('finance-request-locked');
  await pressButton(page, t('actions.close'));
  await pressButton(page, t('finance:complete.title'));
  await capture('finance-record-completion');
  await pressButton(page, t('actions.close'));
  await pressButton(page, t('finance:record.title'));
  await capture('finance-record');
  await pressButton(page, t('finance:record.today'));
  await fillPaymentAmount(page, t, '900');
  await capture('finance-record-overpayment');
});

test('a Pix request', async ({ page, t, capture }) => {
  await overrideFirstPull(page, ({ workspaces: [workspace] }) =>
    Object.assign(workspace, { pixKey: null, pixKeyType: null }),
  );
  const { owner } = await startInDemoShop(page);
  await openOrderByNumber(page, t, 7);
  await pressButton(page, t('finance:request.title'));
  await capture('finance-request-no-key');
  await pressButton(page, t('finance:request.missingKey.action'));
  await waitForSheetsToClose(page);
  await capture('finance-pix-key');
  await pressButton(page, t('actions.save'));
  await capture('finance-pix-key-invalid');
  await page.getByLabel(t('finance:pixKey.key')).fill('11.222.333/0001-81');
  await pressButton(page, t('actions.save'));
  await pressButton(page, t('finance:request.title'));
  await capture('finance-request');
  await pressButton(page, t('finance:request.submit'));
  await waitForSheetsToClose(page);
  await scrollToText(page, t('finance:payments.title'));
  await capture('finance-request-pending');

  const { orders, paymentRequests } = await syncFromAnotherPhone(page, owner);
  const getOrder = (orderNumber: number) => orders.find(({ number }) => number === orderNumber);
  const form = { payment_request_id: paymentRequests[0].id };
  await page.request.post(`${getOrder(7).linkUrl}/paid`, { form });
  await restartWithOutbox(page, owner, [buildPayment(getOrder(5).id, 25000)]);
  await openFinancial(page, t);
  await page.getByRole('button', { name: t('finance:request.confirm.action') }).waitFor();
  await capture('finance-overview-notices');
});
