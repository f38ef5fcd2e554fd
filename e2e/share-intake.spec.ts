import { expect, pressButton, test } from './support/fixtures';
import { createPhoto, createQuote } from './support/links';
import { getVisibleText } from './support/orders';
import { syncFromAnotherPhone } from './support/outbox';
import { buildSharedFile, shareWithApp } from './support/shares';
import { startAsGuest, startInDemoShop } from './support/startApp';

const PDF_FILE = buildSharedFile('laudo.pdf', 'application/pdf');

test('acceptance 12: a shared PDF is listed on the chosen order', async ({ page }) => {
  const { owner } = await startInDemoShop(page, { isEmpty: true });
  const order = await createQuote(page, owner);

  await shareWithApp(page, { files: [PDF_FILE] });
  await page.getByRole('dialog').getByRole('button', { name: 'Ana Souza' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'laudo.pdf')).toBeVisible();
  await expect
    .poll(async () => (await syncFromAnotherPhone(page, owner)).attachments)
    .toMatchObject([{ orderId: order.id, name: 'laudo.pdf', internal: true, uploaded: true }]);
});

test('files that launch a fresh install wait for onboarding and start an order', async ({
  page,
  t,
}) => {
  const files = [PDF_FILE, buildSharedFile('foto.jpg', 'image/jpeg', await createPhoto(page))];
  await page.addInitScript((share) => (window.pendingShare = share), { files, text: '' });

  await startAsGuest(page);
  await pressButton(page, t('shareIntake:newOrder'));

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'laudo.pdf')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
});

test('a shared message fills a new order', async ({ page }) => {
  await startInDemoShop(page);

  await shareWithApp(page, { text: "Ana's Civic, oil change" });
  await pressButton(page, /^Fill a new order with AI/);

  await expect(page.getByRole('button', { name: 'Undo AI' })).toBeVisible();
  await expect(getVisibleText(page, 'Oil change')).toBeVisible();
});
