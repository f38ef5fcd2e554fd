import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { API_URL } from './environment';
import { expect, getFakeCalls, pressButton } from './fixtures';
import { syncFromAnotherPhone } from './outbox';
import { postAsMember } from './server';

/** An APP1 segment with one tag: orientation 6, as a phone held upright writes it. */
const EXIF_ROTATION = 'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';

/** A preview first downloads and downscales every photo. */
const PREVIEW_TIMEOUT_MS = 90_000;

export const SAMPLE_ITEMS = [
  { type: 'service', name: 'Revisão de freios', qty: '1', unitPriceCents: 15000 },
  { type: 'service', name: 'Troca de óleo', qty: '1', unitPriceCents: 12000 },
  { type: 'part', name: 'Óleo 5W30 sintético', qty: '3.5', unit: 'L', unitPriceCents: 3995 },
  { type: 'part', name: 'Pastilha de freio dianteira', qty: '2', unitPriceCents: 18900 },
];

/** Returns a grainy JPEG that is stored sideways. Shown upright, its arrow points up. */
export async function createPhoto(page: Page, index = 0) {
  const dataUri = await page.evaluate(
    (hue) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 1600 });
      const context = canvas.getContext('2d');
      context.setTransform(0, -1, 1, 0, 0, 1600);
      for (let x = 0; x < 1600; x += 5) {
        for (let y = 0; y < 1200; y += 5) {
          context.fillStyle = `hsl(${hue} 22% ${55 - y / 40 + Math.sin(x * y + hue) * 6}%)`;
          context.fillRect(x, y, 5, 5);
        }
      }
      context.fillStyle = 'white';
      context.fill(new Path2D('M800 300l250 300h-160v300h-180v-300h-160z'));
      return canvas.toDataURL('image/jpeg');
    },
    210 + index * 47,
  );
  const jpeg = Buffer.from(dataUri.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(EXIF_ROTATION, 'hex'), jpeg.subarray(2)]);
}

export async function uploadImage(page: Page, session, buffer: Buffer, fields: object) {
  await postAsMember(page, session, '/media', {
    multipart: { ...fields, file: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer } },
  });
}

/** Creates a quote for a new customer from another phone, and returns the server's record. */
export async function createQuote(
  page: Page,
  session,
  { customer = {}, order = {}, items = SAMPLE_ITEMS, checklist = [], photoCount = 0 } = {},
) {
  const [id, customerId, assetId] = [randomUUID(), randomUUID(), randomUUID()];
  const addIds = (rows) => rows.map((row, position) => ({ id: randomUUID(), position, ...row }));
  const attachments = Array.from({ length: photoCount }, () => ({
    id: randomUUID(),
    mime: 'image/jpeg',
  }));
  const { orders } = await syncFromAnotherPhone(page, session, [
    {
      type: 'saveCustomer',
      patch: { id: customerId, name: 'Ana Souza', phone: '+5511912345678', ...customer },
    },
    {
      type: 'saveAsset',
      patch: { id: assetId, customerId, kind: 'vehicle', label: 'Honda Civic', plate: 'BRA2E19' },
    },
    {
      type: 'saveOrder',
      order: { id, customerId, assetId, createdAt: new Date().toISOString(), ...order },
      items: addIds(items),
      checklistEntries: addIds(checklist),
      attachments,
    },
  ]);
  for (const [index, attachment] of attachments.entries()) {
    await uploadImage(page, session, await createPhoto(page, index), {
      attachmentId: attachment.id,
    });
  }
  return orders.find((candidate) => candidate.id === id);
}

/** The options of `createQuote` that fill every section of the link page and the PDF. */
export const FULL_QUOTE = {
  order: { discountCents: 3783, customerNotes: 'Barulho ao frear.\nRisco na porta traseira.' },
  checklist: [
    { item: 'Pneus', state: 'ok' },
    { item: 'Freios', state: 'fail', note: 'Pastilhas dianteiras no fim' },
    { item: 'Estepe', state: 'na' },
  ],
  photoCount: 3,
};

export function transitionOrder(page: Page, session, orderId: string, statuses: string[]) {
  const mutations = statuses.map((status) => ({ type: 'transitionOrder', orderId, status }));
  return syncFromAnotherPhone(page, session, mutations);
}

export function requestPayment(page: Page, session, orderId: string, amountCents: number) {
  return syncFromAnotherPhone(page, session, [
    { type: 'createPaymentRequest', paymentRequestId: randomUUID(), orderId, amountCents },
  ]);
}

/** Returns the arguments of the latest call of the fake named `name`, once there is one. */
export async function waitForFakeCall(page: Page, name: string) {
  await expect.poll(async () => (await getFakeCalls(page, name)).length).toBeGreaterThan(0);
  return (await getFakeCalls(page, name)).at(-1);
}

export async function readWhatsAppDraft(page: Page) {
  const [url] = await waitForFakeCall(page, 'openUrl');
  const { phone, text } = Object.fromEntries(new URL(url).searchParams);
  return { phone, text, linkUrl: text.split('\n').at(-1) };
}

/** Starts on a preview. Sends the PDF, and returns the HTML that was handed to the printer. */
export async function sendPdf(page: Page, t: TFunction) {
  await expect(page.locator('iframe')).toBeVisible({ timeout: PREVIEW_TIMEOUT_MS });
  await pressButton(page, t('documents:pdf.send'));
  const [html] = await waitForFakeCall(page, 'createPdf');
  return html;
}

/** Takes `page` through each state of the link page, and calls `inspect` in each. */
export async function visitLinkStates(
  page: Page,
  session,
  inspect: (name: string) => Promise<void>,
) {
  const order = await createQuote(page, session, FULL_QUOTE);
  const dropOff = await createQuote(page, session, { items: [], order: FULL_QUOTE.order });
  const submitForm = async (selector: string) => {
    await Promise.all([page.waitForEvent('load'), page.locator(selector).click()]);
  };

  await page.goto(order.linkUrl);
  await inspect('quote');
  await syncFromAnotherPhone(page, session, [
    { type: 'saveOrder', order: { id: order.id, discountCents: 4783 }, baseStatus: 'quote' },
  ]);
  await page.getByRole('textbox').fill('Consegue fazer em 3 vezes?');
  await submitForm('.pinned button');
  await inspect('changed');
  await submitForm('[formaction$=reject]');
  await inspect('rejected');
  await submitForm('.pinned button');
  await inspect('approved');

  await transitionOrder(page, session, order.id, ['in_progress']);
  await requestPayment(page, session, order.id, 74000);
  await page.reload();
  await inspect('payment');
  await transitionOrder(page, session, order.id, ['completed']);
  await submitForm('[action$=paid] button');
  await inspect('completed');
  await page.getByRole('radio', { name: /^4 / }).check();
  await submitForm('[action$=rating] button');
  await inspect('rated');

  await page.goto(dropOff.linkUrl);
  await inspect('drop-off');
  await transitionOrder(page, session, dropOff.id, ['cancelled']);
  await page.reload();
  await inspect('cancelled');
  await page.goto(`${API_URL}/l/unknown`);
  await inspect('not-found');
}
