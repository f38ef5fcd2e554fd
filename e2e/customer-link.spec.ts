import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { waitForSheetsToClose } from './support/editor';
import { API_URL } from './support/environment';
import { test as base, expect, getFakeCalls, pressButton } from './support/fixtures';
import {
  createQuote,
  readWhatsAppDraft,
  requestPayment,
  transitionOrder,
  visitLinkStates,
  waitForFakeCall,
} from './support/links';
import { getVisibleText, openOrder } from './support/orders';
import { startInDemoShop } from './support/startApp';

const POLL_INTERVAL_MS = 30_000;
const MARKUP_NAME = '<b>Zé & Filhos</b> #2 🔧';

const test = base.extend<{ customerPage: Page }>({
  customerPage: async ({ browser }, provide) => {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await provide(await context.newPage());
    await context.close();
  },
});

async function openQuote(page: Page, t, customer = { name: 'Ana Souza' }) {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  const order = await createQuote(page, owner, { customer });
  await page.reload();
  await openOrder(page, t, customer.name);
  return { owner, order };
}

async function sendQuote(page: Page, t) {
  await pressButton(page, t('orders:nextStep.send_quote.label'));
  return readWhatsAppDraft(page);
}

test('acceptance 6: an approval on the link shows in the app', async ({
  page,
  t,
  customerPage,
}) => {
  await openQuote(page, t);
  const { linkUrl } = await sendQuote(page, t);

  await customerPage.goto(linkUrl);
  await pressButton(customerPage, 'Approve quote');

  await expect(page.getByRole('button', { name: t('orders:nextStep.start.label') })).toBeVisible();
  await expect(customerPage.getByRole('heading', { name: 'Quote approved' })).toBeVisible();
});

test('without the live connection, the poll brings an approval', async ({
  page,
  t,
  customerPage,
}) => {
  await page.routeWebSocket(/\/live$/, () => undefined);
  await page.clock.install();
  const { order } = await openQuote(page, t);

  await customerPage.goto(order.linkUrl);
  await pressButton(customerPage, 'Approve quote');
  await page.clock.fastForward(POLL_INTERVAL_MS);

  await expect(page.getByRole('button', { name: t('orders:nextStep.start.label') })).toBeVisible();
});

test('acceptance 10: a rating on the link shows on Order detail', async ({
  page,
  t,
  customerPage,
}) => {
  const { owner, order } = await openQuote(page, t);
  await transitionOrder(page, owner, order.id, ['approved', 'in_progress']);
  await pressButton(page, t('orders:nextStep.finish.label'));
  await pressButton(page, t('documents:link.send'));

  await customerPage.goto((await readWhatsAppDraft(page)).linkUrl);
  await customerPage.getByRole('radio', { name: '4 out of 5 stars' }).check();
  await customerPage.getByRole('textbox').fill(MARKUP_NAME);
  await pressButton(customerPage, 'Send rating');

  await expect(getVisibleText(page, t('orders:rating.value', { rating: 4 }))).toBeVisible();
  await expect(getVisibleText(page, `“${MARKUP_NAME}”`).first()).toBeVisible();
});

test('a missing phone is asked for, and the name stays text', async ({ page, t, customerPage }) => {
  await openQuote(page, t, { name: MARKUP_NAME, phone: null });

  await pressButton(page, t('orders:nextStep.send_quote.label'));
  await page.getByLabel(t('documents:phone.label')).fill('(55) 99123-4567');
  await pressButton(page, t('documents:phone.send'));

  const draft = await readWhatsAppDraft(page);
  expect(draft).toMatchObject({
    phone: '5555991234567',
    text: expect.stringContaining(MARKUP_NAME),
  });
  await customerPage.goto(draft.linkUrl);
  await expect(customerPage.getByText(MARKUP_NAME)).toBeVisible();
});

test('offline, Send link needs a connection and sends nothing', async ({ page, t }) => {
  await openQuote(page, t);
  await page.context().setOffline(true);

  await pressButton(page, t('orders:nextStep.send_quote.label'));

  await expect(page.getByRole('status')).toContainText('Needs connection');
  expect(await getFakeCalls(page, 'openUrl')).toEqual([]);
});

test('replacing a link ends the old one', async ({ page, t }) => {
  const { order } = await openQuote(page, t);

  await pressButton(page, t('orders:menu'));
  await pressButton(page, /^Replace link/);
  await pressButton(page, t('documents:link.replace'));
  await expect(page.getByRole('status')).toContainText(t('documents:link.replaced'));
  await waitForSheetsToClose(page);
  await pressButton(page, t('orders:menu'));
  await pressButton(page, /^View as the customer/);

  const [newUrl] = await waitForFakeCall(page, 'openWebPage');
  expect((await page.request.get(order.linkUrl)).status()).toBe(404);
  expect((await page.request.get(newUrl)).status()).toBe(200);
});

test('the Pix code is copied with one tap', async ({ page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  const order = await createQuote(page, owner);
  await requestPayment(page, owner, order.id, 10000);

  await page.goto(order.linkUrl);
  await pressButton(page, 'Copy Pix code');

  await expect(page.getByText('Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^000201.+6304\w{4}$/);
});

test('each state of the page is accessible and self-contained at 320 px', async ({ page }) => {
  test.slow();
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await page.goto('about:blank');
  await page.setViewportSize({ width: 320, height: 640 });
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await visitLinkStates(page, owner, async (state) => {
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect.soft(violations, `${state}, ${colorScheme}`).toEqual([]);
    }
    expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), state).toBe(320);
  });

  expect([...origins]).toEqual([API_URL]);
});
