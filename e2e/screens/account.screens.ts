import { API_URL } from '../support/environment';
import { chooseFile, expect, pressButton, test } from '../support/fixtures';
import { openSettingsRow } from '../support/settings';
import {
  createShop,
  generateEmail,
  inviteMember,
  openAccount,
  openSignIn,
  openSignInFromOnboarding,
  readMailedCode,
  requestCode,
  saveGuestOrder,
  signInByEmail,
} from '../support/signIn';
import { startInDemoShop } from '../support/startApp';

test('sign-in by email', async ({ page, context, t, capture }) => {
  const email = generateEmail();
  await openSignInFromOnboarding(page, t);
  await capture('sign-in');

  await context.setOffline(true);
  await pressButton(page, t('account:signIn.google'));
  await expect(page.getByText(t('errors.needs_connection'))).toBeVisible();
  await capture('sign-in-offline');
  await context.setOffline(false);

  await requestCode(page, t, email);
  const code = await readMailedCode(page, email);
  await page.getByLabel(t('account:code.label')).fill(code.slice(0, 4));
  await capture('sign-in-code');
  await page.getByLabel(t('account:code.label')).fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText(t('account:errors.code_incorrect'))).toBeVisible();
  await capture('sign-in-code-refused');

  await page.goto(`${API_URL}/dev/mail?to=${email}`);
  await capture('mail-code');
});

test("merging a guest's data", async ({ page, t, capture }) => {
  const { owner } = await createShop(page, { isEmpty: false });
  await saveGuestOrder(page, t);
  await openSignIn(page, t);
  await signInByEmail(page, t, owner.email);
  await capture('sign-in-merge');
});

test('an invitation', async ({ page, t, capture }) => {
  const email = generateEmail();
  await inviteMember(page, (await createShop(page)).owner, 'Bruno Reis', email);
  await page.goto(`${API_URL}/dev/mail?to=${email}`);
  await capture('mail-invitation');

  await openSignInFromOnboarding(page, t);
  await signInByEmail(page, t, email);
  await capture('sign-in-invitation');
});

test('an account with two workspaces', async ({ page, t, capture }) => {
  const email = generateEmail();
  await openSignInFromOnboarding(page, t);
  await signInByEmail(page, t, email);
  await inviteMember(page, (await createShop(page)).owner, 'Bruno Reis', email);
  await openAccount(page, t);
  await expect(page.getByText(t('account:workspaces.current'))).toBeVisible();
  await capture('account-invitation');

  await pressButton(page, t('account:invitation.accept'));
  await openAccount(page, t);
  await pressButton(page, t('account:signOut.action'));
  await capture('account-sign-out');
  await pressButton(page, t('account:signOut.action'));
  await pressButton(page, t('onboarding:signIn'));
  await signInByEmail(page, t, email);
  await capture('sign-in-workspaces');
});

test('the account screen', async ({ page, t, capture }) => {
  await startInDemoShop(page, { isEmpty: true });
  await openAccount(page, t);
  await expect(page.getByText(t('account:workspaces.current'))).toBeVisible();
  await capture('account');
  await pressButton(page, t('account:name.edit'));
  await capture('account-name');
  await pressButton(page, t('actions.close'));
  await pressButton(page, t('account:deletion.title'));
  await expect(page.getByText(t('account:deletion.identity'))).toBeVisible();
  await capture('account-deletion');
});

test('the account screen offline', async ({ page, context, t, capture }) => {
  await startInDemoShop(page, { isEmpty: true });
  await context.setOffline(true);
  await openSettingsRow(page, t, 'BusinessProfile');
  await page.getByLabel(t('account:profile.city')).fill('Campinas');
  await pressButton(page, t('actions.save'));
  await pressButton(page, new RegExp(`^${t('account:title')} `));
  await capture('account-offline');
  await pressButton(page, t('account:signOut.action'));
  await capture('account-sign-out-unsent');
});

test('an expired session', async ({ page, t, capture }) => {
  await startInDemoShop(page, { isEmpty: true });
  await page.evaluate(() => {
    const session = JSON.parse(localStorage['secure:session']);
    const tokens = { accessToken: 'expired', refreshToken: 'expired' };
    localStorage['secure:session'] = JSON.stringify({ ...session, ...tokens });
  });
  await page.reload();
  await openAccount(page, t);
  await expect(page.getByText(t('account:required.session_expired.title'))).toBeVisible();
  await capture('account-expired');
});

test('the business profile', async ({ page, t, capture }) => {
  await startInDemoShop(page, { isEmpty: true });
  await openSettingsRow(page, t, 'BusinessProfile');
  await capture('business-profile');

  await chooseFile(page, t('account:logo.choose'), 'assets/icon.png');
  await expect(page.getByText(t('account:logo.change'))).toBeVisible();
  await page.getByLabel(t('account:profile.taxId')).fill('11.222.333/0001-80');
  await pressButton(page, t('actions.save'));
  await capture('business-profile-invalid');

  await page.getByLabel(t('account:profile.validity')).scrollIntoViewIfNeeded();
  await capture('business-profile-quotes');
  await page.getByLabel(t('account:profile.currency')).selectOption({ index: 1 });
  await page.getByLabel(t('account:profile.locale')).scrollIntoViewIfNeeded();
  await capture('business-profile-region');
});
