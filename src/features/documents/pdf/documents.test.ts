import { buildRecord } from '@/store/testing/buildRecord';
import { createTestDataLayer } from '@/sync/testing/createTestDataLayer';

import { renderOrderDocument } from './orderDocument';
import { prepareOrderDocument } from './prepareDocument';
import { renderReceiptDocument } from './receiptDocument';
import { createOrderContext } from '../testing/createOrderContext';

const NO_IMAGES = { logoUri: null, photoUris: [] };

function extractText(html) {
  return html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

async function renderOrder(options) {
  return renderOrderDocument(await createOrderContext(options), NO_IMAGES);
}

async function renderOrderText(options) {
  return extractText(await renderOrder(options));
}

describe("an order's document", () => {
  test('markup in any field stays text', async () => {
    const text = '"><i>Zé & Filhos</i>';

    const html = await renderOrder({
      workspace: { name: text, address: text, paymentTerms: text, warrantyText: text },
      customer: { name: text, phone: text, taxId: text },
      asset: { label: text, serial: text },
      order: { customerNotes: text, signerName: text, signaturePath: text },
      orderItems: [{ name: text, unit: text }],
      checklistEntries: [{ item: text, note: text }],
    });

    expect(html).not.toContain('<i>');
    expect(html).toContain('&#34;&#62;&#60;i&#62;Zé &#38; Filhos');
  });

  test('internal notes are left out', async () => {
    expect(await renderOrder({ order: { internalNotes: 'senha 1234' } })).not.toContain('senha');
  });

  test.each([
    ['free', true],
    ['starter', false],
  ])('on the %s plan, naming Ditofeito is %p', async (plan, expected) => {
    expect((await renderOrder({ workspace: { plan } })).includes('Ditofeito')).toBe(expected);
  });

  test("validity counts from today, in the workspace's time zone", async () => {
    const context = await createOrderContext({ workspace: { timeZone: 'America/Sao_Paulo' } });
    const currentTime = new Date('2099-03-02T01:00:00Z');

    const text = extractText(renderOrderDocument({ ...context, currentTime }, NO_IMAGES));

    expect(text).toContain('Valid until March 11th, 2099 Warranty 90 days');
  });

  test('an order with no lines is a drop-off receipt with no total', async () => {
    const text = await renderOrderText({ orderItems: [] });

    expect(text).toContain('Drop-off receipt');
    expect(text).not.toContain('R$');
  });

  test('a line with no price is not shown as free', async () => {
    const text = await renderOrderText({
      orderItems: [{}, { priceMissing: true, unitPriceCents: 0 }],
    });

    expect(text).toContain('To be priced');
    expect(text).not.toContain('R$0.00');
  });

  test('internal photos are left out, and unavailable ones are counted', async () => {
    const order = buildRecord('orders');
    const attachments = [
      { id: 'local' },
      { id: 'secret', internal: true },
      { url: '/media/1' },
    ].map((fields) => buildRecord('attachments', { orderId: order.id, ...fields }));
    const dataLayer = await createTestDataLayer({ records: { orders: [order], attachments } });
    await dataLayer.store.files.savePhoto('local', 'local');
    await dataLayer.store.files.savePhoto('secret', 'secret');

    const { html, missingImageCount } = await prepareOrderDocument(dataLayer, order.id, null);

    expect(html.match(/(?<=base64,)[^"]+/g).map(atob)).toEqual(['local']);
    expect(missingImageCount).toBe(1);
  });
});

describe('a receipt', () => {
  async function renderReceiptText(paymentIndex) {
    const context = await createOrderContext({
      payments: [
        { id: '1', amountCents: 1000, voidedAt: '2027-01-06T12:00:00.000Z' },
        { id: '2', amountCents: 2000 },
        { id: '3', amountCents: 3000, method: 'pix' },
        { id: '4', amountCents: 4000 },
      ],
    });
    return extractText(renderReceiptDocument(context, context.payments[paymentIndex], null));
  }

  test('states the payer, the amount and the method', async () => {
    expect(await renderReceiptText(2)).toContain('We received R$30.00 from Ana Souza, by Pix');
  });

  test('counts neither voided nor later payments', async () => {
    expect(await renderReceiptText(2)).toContain('this receipt R$50.00 Balance due R$70.00');
  });

  test('of a voided payment says that it is not valid', async () => {
    expect(await renderReceiptText(0)).toContain('The receipt is not valid');
  });
});
