import { chooseFile, expect, pressButton, test } from './support/fixtures';
import { getVisibleText, openOrder } from './support/orders';
import { openSettingsRow } from './support/settings';
import {
  addVehicle,
  createShop,
  generateEmail,
  openAccount,
  openSignIn,
  openSignInFromOnboarding,
  saveGuestOrder,
  signInByEmail,
} from './support/signIn';
import { startAsGuest, startInDemoShop, startWithSession } from './support/startApp';

function expectLoadedImage(image) {
  return expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

test("email sign-in uploads a guest's order", async ({ page, secondPhone, t }) => {
  const email = generateEmail();
  await saveGuestOrder(page, t);

  await openSignIn(page, t);
  await signInByEmail(page, t, email);

  await openSignInFromOnboarding(secondPhone, t);
  await signInByEmail(secondPhone, t, email);
  await openOrder(secondPhone, t, 'Kombi');
  await expect(secondPhone.getByRole('heading', { name: 'Order 1' })).toBeVisible();
});

test("a guest's order joins a workspace with data after a confirmation", async ({
  page,
  secondPhone,
  t,
}) => {
  const { owner, technician } = await createShop(page, { isEmpty: false });
  await saveGuestOrder(page, t);
  await openSignIn(page, t);
  await signInByEmail(page, t, owner.email);

  await expect(page.getByText(`Merge your data into “${owner.workspace.name}”?`)).toBeVisible();
  await pressButton(page, 'Merge and sign in');

  await startWithSession(secondPhone, technician);
  await secondPhone.getByRole('searchbox').fill('Kombi');
  await expect(secondPhone.getByRole('button', { name: /Kombi/ }).first()).toBeVisible();
});

test("a guest's business profile and logo reach their account", async ({
  page,
  secondPhone,
  t,
}) => {
  const email = generateEmail();
  await startAsGuest(page);
  await openSettingsRow(page, t, 'BusinessProfile');
  await chooseFile(page, 'Choose logo', 'assets/icon.png');
  await expect(page.getByLabel('Remove logo')).toBeVisible();
  await page.getByLabel('CPF or CNPJ').fill('11222333000181');
  await pressButton(page, 'Save');

  await pressButton(page, 'Sign in');
  await signInByEmail(page, t, email);

  await openSignInFromOnboarding(secondPhone, t);
  await signInByEmail(secondPhone, t, email);
  await openSettingsRow(secondPhone, t, 'BusinessProfile');
  await expect(secondPhone.getByLabel('CPF or CNPJ')).toHaveValue('11.222.333/0001-81');
  await expectLoadedImage(secondPhone.locator('img').last());
});

for (const provider of ['Apple', 'Google']) {
  test(`sign-in with ${provider} creates the account`, async ({ page, t }) => {
    await openSignInFromOnboarding(page, t);

    const popup = page.waitForEvent('popup');
    await pressButton(page, `Continue with ${provider}`);
    const consentPage = await popup;
    await consentPage.getByLabel('Name').fill('Marta Nunes');
    await consentPage.getByLabel('Email').fill(generateEmail());
    await pressButton(consentPage, 'Continue');

    await openAccount(page, t);
    await expect(page.getByText("Marta Nunes's business")).toBeVisible();
  });
}

test('an invitation is accepted on a second phone', async ({ page, secondPhone, t }) => {
  const email = generateEmail();
  await startInDemoShop(page, { plan: 'pro' });
  await openSettingsRow(page, t, 'Team');
  await pressButton(page, 'Invite a technician');
  await page.getByLabel('Name', { exact: true }).fill('Bruno Reis');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('switch', { name: 'See finances' }).uncheck();
  await pressButton(page, 'Send invitation');
  await expect(page.getByRole('heading', { name: 'Pending invitations' })).toBeVisible();

  await openSignInFromOnboarding(secondPhone, t);
  await signInByEmail(secondPhone, t, email);
  await pressButton(secondPhone, 'Accept');

  await expect(getVisibleText(secondPhone, 'Carlos Menezes').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bruno Reis Limited access' })).toBeVisible();
});

test('a deactivated technician loses access', async ({ page, secondPhone, t }) => {
  const { technician } = await startInDemoShop(page, { isEmpty: true });
  await startWithSession(secondPhone, technician);

  await openSettingsRow(page, t, 'Team');
  await pressButton(page, /^Diego Alves/);
  await pressButton(page, 'Deactivate');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();

  await openAccount(secondPhone, t);
  await expect(
    secondPhone.getByRole('heading', { name: 'You are no longer on this team' }),
  ).toBeVisible();
});

test('account deletion offers the export first', async ({ page, t }) => {
  await startInDemoShop(page, { isEmpty: true });
  await openAccount(page, t);
  await pressButton(page, 'Delete account');

  await pressButton(page, t('settings:rows.Export'));

  await expect(getVisibleText(page, t('reports:export.message'))).toBeVisible();
});

test('deleting the account erases it from the phone and the server', async ({ page, t }) => {
  const { owner } = await startInDemoShop(page);
  await openAccount(page, t);
  await pressButton(page, 'Delete account');

  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.workspace.id);
  await pressButton(page, t('onboarding:signIn'));
  await signInByEmail(page, t, owner.email);
  await expect(
    page.getByRole('heading', { name: t('home:defaultTitle'), exact: true }),
  ).toBeVisible();
});

test("a photo taken offline reaches a teammate's phone", async ({
  page,
  context,
  secondPhone,
  t,
}) => {
  const { technician } = await startInDemoShop(page, { isEmpty: true });
  await context.setOffline(true);
  await pressButton(page, 'New order');
  await addVehicle(page, t, 'Kombi');
  await pressButton(page, 'Add photos or files');
  await chooseFile(page, 'Choose from gallery', 'assets/icon.png');
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Number pending' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1, Waiting to upload' })).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Order 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 1', exact: true })).toBeVisible();
  await startWithSession(secondPhone, technician);
  await openOrder(secondPhone, t, 'Kombi');
  await expectLoadedImage(secondPhone.getByRole('button', { name: /^Photo 1/ }).locator('img'));
});
