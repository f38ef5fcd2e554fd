import {
  fillFromCamera,
  fillFromMicrophone,
  fillFromText,
  getRow,
  takePhoto,
  waitForFill,
  waitForSheetsToClose,
} from './support/editor';
import { drawNote, drawPlate, test } from './support/fakeMedia';
import { expect, getFakeCalls, pressButton } from './support/fixtures';
import { startAsGuest, startInDemoShop } from './support/startApp';

function getAiMarks(scope) {
  return scope.getByRole('img', { name: 'Filled by AI' });
}

async function startGuestOrder(page) {
  await startAsGuest(page);
  await pressButton(page, 'New order');
}

async function startDemoOrder(page) {
  await startInDemoShop(page);
  await expect(page.getByText('Carlos Menezes')).toBeVisible();
  await pressButton(page, 'New order');
}

async function saveFirstOrder(page) {
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Order 1' })).toBeVisible();
}

test('acceptance 1: with no account, the asset field reads Vehicle and an order saves locally', async ({
  page,
  context,
}) => {
  await startGuestOrder(page);
  await context.setOffline(true);

  await getRow(page, 'Vehicle').click();
  await page.getByRole('searchbox', { name: 'Model or plate' }).fill('Civic');
  await pressButton(page, /^New vehicle/);
  await pressButton(page, 'Done');
  await saveFirstOrder(page);

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText('Civic')).toBeVisible();
});

test.describe('after saying "Ana\'s Civic, oil change"', () => {
  test.beforeEach(async ({ page, t, setMicrophoneSpeech }) => {
    await setMicrophoneSpeech("Ana's Civic, oil change");
    await startDemoOrder(page);
    await fillFromMicrophone(page, t);
  });

  test('acceptance 2: the customer, the asset and the priced item appear as AI-filled', async ({
    page,
  }) => {
    const expectedValues = { Customer: 'Ana', Vehicle: 'Civic', 'Oil change': 'R$120.00' };

    for (const [label, value] of Object.entries(expectedValues)) {
      await expect(getRow(page, label)).toContainText(value);
      await expect(getAiMarks(getRow(page, label))).toBeVisible();
    }
  });

  test('acceptance 3: Undo AI returns the fields to blank', async ({ page }) => {
    await expect(getAiMarks(page)).toHaveCount(3);

    await pressButton(page, 'Undo AI');

    await expect(getRow(page, 'Customer')).toContainText('Search or add');
    await expect(getRow(page, 'Vehicle')).toContainText('Search or add');
    await expect(getRow(page, 'Oil change')).toBeHidden();
  });
});

test('acceptance 4: saying "alignment is 100" prices the line', async ({
  page,
  t,
  setMicrophoneSpeech,
}) => {
  await setMicrophoneSpeech('alignment is 100');
  await startGuestOrder(page);
  await pressButton(page, 'Add service or part');
  await page.getByRole('textbox', { name: 'Description' }).fill('Alignment');
  await pressButton(page, 'Add');
  await expect(page.getByText('Set price')).toBeVisible();

  await fillFromMicrophone(page, t);

  await expect(getRow(page, 'Alignment')).toContainText('R$100.00');
  await expect(page.getByText('Set price')).toBeHidden();
});

test('a photographed plate brings the vehicle and its owner', async ({
  page,
  t,
  setCameraScene,
}) => {
  await setCameraScene(drawPlate('QPM4F72'));
  await startDemoOrder(page);

  await fillFromCamera(page, t);

  await expect(getRow(page, 'Vehicle')).toContainText('Fiat Strada');
  await expect(getRow(page, 'Customer')).toContainText('Carlos Menezes');
});

test('a photographed note fills the order from the catalog', async ({
  page,
  t,
  setCameraScene,
}) => {
  await setCameraScene(drawNote(['Roberto Tanaka', 'oil change', '4 spark plugs']));
  await startDemoOrder(page);

  await fillFromCamera(page, t);

  await expect(getRow(page, 'Customer')).toContainText('Roberto Tanaka');
  await expect(getRow(page, 'Total')).toContainText('R$288.00');
});

test('a draft survives a restart, and its fill can still be undone', async ({ page, t }) => {
  await startGuestOrder(page);
  await fillFromText(page, t, "Ana's Civic, oil change 120");
  await page.getByRole('textbox', { name: 'Internal' }).fill('Key under the mat');

  await page.reload();
  await pressButton(page, 'New order');

  await expect(page.getByText('Draft restored')).toBeVisible();
  await expect(getRow(page, 'Oil change')).toContainText('R$120.00');
  await pressButton(page, 'Undo AI');
  await expect(getRow(page, 'Oil change')).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Internal' })).toHaveValue('Key under the mat');
});

