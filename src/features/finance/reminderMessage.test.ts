import { listReceivables } from '@/domain/balance';
import { buildRecord } from '@/store/testing/buildRecord';

import { buildReminderMessage } from './reminderMessage';

function buildMessage(orderFields: object[], workspaceFields = {}) {
  const workspace = buildRecord('workspaces', { locale: 'pt-BR', ...workspaceFields });
  const orders = orderFields.map((fields) =>
    buildRecord('orders', { status: 'completed', totalCents: 30000, paidCents: 10000, ...fields }),
  );
  const [receivable] = listReceivables(orders);
  return buildReminderMessage(workspace, buildRecord('customers'), receivable!);
}

test("it states the order's balance, with its link on a line of its own", () => {
  const message = buildMessage([{ number: 7, linkUrl: 'https://ditofeito.example/l/token' }]);

  expect(message).toMatch(/OS 7, de 05\/01\/2027: R\$\s200,00\nhttps:\S+\/l\/token\n/);
});

test("it is written in the workspace's language", () => {
  expect(buildMessage([{}], { locale: 'en' })).toContain('your open balance');
});

test('it gives the Pix key', () => {
  expect(buildMessage([{}], { pixKey: 'pix@example.com' })).toContain('Chave Pix: pix@example.com');
});

test('an unsynced order is named by its date', () => {
  expect(buildMessage([{ number: null, linkUrl: null }])).toContain('Serviço de 05/01/2027');
});

test('it counts the orders past the fifth', () => {
  expect(buildMessage(Array(7).fill({}))).toContain('E mais 2 OS.');
});
