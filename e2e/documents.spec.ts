import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';
import which from 'which';

import { createLargeQuote, drawSignature, printToPdf, saveGuestQuote } from './support/documents';
import { expect, pressButton, test } from './support/fixtures';
import { createQuote, sendPdf, waitForFakeCall } from './support/links';
import { openOrder } from './support/orders';
import { generateEmail, signInByEmail } from './support/signIn';
import { startInDemoShop } from './support/startApp';

const MAX_PDF_BYTES = 10_000_000;

async function openSendOptions(page: Page, t) {
  await saveGuestQuote(page, t);
  await pressButton(page, t('orders:nextStep.send_quote.label'));
}

test('a guest sends the PDF offline, and the quote then awaits approval', async ({ page, t }) => {
  await openSendOptions(page, t);
  await page.context().setOffline(true);

  await pressButton(page, /^Send PDF/);
  const html = await sendPdf(page, t);

  expect(html).toContain('Made with Ditofeito');
  expect(await waitForFakeCall(page, 'shareFile')).toEqual([
    'file:///cache/quote-1-ana.pdf',
    'application/pdf',
  ]);
  await pressButton(page, t('actions.back'));
  await expect(page.getByRole('button', { name: t('orders:sendAgain') })).toBeVisible();
});

test("a guest's Send link resumes after sign-in", async ({ page, t }) => {
  await openSendOptions(page, t);

  await pressButton(page, /^Sign in and send a link/);
  await signInByEmail(page, t, generateEmail());
  await pressButton(page, t('documents:phone.skip'));

  const [message] = await waitForFakeCall(page, 'shareText');
  const linkUrl = message.split('\n').at(-1);
  expect(await (await page.request.get(linkUrl)).text()).toContain('120.00');
});

test('a business with no name adds it from the PDF preview', async ({ page, t }) => {
  await saveGuestQuote(page, t);
  await pressButton(page, t('documents:pdf.open'));

  await pressButton(page, t('documents:missingName.action'));
  await page.getByLabel('Business name').fill('Oficina do Zé');
  await pressButton(page, t('actions.save'));

  expect(await sendPdf(page, t)).toContain('Oficina do Zé');
});

test('a signature approves the quote and is on the PDF', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await createQuote(page, owner);
  await openOrder(page, t, 'Ana Souza');

  await pressButton(page, t('documents:signature.collect'));
  await drawSignature(page, t);
  await pressButton(page, t('documents:signature.approve'));
  await pressButton(page, t('documents:pdf.open'));

  const html = await sendPdf(page, t);
  expect(html).toMatch(/<path d="M\d+ \d+l0 0L/);
  expect(html).toContain('<h1>Work order</h1>');
});

test('80 lines and 30 photos print with repeated headers and whole rows', async ({ page, t }) => {
  test.skip(!which.sync('pdftotext', { nothrow: true }), "Needs Poppler's pdftotext.");
  test.slow();
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await createLargeQuote(page, owner);
  await page.reload();
  await openOrder(page, t, 'Zé & Filhos');
  await pressButton(page, t('documents:pdf.open'));
  const html = await sendPdf(page, t);

  const pdf = await printToPdf(page, html);

  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  const itemPages = text.split('\f').filter((pageText) => /START\d|END\d/.test(pageText));
  expect(text.match(/START\d+/g)).toHaveLength(80);
  expect(itemPages.length).toBeGreaterThan(2);
  for (const pageText of itemPages) {
    expect(pageText.replaceAll(' ', '')).toContain('UNITPRICE');
    expect(pageText.match(/(?<=END)\d+/g)).toEqual(pageText.match(/(?<=START)\d+/g));
  }
  expect(text).toContain('<b>Zé & Filhos</b> #2');
  expect(html.match(/class="photo"/g)).toHaveLength(30);
  expect(pdf.length).toBeLessThan(MAX_PDF_BYTES);
});
