import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createLargeQuote, drawSignature, printToPdf, saveGuestQuote } from '../support/documents';
import { expect, pressButton, test } from '../support/fixtures';
import {
  createQuote,
  FULL_QUOTE,
  SAMPLE_ITEMS,
  sendPdf,
  uploadImage,
  visitLinkStates,
} from '../support/links';
import { openOrder } from '../support/orders';
import { syncFromAnotherPhone } from '../support/outbox';
import { startInDemoShop } from '../support/startApp';

async function startWithTerms(page, options = {}) {
  const { owner } = await startInDemoShop(page, { isEmpty: true, ...options });
  const patch = {
    paymentTerms: 'Pix, dinheiro ou cartão em até 3x',
    warrantyText: 'Cobre mão de obra e peças trocadas.',
  };
  await syncFromAnotherPhone(page, owner, [{ type: 'updateWorkspace', patch }]);
  return owner;
}

test('the link page', async ({ page, capture }, { project }) => {
  await visitLinkStates(page, await startWithTerms(page), async (state) => {
    await capture(`link-${state}`);
    await page.screenshot({
      path: `screenshots/link-${state}.${project.name}.full.png`,
      fullPage: true,
    });
  });
});

test('the questions before sending', async ({ page, t, capture }) => {
  await createQuote(page, await startWithTerms(page), {
    customer: { phone: null },
    items: [...SAMPLE_ITEMS, { name: 'Alinhamento', priceMissing: true }],
    photoCount: 1,
  });
  await openOrder(page, t, 'Ana Souza');
  await pressButton(page, t('orders:nextStep.send_quote.label'));
  await capture('send-missing-price');
  await pressButton(page, t('documents:missingPrice.continue'));
  await page.getByLabel(t('documents:phone.label')).fill('11 9123-4567');
  await pressButton(page, t('documents:phone.send'));
  await capture('send-phone');
  await pressButton(page, t('documents:phone.skip'));

  await page.context().setOffline(true);
  await pressButton(page, t('orders:sendAgain'));
  await pressButton(page, t('documents:missingPrice.continue'));
  await capture('send-offline');
  await pressButton(page, t('documents:pdf.open'));
  await pressButton(page, t('documents:missingPrice.continue'));
  await expect(page.locator('iframe')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await capture('pdf-missing-photo');
});

test("a guest's choice", async ({ page, t, capture }) => {
  await saveGuestQuote(page, t);
  await pressButton(page, t('orders:nextStep.send_quote.label'));
  await capture('send-guest');
  await pressButton(page, new RegExp(`^${t('documents:pdf.send')}`));
  await capture('pdf-guest');
});

test('the signature and the PDF', async ({ page, t, capture }, { project }) => {
  const owner = await startWithTerms(page);
  const logoFields = { attachmentId: randomUUID(), purpose: 'logo' };
  await uploadImage(page, owner, readFileSync('assets/icon.png'), logoFields);
  await createQuote(page, owner, FULL_QUOTE);
  await openOrder(page, t, 'Ana Souza');
  await pressButton(page, t('documents:signature.collect'));
  await capture('signature-empty');
  await drawSignature(page, t);
  await capture('signature');
  await pressButton(page, t('documents:signature.approve'));
  await page.getByText(t('documents:signature.replace')).scrollIntoViewIfNeeded();
  await expect(page.getByRole('status')).toBeHidden();
  await capture('order-signature');
  await pressButton(page, t('orders:menu'));
  await pressButton(page, new RegExp(`^${t('documents:link.replace')}`));
  await capture('link-replacement');
  await pressButton(page, t('actions.cancel'));
  await pressButton(page, t('documents:pdf.open'));
  await printToPdf(page, await sendPdf(page, t), `screenshots/order.${project.name}.pdf`);
  await capture('pdf');
});

test('a drop-off receipt', async ({ page, t, capture }) => {
  await createQuote(page, await startWithTerms(page, { plan: 'free' }), {
    ...FULL_QUOTE,
    items: [],
  });
  await openOrder(page, t, 'Ana Souza');
  await pressButton(page, t('documents:pdf.open'));
  await expect(page.locator('iframe')).toBeVisible();
  await capture('pdf-drop-off');
});

test('a large PDF', async ({ page, t }, { project }) => {
  await createLargeQuote(page, await startWithTerms(page));
  await openOrder(page, t, 'Zé & Filhos');
  await pressButton(page, t('documents:pdf.open'));
  await printToPdf(page, await sendPdf(page, t), `screenshots/large-order.${project.name}.pdf`);
});

test('a payment receipt', async ({ page, t, capture }, { project }) => {
  const owner = await startWithTerms(page);
  const { id: orderId } = await createQuote(page, owner);
  const payment = { paymentId: randomUUID(), orderId, amountCents: 30000, method: 'cash' };
  await syncFromAnotherPhone(page, owner, [
    { type: 'recordPayment', ...payment, paidAt: new Date().toISOString() },
  ]);
  await openOrder(page, t, 'Ana Souza');
  await pressButton(page, new RegExp(`^${t('finance:methods.cash')}`));
  await pressButton(page, t('finance:payment.openReceipt'));
  await printToPdf(page, await sendPdf(page, t), `screenshots/receipt.${project.name}.pdf`);
  await capture('pdf-receipt');
});
