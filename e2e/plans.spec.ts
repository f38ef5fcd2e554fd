import { waitForSheetsToClose } from './support/editor';
import { expect, pressButton, test } from './support/fixtures';
import { getVisibleText, openOrderByNumber } from './support/orders';
import { failPurchases, startWithOrders } from './support/plans';
import { openSettingsRow } from './support/settings';
import { addVehicle, generateEmail, signInByEmail } from './support/signIn';
import { startAsGuest, startInDemoShop } from './support/startApp';

test('acceptance 5: at the limit New order warns, and orders stay editable', async ({
  page,
  t,
}) => {
  await startWithOrders(page, 10);

  await pressButton(page, t('orders:newOrder.label'));
  await expect(page.getByRole('dialog', { name: t('plans:limit.title') })).toContainText('10/10');
  await pressButton(page, t('actions.close'));
  await waitForSheetsToClose(page);

  await openOrderByNumber(page, t, 3);
  await pressButton(page, t('actions.edit'));
  await addVehicle(page, t, 'Kombi');
  await pressButton(page, t('actions.save'));
  await expect(page.getByRole('button', { name: t('orders:menu') })).toBeVisible();
  await expect(getVisibleText(page, 'Kombi').first()).toBeVisible();
});

test('Continue opens the editor, and the warning shows once a launch', async ({ page, t }) => {
  const saveButton = page.getByRole('button', { name: t('actions.save'), exact: true });
  await startWithOrders(page, 10);

  await pressButton(page, t('orders:newOrder.label'));
  await pressButton(page, t('actions.continue'));
  await expect(saveButton).toBeVisible();
  await waitForSheetsToClose(page);
  await pressButton(page, new RegExp(`^(${t('actions.close')}|${t('actions.back')})$`));
  await expect(saveButton).toBeHidden();
  await pressButton(page, t('orders:newOrder.label'));

  await expect(saveButton).toBeVisible();
});

test('an upgrade from a locked state unlocks the feature', async ({ page, t }) => {
  const lockedTitle = page.getByText(t('plans:locked.title', { plan: 'Pro' }));
  await startInDemoShop(page, { plan: 'free', isEmpty: true });
  await openSettingsRow(page, t, 'Stages');
  await expect(lockedTitle).toBeVisible();

  await pressButton(page, t('plans:upgrade'));
  await pressButton(page, t('plans:change.subscribe.action', { plan: 'Pro' }));
  await pressButton(page, t('actions.done'));

  await expect(page.getByRole('heading', { name: t('stages:title'), exact: true })).toBeVisible();
  await expect(lockedTitle).toHaveCount(0);
});

test('a failed purchase leaves the plan unchanged', async ({ page, t }) => {
  await startInDemoShop(page, { plan: 'starter', isEmpty: true });
  await failPurchases(page);
  await openSettingsRow(page, t, 'Plans');

  await pressButton(page, t('plans:change.upgrade.action', { plan: 'Pro' }));

  await expect(page.getByText(t('plans:errors.purchase_failed'))).toBeVisible();
  await expect(getVisibleText(page, t('plans:current.title', { plan: 'Starter' }))).toBeVisible();
});

test("a guest's purchase continues after sign-in", async ({ page, t }) => {
  await startAsGuest(page);
  await openSettingsRow(page, t, 'Plans');

  await pressButton(page, t('plans:signInToSubscribe'));
  await signInByEmail(page, t, generateEmail());

  await expect(page.getByText(t('plans:outcome.active.title', { plan: 'Starter' }))).toBeVisible();
});