test('a recording made offline is kept through a restart, and Retry fills the order', async ({
  page,
  context,
  t,
  setMicrophoneSpeech,
}) => {
  await setMicrophoneSpeech("Ana's Civic, oil change");
  await startDemoOrder(page);
  await context.setOffline(true);
  await fillFromMicrophone(page, t);
  await expect(page.getByText('Needs connection')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await pressButton(page, 'New order');
  await pressButton(page, 'Retry');

  await waitForFill(page, t);
  await expect(getRow(page, 'Oil change')).toContainText('R$120.00');
});

test('one tap after the first order teaches the catalog its price', async ({ page, t }) => {
  await startGuestOrder(page);
  await fillFromText(page, t, "Ana's Civic, oil change 120");
  await saveFirstOrder(page);
  await pressButton(page, 'Add to catalog');
  await pressButton(page, 'Back');

  await pressButton(page, 'New order');
  await fillFromText(page, t, 'oil change');

  await expect(getRow(page, 'Oil change')).toContainText('R$120.00');
});

test('a swiped line is removed, and Undo brings it back', async ({ page, t }) => {
  await startGuestOrder(page);
  await fillFromText(page, t, 'oil change 120');
  const { x, y, width } = await getRow(page, 'Oil change').boundingBox();

  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 20, { steps: 10 });
  await page.mouse.up();

  await expect(getRow(page, 'Total')).toContainText('R$0.00');
  await pressButton(page, 'Undo');
  await expect(getAiMarks(getRow(page, 'Oil change'))).toBeVisible();
});

test('a double tap on Save saves one order with its photo and checklist', async ({
  page,
  t,
  setCameraScene,
}) => {
  await setCameraScene(drawPlate('QPM4F72'));
  await startGuestOrder(page);
  await pressButton(page, 'Add photos or files');
  await pressButton(page, 'Take photos');
  await takePhoto(page, t);
  await pressButton(page, 'Done · 1 photo');
  await waitForSheetsToClose(page);
  await pressButton(page, 'Add checklist');
  await page.getByRole('radiogroup', { name: 'Brakes' }).getByLabel('Fail').click();

  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();

  await expect(page.getByRole('heading', { name: 'Order 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await expect(page.getByText('1 failed')).toBeVisible();
});

test('a long press on New order opens the editor already recording', async ({
  page,
  t,
  setMicrophoneSpeech,
}) => {
  await setMicrophoneSpeech("Ana's Civic, oil change");
  await startInDemoShop(page);

  await page.getByRole('button', { name: 'New order' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.mouse.up();

  await waitForFill(page, t);
  await expect(getRow(page, 'Oil change')).toBeVisible();
});

test('Paste fills the order from the clipboard', async ({ page, context, t }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startGuestOrder(page);
  await page.evaluate(() => navigator.clipboard.writeText('oil change 120'));

  await pressButton(page, t('aiFill:actions.type'));
  await pressButton(page, t('aiFill:text.paste'));
  await expect(page.getByLabel(t('aiFill:text.label'))).toHaveValue('oil change 120');
  await pressButton(page, t('aiFill:text.submit'));

  await expect(getRow(page, 'Oil change')).toContainText('R$120.00');
});

test('a denied microphone leads to the system settings', async ({ page }) => {
  await startGuestOrder(page);

  await pressButton(page, 'Speak');
  await pressButton(page, 'Open Settings');

  expect(await getFakeCalls(page, 'openSystemSettings')).toHaveLength(1);
});

test('changing the total of an approved order asks first, and makes it a quote', async ({
  page,
}) => {
  await startInDemoShop(page);
  await page.getByRole('searchbox').fill('Tanaka kit');
  await page.getByText('Roberto Tanaka').click();
  await pressButton(page, 'Edit');
  await getRow(page, 'Total').click();
  await page.getByRole('textbox', { name: 'Discount' }).fill('1000');
  await pressButton(page, 'Done');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alertdialog')).toContainText('R$160.00 to refund');
  await pressButton(page, 'Save anyway');
  await expect(page.getByRole('button', { name: 'Mark as approved' })).toBeVisible();
});
