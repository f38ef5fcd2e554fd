import {
  fillFromText,
  getRow,
  submitText,
  takePhoto,
  waitForCameraFrame,
  waitForFill,
  waitForSheetsToClose,
} from '../support/editor';
import { drawPlate, test } from '../support/fakeMedia';
import { pressButton } from '../support/fixtures';
import { startAsGuest, startInDemoShop } from '../support/startApp';

const SENTENCES = {
  'pt-BR': {
    job: 'Civic da Ana, troca de óleo, 4 litros de óleo sintético e filtro de óleo, barulho na suspensão',
    correction: 'troca de óleo é 100, tira o filtro, desconto de 20',
    ambiguous: 'Marcos, troca de óleo',
    similarItems: 'filtro de óleo 38 e filtro de ar 55',
    ambiguousItem: 'filtro',
    firstJob: 'Onix do Paulo placa RIO2A18, troca de óleo 120 e alinhamento',
    unknownItem: 'tira o amortecedor',
    item: 'Troca de óleo',
  },
  'en-US': {
    job: "Ana's Civic, oil change, 4 liters of synthetic oil and oil filter, noise in the suspension",
    correction: 'oil change is 100, remove the filter, discount of 20',
    ambiguous: 'Marcos, oil change',
    similarItems: 'oil filter 38 and air filter 55',
    ambiguousItem: 'filter',
    firstJob: "Paulo's Onix plate RIO2A18, oil change 120 and alignment",
    unknownItem: 'remove the shock absorber',
    item: 'Oil change',
  },
};
const LONG_SPEECH = "Ana's Civic, oil change and wheel alignment, ".repeat(20);

async function closeSheet(page, t) {
  await pressButton(page, t('actions.close'));
  await waitForSheetsToClose(page);
}

test.describe('a guest', () => {
  test.beforeEach(async ({ page, t }) => {
    await startAsGuest(page);
    await pressButton(page, t('orders:newOrder.label'));
  });

  test('the first order', async ({ page, t, locale, capture }) => {
    await capture('editor-empty');
    await pressButton(page, t('aiFill:actions.type'));
    await capture('editor-type');
    await closeSheet(page, t);
    await fillFromText(page, t, SENTENCES[locale].firstJob);
    await capture('editor-price-missing');
    await page.getByText(t('editor:items.setPrice')).click();
    await capture('editor-set-price');
    await closeSheet(page, t);
    await getRow(page, t('editor:customer.new')).click();
    await capture('editor-new-customer');
    await closeSheet(page, t);
    await getRow(page, t('editor:asset.new.automotive')).click();
    await capture('editor-new-asset');

    await page.reload();
    await capture('editor-draft-on-home');
    await pressButton(page, t('orders:newOrder.label'));
    await capture('editor-restored');
    await pressButton(page, t('actions.save'));
    await capture('editor-saved');
  });

  test('recording', async ({ page, t, capture, setMicrophoneSpeech }) => {
    await pressButton(page, t('aiFill:actions.speak'));
    await page.getByText(t('actions.openSettings')).waitFor();
    await capture('editor-microphone-denied');
    await closeSheet(page, t);

    await setMicrophoneSpeech(LONG_SPEECH);
    await pressButton(page, t('aiFill:actions.speak'));
    await page.getByText(/^0:0[3-9]$/).waitFor();
    await capture('editor-recording');
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await waitForSheetsToClose(page);
    await capture('editor-interrupted');
  });

  test('a silent recording, or a missing speech model', async ({
    page,
    t,
    capture,
    setMicrophoneSpeech,
  }) => {
    await setMicrophoneSpeech(' ');
    await pressButton(page, t('aiFill:actions.speak'));
    await page.getByText(/^0:0[1-9]$/).waitFor();
    await pressButton(page, t('actions.done'));
    await waitForFill(page, t);
    await capture('editor-no-speech');
  });

  test('failures', async ({ page, context, t, locale, capture }) => {
    await fillFromText(page, t, SENTENCES[locale].firstJob);
    await fillFromText(page, t, SENTENCES[locale].unknownItem);
    await capture('editor-item-not-found');
    await fillFromText(page, t, '???');
    await capture('editor-unrecognized');

    await page.route('**/ai/fill', () => {});
    await submitText(page, t, SENTENCES[locale].correction);
    await waitForSheetsToClose(page);
    await capture('editor-processing');
    await pressButton(page, t('actions.cancel'));
    await context.setOffline(true);
    await page.unrouteAll();
    await pressButton(page, t('actions.retry'));
    await capture('editor-offline');
    await pressButton(page, t('actions.close'));
    await capture('editor-discard');
  });

  test('an ambiguous item', async ({ page, t, locale, capture }) => {
    await fillFromText(page, t, SENTENCES[locale].similarItems);
    await pressButton(page, t('actions.save'));
    await pressButton(page, t('editor:catalogSuggestion.add'));
    await pressButton(page, t('actions.back'));
    await pressButton(page, t('orders:newOrder.label'));
    await fillFromText(page, t, SENTENCES[locale].ambiguousItem);
    await page.getByText(t('editor:ambiguous.question')).waitFor();
    await capture('editor-ambiguous-item');
  });

  test('a denied camera', async ({ page, t, capture }) => {
    await pressButton(page, t('aiFill:actions.camera'));
    await page.getByText(t('attachments:camera.deniedTitle')).waitFor();
    await capture('editor-camera-denied');
  });
});

