import { buildLinkMessage, openMessage } from './messages';
import { createOrderContext } from './testing/createOrderContext';

const MARKUP_TEXT = '<b>Zé & Filhos</b> #2 🔧';

function createExternalApps() {
  return {
    openUrl: jest.fn().mockResolvedValue(true),
    shareText: jest.fn().mockResolvedValue(true),
  };
}

test.each([
  ['(55) 99123-4567', '5555991234567'],
  ['011 91234-5678', '5511912345678'],
  ['+55 11 91234 5678', '5511912345678'],
])('%s opens the chat of %s with the whole text', async (phone, expected) => {
  const externalApps = createExternalApps();

  await openMessage(externalApps, { phone, text: MARKUP_TEXT }, 'BR');

  const { searchParams } = new URL(externalApps.openUrl.mock.calls[0][0]);
  expect(Object.fromEntries(searchParams)).toEqual({ phone: expected, text: MARKUP_TEXT });
});

test.each([null, '9123-4567'])('the phone %p opens the share sheet', async (phone) => {
  const externalApps = createExternalApps();

  await openMessage(externalApps, { phone, text: 'Oi' }, 'BR');

  expect(externalApps.shareText).toHaveBeenCalledWith('Oi');
  expect(externalApps.openUrl).not.toHaveBeenCalled();
});

test('a phone without WhatsApp opens the share sheet', async () => {
  const externalApps = createExternalApps();
  externalApps.openUrl.mockRejectedValue(new Error('No Activity found'));

  await openMessage(externalApps, { phone: '11912345678', text: 'Oi' }, 'BR');

  expect(externalApps.shareText).toHaveBeenCalledWith('Oi');
});

test("a quote's message is in the workspace's language and ends with the link", async () => {
  const context = await createOrderContext({ workspace: { locale: 'pt-BR' } });

  expect(buildLinkMessage(context).split('\n')).toEqual([
    'Olá, Ana Souza! Aqui é Oficina do Zé.',
    '',
    'O orçamento nº 1 (Civic) ficou em R$\u00a0120,00. Veja os detalhes e aprove por aqui:',
    context.order.linkUrl,
  ]);
});

test.each([MARKUP_TEXT, '$& {{amount}} $t(link.send)'])('the name %s stays text', async (name) => {
  const context = await createOrderContext({ customer: { name }, asset: { label: name } });

  expect(buildLinkMessage(context)).toContain(`Hi ${name}!`);
  expect(buildLinkMessage(context)).toContain(`(${name})`);
});

test('a total that lacks a price is not quoted', async () => {
  const context = await createOrderContext({ orderItems: [{}, { priceMissing: true }] });

  expect(buildLinkMessage(context)).not.toContain('120.00');
});

test('a pending payment request gives the message its amount', async () => {
  const context = await createOrderContext({ paymentRequests: [{ amountCents: 5000 }] });

  expect(buildLinkMessage(context)).toContain('Pix request of R$50.00');
});
