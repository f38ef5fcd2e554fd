import type { Page } from '@playwright/test';

import { buildNewOrder, buildPayment } from '@/store/testing/buildMutation';

import { waitForSheetsToClose } from './support/editor';
import { askQuestion, fillPaymentAmount, openFinancial } from './support/finance';
import { expect, pressButton, test } from './support/fixtures';
import { createQuote, SAMPLE_ITEMS, waitForFakeCall } from './support/links';
import { getVisibleText, openOrder, openOrderByNumber } from './support/orders';
import { restartWithOutbox, syncFromAnotherPhone } from './support/outbox';
import { openSettingsRow } from './support/settings';
import { startInDemoShop } from './support/startApp';

/** In the demo shop, Marcos Oliveira owes R$200 on this order of R$300. */
const PARTLY_PAID_ORDER_NUMBER = 7;

/** Opens Ana Souza's quote of R$300, the only order of a new shop. */
async function startWithOneQuote(page: Page, t, plan = 'free') {
  const { owner } = await startInDemoShop(page, { plan, isEmpty: true });
  const save = buildNewOrder({ totalCents: 30000 });
  save.order.createdAt = new Date().toISOString();
  await syncFromAnotherPhone(page, owner, [save]);
  await page.reload();
  await openOrder(page, t, 'Ana Souza');
}

test('acceptance 7: Financial lists what is owed, and an overpayment is rejected', async ({
  page,
  t,
}) => {
  await startWithOneQuote(page, t);
  await pressButton(page, 'Finish and collect');
  await fillPaymentAmount(page, t, '100');
  await pressButton(page, 'Finish and confirm');
  await waitForSheetsToClose(page);
  await pressButton(page, 'Back');

  await openFinancial(page, t);
  await pressButton(page, /^Ana Souza R\$200\.00/);
  await pressButton(page, 'Record payment');
  await fillPaymentAmount(page, t, '250');
  await pressButton(page, 'Confirm payment');

  await expect(page.getByRole('alert')).toHaveText(/The maximum is R\$200\.00/);
  await page.reload();
  await openFinancial(page, t);
  await expect(page.getByRole('button', { name: /^Ana Souza R\$200\.00/ })).toBeVisible();
});

test('acceptance 11: a technician without the finance permission has no Financial tab', async ({
  page,
  t,
}) => {
  const technicianPermissions = ['price_edits', 'deleting'];
  await startInDemoShop(page, { plan: 'pro', role: 'technician', technicianPermissions });

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Financial' })).toHaveCount(0);
  await openOrderByNumber(page, t, PARTLY_PAID_ORDER_NUMBER);
  await expect(page.getByText(/^(Payments|Record payment)$/)).toHaveCount(0);
});

test('Finish and collect completes a quote and records its payment', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page);
  await openOrderByNumber(page, t, 11);

  await pressButton(page, 'Finish and collect');
  await page.getByRole('button', { name: 'Finish and confirm' }).dblclick();

  await expect
    .poll(async () => (await syncFromAnotherPhone(page, owner)).orders)
    .toContainEqual(expect.objectContaining({ number: 11, status: 'completed', paidCents: 16000 }));
});

test('Finish and collect warns while a line has no price', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await createQuote(page, owner, {
    items: [...SAMPLE_ITEMS, { name: 'Bieleta', priceMissing: true }],
  });
  await openOrder(page, t, 'Ana Souza');

  await pressButton(page, 'Finish and collect');

  await expect(page.getByRole('dialog')).toContainText(t('finance:complete.missingPrice'));
});

test("a payment from Home's collect step is owed again once voided", async ({ page, t }) => {
  await startInDemoShop(page);
  const debt = page.getByRole('button', { name: /^Marcos Oliveira R\$200\.00/ });
  await page.getByRole('searchbox').fill('Marcos Oliveira');
  await pressButton(page, /^Collect/);
  await pressButton(page, 'Confirm payment');
  await waitForSheetsToClose(page);
  await openFinancial(page, t);

  await pressButton(page, /^Marcos Oliveira .* Pix R\$200\.00/);
  await expect(debt).toHaveCount(0);
  await pressButton(page, 'Void');
  await pressButton(page, 'Void payment');

  await expect(debt).toBeVisible();
});