test.describe('the demo shop', () => {
  test.beforeEach(async ({ page, t }) => {
    await startInDemoShop(page);
    await page.getByText('Carlos Menezes').waitFor();
    await pressButton(page, t('orders:newOrder.label'));
  });

  test('a fill and its correction', async ({ page, t, locale, capture, setMicrophoneSpeech }) => {
    await fillFromText(page, t, SENTENCES[locale].job);
    await capture('editor-filled');
    await setMicrophoneSpeech(LONG_SPEECH);
    await pressButton(page, t('aiFill:actions.speak'));
    await page.getByText(/^0:0[2-9]$/).waitFor();
    await capture('editor-recording-correction');
    await closeSheet(page, t);
    await fillFromText(page, t, SENTENCES[locale].correction);
    await capture('editor-corrected');
    await page.getByText(t('editor:items.add')).scrollIntoViewIfNeeded();
    await capture('editor-items');
    await getRow(page, SENTENCES[locale].item).click();
    await capture('editor-item');
    await closeSheet(page, t);
    await getRow(page, t('editor:totals.total')).click();
    await capture('editor-totals');
    await closeSheet(page, t);
    await page.getByText(t('editor:notes.internal.hint')).scrollIntoViewIfNeeded();
    await capture('editor-notes');
    await pressButton(page, t('aiFill:card.undoAllFills'));
    await capture('editor-undone');
  });

  test('ambiguous matches', async ({ page, t, locale, capture }) => {
    await fillFromText(page, t, SENTENCES[locale].ambiguous);
    await capture('editor-ambiguous');
  });

  test('the camera', async ({ page, t, capture, setCameraScene }) => {
    await setCameraScene(drawPlate('QPM4F72'));
    await pressButton(page, t('aiFill:actions.camera'));
    await waitForCameraFrame(page);
    await capture('editor-camera');
    await takePhoto(page, t);
    await capture('editor-camera-retake');
    await pressButton(page, t('aiFill:camera.usePhoto'));
    await waitForFill(page, t);
    await capture('editor-photo-filled');
  });

  test('by hand', async ({ page, t, locale, capture }) => {
    await getRow(page, t('editor:customer.label')).click();
    await capture('editor-customer-search');
    await getRow(page, 'Ana Souza').click();
    await getRow(page, t('asset.automotive')).click();
    await capture('editor-asset-search');
    await closeSheet(page, t);
    await getRow(page, t('editor:assignee.label')).click();
    await capture('editor-assignee');
    await closeSheet(page, t);
    await pressButton(page, t('editor:items.add'));
    await getRow(page, SENTENCES[locale].item).click();
    await capture('editor-catalog');
  });
});

test('a technician without the price permission', async ({ page, t, locale, capture }) => {
  await startInDemoShop(page, { role: 'technician', technicianPermissions: [] });
  await page.getByText('Carlos Menezes').waitFor();
  await pressButton(page, t('orders:newOrder.label'));
  await fillFromText(page, t, `${SENTENCES[locale].item} 150`);
  await getRow(page, SENTENCES[locale].item).click();
  await capture('editor-price-locked');
});

test('an approved order with a payment', async ({ page, t, capture }) => {
  await startInDemoShop(page);
  await page.getByRole('searchbox').fill('Tanaka kit');
  await page.getByText('Roberto Tanaka').click();
  await pressButton(page, t('actions.edit'));
  await capture('editor-approved');
  await getRow(page, t('editor:totals.total')).click();
  await page.getByRole('textbox', { name: t('editor:totals.discount') }).fill('1000');
  await pressButton(page, t('actions.done'));
  await pressButton(page, t('actions.save'));
  await capture('editor-confirm-reset');
});
