import { expect, pressButton, test } from './support/fixtures';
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
} from './support/invoices';
import { waitForFakeCall } from './support/links';
import { getVisibleText, openOrderByNumber } from './support/orders';
import { startInDemoShop } from './support/startApp';

test('an owner sets up invoices, fixes a rejection, then shares and cancels the invoice', async ({
  page,
  t,
}) => {
  test.slow();
  await startInDemoShop(page, { plan: 'starter' });
  await openOrderByNumber(page, t, 8);

  await test.step('set up, with a service code that does not exist', async () => {
    await pressRow(page, t('invoices:issue.title'));
    await pressButton(page, t('invoices:issue.openSetup'));
    await pickCertificate(page, t);
    await submitPassword(page, t, CERTIFICATE_PASSWORD);
    await searchMunicipality(page, t, 'ribeirao preto');
    await pressButton(page, 'Ribeirão Preto, SP');
    await continueToStep(page, t, 'service');
    await chooseOption(page, t('invoices:services.custom'));
    await page.getByLabel(t('invoices:setup.service.serviceCode')).fill('88.01.01');
    await continueToStep(page, t, 'environment');
    await saveSetup(page, t);
    await pressButton(page, t('actions.done'));
  });

  await test.step('read the rejection', async () => {
    await getConfirmButton(page, t).click();
    await expect(getVisibleText(page, /\(E0310\)$/)).toBeVisible();
  });

  await test.step('fix the code and issue again', async () => {
    await pressButton(page, t('invoices:rejection.reviewSetup'));
    await pressRow(page, t('invoices:services.custom'));
    await chooseOption(page, t('invoices:services.vehicleRepair'));
    await saveSetup(page, t);
    await pressButton(page, t('actions.done'));
    await pressButton(page, t('invoices:rejection.reissue'));
    await getConfirmButton(page, t).click();
    await expect(getVisibleText(page, t('invoices:order.issued', { number: 1 }))).toBeVisible();
  });

  await test.step('share the PDF', async () => {
    await pressButton(page, t('invoices:order.sharePdf'));
    const [uri] = await waitForFakeCall(page, 'shareFile');
    const content = await page.evaluate(async (url) => (await fetch(url)).text(), uri);
    expect(content.slice(0, 5)).toBe('%PDF-');
  });

  await test.step('cancel', async () => {
    await pressButton(page, t('invoices:cancel.action'));
    await pressButton(page, t('invoices:cancel.confirm'));
    await expect(getVisibleText(page, t('invoices:order.cancelled', { number: 1 }))).toBeVisible();
  });
});
