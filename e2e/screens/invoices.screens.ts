import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { expect, pressButton, test } from '../support/fixtures';
import {
  CERTIFICATE_PASSWORD,
  chooseOption,
  continueToStep,
  getConfirmButton,
  pickCertificate,
  pressRow,
  saveSetup,
  searchMunicipality,
  submitPassword,
} from '../support/invoices';
import {
  getVisibleText,
  openOrderByNumber,
  overrideFirstPull,
  scrollToText,
} from '../support/orders';
import { buildSessionHeaders } from '../support/server';
import { openSettingsRow } from '../support/settings';
import { startInDemoShop } from '../support/startApp';

const ORDER_NUMBER = 8;

async function saveIssuer(page: Page, session, fields: object) {
  const headers = buildSessionHeaders(session);
  const buffer = await (await page.request.get(`${API_URL}/dev/certificate`)).body();
  const file = { name: 'a1.pfx', mimeType: 'application/x-pkcs12', buffer };
  const upload = await page.request.put(`${API_URL}/invoice-setup/certificate`, {
    headers,
    multipart: { file, password: CERTIFICATE_PASSWORD },
  });
  const data = {
    taxId: (await upload.json()).certificate.taxId,
    municipalityCode: '3550308',
    municipalRegistration: '',
    taxRegime: 'mei',
    taxRate: null,
    serviceCode: '140101',
    municipalServiceCode: '',
    nbsCode: '120013110',
    environment: 'production',
    ...fields,
  };
  await expect(await page.request.put(`${API_URL}/invoice-setup`, { headers, data })).toBeOK();
}

test('the guided setup', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'starter', isEmpty: true });
  await openSettingsRow(page, t, 'InvoiceSetup');
  await getVisibleText(page, t('invoices:setup.certificate.title')).waitFor();
  await capture('invoice-setup-1-certificate');
  await pickCertificate(page, t);
  await submitPassword(page, t, 'wrong');
  await getVisibleText(page, t('invoices:errors.certificate_unreadable')).waitFor();
  await capture('invoice-setup-1-wrong-password');
  await submitPassword(page, t, CERTIFICATE_PASSWORD);
  await chooseOption(page, t('invoices:taxRegimes.simples'));
  await pressButton(page, t('actions.continue'));
  await capture('invoice-setup-2-errors');
  await page.getByLabel(t('invoices:setup.company.taxRate')).fill('6');
  await searchMunicipality(page, t, 'campina');
  await getVisibleText(page, 'Campinas, SP').waitFor();
  await capture('invoice-setup-2-municipality');
  await pressButton(page, 'Campinas, SP');
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('invoice-setup-2-company');
  await continueToStep(page, t, 'service');
  await capture('invoice-setup-3-service');
  await chooseOption(page, t('invoices:services.custom'));
  await capture('invoice-setup-3-codes');
  await continueToStep(page, t, 'environment');
  await capture('invoice-setup-4-environment');
  await saveSetup(page, t);
  await capture('invoice-setup-overview');
});

test('an expired certificate', async ({ page, t, capture }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  await saveIssuer(page, owner, {});
  await page.route(`${API_URL}/invoice-setup`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.certificate.expiresAt = '2024-03-15T12:00:00Z';
    await route.fulfill({ response, json });
  });
  await openSettingsRow(page, t, 'InvoiceSetup');
  await getVisibleText(page, t('invoices:setup.status.expired.title')).waitFor();
  await capture('invoice-setup-expired');
  await pressRow(page, t('invoices:setup.certificate.title'));
  await capture('invoice-setup-replace-certificate');
});