test("one tap opens the messenger with a customer's reminder", async ({ page, t }) => {
  await startInDemoShop(page);
  await openFinancial(page, t);

  await pressButton(page, 'Send a reminder to Marcos Oliveira');

  const [url] = await waitForFakeCall(page, 'openUrl');
  expect(decodeURIComponent(url)).toMatch(/phone=5511900000006[^]+open balance: R\$200\.00/);
});

test('a confirmed Pix request records its payment', async ({ page, t }) => {
  await startWithOneQuote(page, t, 'starter');
  await pressButton(page, 'Request a Pix');
  await page.getByRole('checkbox', { name: 'Half' }).click();
  await pressButton(page, 'Send request');
  await pressButton(page, t('documents:phone.skip'));
  expect(await waitForFakeCall(page, 'shareText')).toEqual([expect.stringContaining('R$150.00')]);

  await pressButton(page, 'Confirm Pix');
  await pressButton(page, 'Yes, it arrived');

  await expect(page.getByRole('button', { name: /^Pix by link .* R\$150\.00/ })).toBeVisible();
});

test('a mistyped Pix key is refused, and a valid one is stored normalized', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await openSettingsRow(page, t, 'PixKey');
  await page.getByRole('radio', { name: 'CPF' }).click();
  await page.getByLabel('Your key').fill('(11) 91234-5678');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText(/Check the CPF/);

  await page.getByRole('radio', { name: 'Mobile' }).click();
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await syncFromAnotherPhone(page, owner)).workspaces[0].pixKey)
    .toBe('+5511912345678');
});

test('Financial shows an offline payment that the server refused', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page);
  const { orders } = await syncFromAnotherPhone(page, owner);
  const order = orders.find(({ number }) => number === PARTLY_PAID_ORDER_NUMBER);

  await restartWithOutbox(page, owner, [buildPayment(order.id, 25000)]);

  await openFinancial(page, t);
  await expect(getVisibleText(page, 'Payment of R$250.00 not recorded')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Marcos Oliveira R\$200\.00/ })).toBeVisible();
});

test('a question about a shared name asks who, then leads to the order', async ({ page, t }) => {
  await startInDemoShop(page, { plan: 'pro' });
  await openFinancial(page, t);
  await pressButton(page, 'Ask about your money');

  await askQuestion(page, t, 'how much does Marcos still owe?');
  await pressButton(page, /^Marcos Oliveira/);
  await pressButton(page, /Order 7 .* R\$200\.00/);

  await expect(page.getByRole('heading', { name: 'Order 7' })).toBeVisible();
});

test("the report, Home's selection and the full export reach the share sheet", async ({
  page,
  t,
}) => {
  async function expectSharedFile(fileName: RegExp) {
    const [uri] = await waitForFakeCall(page, 'shareFile');
    const content = await page.evaluate(async (url) => (await fetch(url)).text(), uri);
    expect(content).toContain('xl/workbook.xml');
    expect((await waitForFakeCall(page, 'saveDownload'))[0]).toMatch(fileName);
    await page.reload();
  }
  await startInDemoShop(page);

  await openFinancial(page, t);
  await pressButton(page, 'Report');
  await pressButton(page, 'Create spreadsheet');
  await expectSharedFile(/^financial_.+\.xlsx$/);

  await pressButton(page, t('home:bulk.select'));
  await pressButton(page, t('home:bulk.selectAll'));
  await pressButton(page, 'Export');
  await expectSharedFile(/^orders\.xlsx$/);

  await openSettingsRow(page, t, 'Export');
  await pressButton(page, 'Download file');
  await expectSharedFile(/^ditofeito-.+\.zip$/);
});
