import { expect, pressButton, test } from '../support/fixtures';
import { createPhoto } from '../support/links';
import { buildSharedFile, shareWithApp } from '../support/shares';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test('shared files', async ({ page, t, capture }) => {
  await startInDemoShop(page);
  const photo = buildSharedFile('IMG_2041.jpg', 'image/jpeg', await createPhoto(page));
  await shareWithApp(page, { files: [photo, buildSharedFile('laudo.pdf', 'application/pdf')] });
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeVisible();
  await capture('share-files');
  await sheet.getByRole('searchbox').fill('Fusca');
  await capture('share-no-results');
  await pressButton(page, t('actions.clearSearch'));
  await sheet.getByRole('button', { name: 'Ana Souza' }).first().click();
  await expect(page.getByRole('status')).toBeVisible();
  await capture('share-attached');
});

test('a shared message with no orders yet', async ({ page, capture }) => {
  await startAsGuest(page);
  await shareWithApp(page, { text: 'Bom dia! Aqui é a Ana, do Civic. Preciso trocar o óleo.' });
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('share-message');
});