test('issuing and cancelling', async ({ page, t, capture }) => {
  const { owner } = await startInDemoShop(page);
  await openOrderByNumber(page, t, 2);
  await scrollToText(page, t('invoices:issue.title'));
  await capture('invoice-order-available');
  await pressRow(page, t('invoices:issue.title'));
  await getVisibleText(page, t('invoices:issue.setupTitle')).waitFor();
  await capture('invoice-issue-setup-missing');
  await pressButton(page, t('actions.back'));
  await saveIssuer(page, owner, {});
  await pressRow(page, t('invoices:issue.title'));
  await getConfirmButton(page, t).waitFor();
  await capture('invoice-issue');
  await getConfirmButton(page, t).click();
  await getVisibleText(page, t('invoices:order.sharePdf')).waitFor();
  await scrollToText(page, t('invoices:title'));
  await capture('invoice-order-issued');
  await pressButton(page, t('invoices:cancel.action'));
  await chooseOption(page, t('invoices:cancel.reasons.other'));
  await capture('invoice-cancel');
  await chooseOption(page, t('invoices:cancel.reasons.issuing_error'));
  await pressButton(page, t('invoices:cancel.confirm'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('invoice-order-cancelled');
  await page.context().setOffline(true);
  await pressRow(page, t('invoices:issue.title'));
  await getVisibleText(page, t('invoices:issue.offline')).waitFor();
  await capture('invoice-issue-offline');
});

test('a test invoice for construction work', async ({ page, t, capture }) => {
  const { owner } = await startInDemoShop(page);
  await saveIssuer(page, owner, { serviceCode: '070202', environment: 'test' });
  await openOrderByNumber(page, t, ORDER_NUMBER);
  await pressRow(page, t('invoices:issue.title'));
  await getConfirmButton(page, t).waitFor();
  await capture('invoice-issue-test');
  const address = {
    postalCode: '13010-000',
    street: 'Rua das Acácias',
    number: '120',
    district: 'Centro',
  };
  for (const [name, value] of Object.entries(address)) {
    await page.getByLabel(t(`invoices:site.${name}`), { exact: true }).fill(value);
  }
  await getConfirmButton(page, t).click();
  await scrollToText(page, t('invoices:site.title'));
  await capture('invoice-issue-site-address');
  await searchMunicipality(page, t, 'campinas');
  await pressButton(page, 'Campinas, SP');
  await getConfirmButton(page, t).click();
  await scrollToText(page, t('invoices:title'));
  await capture('invoice-order-test');
});

test('the Free plan', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'free' });
  await openOrderByNumber(page, t, ORDER_NUMBER);
  await scrollToText(page, t('invoices:issue.title'));
  await capture('invoice-order-locked');
  await pressRow(page, t('invoices:issue.title'));
  await capture('invoice-issue-locked');
});

test('an order of parts alone', async ({ page, t, capture }) => {
  await overrideFirstPull(page, ({ orderItems }) =>
    orderItems.forEach((item) => (item.type = 'part')),
  );
  await startInDemoShop(page);
  await openOrderByNumber(page, t, ORDER_NUMBER);
  await scrollToText(page, t('invoices:order.noServices'));
  await capture('invoice-order-no-services');
});

const INVOICE_STATES = {
  issuing: { status: 'sent' },
  unconfirmed: { status: 'sent', errorMsg: 'E1200: O certificado digital não foi aceito.' },
  rejected: {
    status: 'rejected',
    errorMsg: 'E0116: O município exige a inscrição municipal do prestador.',
  },
  'cancellation-refused': {
    errorMsg: 'E0822: O prazo do município para cancelar esta NFS-e terminou.',
  },
  technician: {},
};

for (const [name, fields] of Object.entries(INVOICE_STATES)) {
  test(`the invoice section: ${name}`, async ({ page, t, capture }) => {
    await overrideFirstPull(page, (changes) => {
      const {
        id: orderId,
        createdAt,
        version,
      } = changes.orders.find(({ number }) => number === ORDER_NUMBER);
      changes.invoices = [
        {
          id: randomUUID(),
          orderId,
          createdAt,
          version,
          status: 'issued',
          number: '148',
          pdfUrl: null,
          errorMsg: '',
          amountCents: 55000,
          environment: 'production',
          issuedAt: createdAt,
          isCancelling: false,
          ...fields,
        },
      ];
    });
    await startInDemoShop(page, {
      role: name === 'technician' ? 'technician' : 'owner',
      technicianPermissions: [],
    });
    await openOrderByNumber(page, t, ORDER_NUMBER);
    await scrollToText(page, t('invoices:title'));
    await capture(`invoice-order-${name}`);
  });
}

test('a shop outside Brazil', async ({ page, t, capture }) => {
  await overrideFirstPull(page, ({ workspaces }) => (workspaces[0].currency = 'USD'));
  await startInDemoShop(page, { isEmpty: true });
  await openSettingsRow(page, t, 'InvoiceSetup');
  await capture('invoice-setup-outside-brazil');
});
