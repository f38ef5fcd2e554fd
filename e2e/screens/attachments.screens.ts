import { takePhoto } from '../support/editor';
import { drawPlate, test } from '../support/fakeMedia';
import { chooseFile, pressButton } from '../support/fixtures';
import { startInDemoShop } from '../support/startApp';

test('photos and files', async ({ page, context, t, capture, setCameraScene }) => {
  await setCameraScene(drawPlate('BRA2E19'));
  await startInDemoShop(page);
  await pressButton(page, t('orders:newOrder.label'));
  await pressButton(page, t('attachments:add.title'));
  await capture('attachments-add');
  await pressButton(page, t('attachments:add.camera'));
  await takePhoto(page, t);
  await takePhoto(page, t);
  await capture('attachments-camera');
  await pressButton(page, t('attachments:camera.done', { count: 2 }));

  await pressButton(page, t('attachments:photo', { number: 2 }));
  await page.getByRole('switch', { name: t('attachments:internal.title') }).check();
  await capture('attachments-viewer');
  await pressButton(page, t('actions.remove'));
  await capture('attachments-remove');
  await pressButton(page, t('actions.close'));

  await pressButton(page, t('attachments:add.title'));
  const file = { name: 'NF-4821.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(90_000) };
  await chooseFile(page, t('attachments:add.file'), file);
  await page.getByText(file.name).click();
  await capture('attachments-file');
  await pressButton(page, t('actions.close'));

  await context.setOffline(true);
  await pressButton(page, t('actions.save'));
  await page.getByText(t('attachments:upload.queued')).last().scrollIntoViewIfNeeded();
  await capture('attachments-queued');
});
