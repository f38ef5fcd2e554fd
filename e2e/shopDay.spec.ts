import type { Page } from '@playwright/test';

import { fillFromText, getRow, waitForSheetsToClose } from './support/editor';
import { APP_URL } from './support/environment';
import { expect, pressButton, test } from './support/fixtures';
import { readWhatsAppDraft } from './support/links';
import { getVisibleText, openOrderByNumber } from './support/orders';
import { generateEmail, openSignInFromOnboarding, signInByEmail } from './support/signIn';

test.use({ locale: 'pt-BR' });

async function openSentLink(page: Page, customerPage: Page) {
  await customerPage.goto((await readWhatsAppDraft(page)).linkUrl);
}

test('a new shop takes an order from first launch to its rating', async ({
  page,
  secondPhone,
  t,
}) => {
  test.slow();
  const email = generateEmail();

  await test.step('the first order gives a starter item its price', async () => {
    await page.goto(APP_URL);
    await page.getByLabel('Nome do negócio').fill('Oficina do Zé');
    await pressButton(page, 'Começar');
    await pressButton(page, 'Nova OS');
    await fillFromText(page, t, 'Onix da Márcia Lima, troca de óleo 120');
    await pressButton(page, 'Salvar');
    await pressButton(page, 'Salvar no catálogo');
    await pressButton(page, 'Voltar');
  });

  await test.step('the second order takes that price', async () => {
    await pressButton(page, 'Nova OS');
    await fillFromText(page, t, 'HB20 do Paulo Reis 11 97777-1234, troca de óleo e alinhamento 80');
    await expect(getRow(page, 'Total')).toContainText('200,00');
    await pressButton(page, 'Salvar');
  });

  await test.step('Send link resumes after sign-in, and the customer approves', async () => {
    await pressButton(page, 'Enviar orçamento');
    await pressButton(page, /^Entrar e enviar link/);
    await signInByEmail(page, t, email);
    await expect(getVisibleText(page, 'Aguardando cliente')).toBeVisible();
    await openSentLink(page, secondPhone);
    await pressButton(secondPhone, 'Aprovar orçamento');
    await expect(page.getByRole('button', { name: 'Iniciar serviço' })).toBeVisible();
  });

  await test.step('the appointment, the work and the payment are recorded offline', async () => {
    await page.context().setOffline(true);
    await pressButton(page, 'Agendar horário');
    await pressButton(page, 'Salvar');
    await pressButton(page, 'Iniciar serviço');
    await pressButton(page, 'Concluir serviço');
    await expect(page.getByRole('button', { name: 'Concluir serviço' })).toBeHidden();
    await pressButton(page, 'Registrar pagamento');
    await pressButton(page, 'Confirmar pagamento');
    await waitForSheetsToClose(page);
    await page.context().setOffline(false);
    await expect(getVisibleText(page, 'Falta sincronizar')).toBeHidden();
  });

  await test.step('the customer is asked for a rating and gives one', async () => {
    await pressButton(page, 'Pedir avaliação');
    await expect.poll(async () => (await readWhatsAppDraft(page)).text).toContain('conte como foi');
    await openSentLink(page, secondPhone);
    await secondPhone.getByRole('radio', { name: /^5 / }).check();
    await pressButton(secondPhone, 'Enviar avaliação');
    await expect(getVisibleText(page, '5 de 5')).toBeVisible();
  });

  await test.step('another phone receives the whole order', async () => {
    await openSignInFromOnboarding(secondPhone, t);
    await signInByEmail(secondPhone, t, email);
    await openOrderByNumber(secondPhone, t, 2);
    for (const text of ['Paga', 'Agendamentos', '5 de 5']) {
      await expect(getVisibleText(secondPhone, text)).toBeVisible();
    }
  });
});
