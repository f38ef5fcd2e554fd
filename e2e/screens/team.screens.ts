import { expect, pressButton, test } from '../support/fixtures';
import { openSettingsRow } from '../support/settings';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test('the team on Pro', async ({ page, t, capture }) => {
  const { technician } = await startInDemoShop(page, {
    plan: 'pro',
    isEmpty: true,
    technicianPermissions: ['price_edits'],
  });
  await openSettingsRow(page, t, 'Team');
  await pressButton(page, t('team:invite.title'));
  await page.getByLabel(t('account:fields.name')).fill('Bruno Reis');
  await capture('team-invite');
  await page.getByLabel(t('account:fields.email')).fill(technician.email);
  await pressButton(page, t('team:invite.send'));
  await expect(page.getByText(t('team:errors.already_member'))).toBeVisible();
  await capture('team-invite-refused');

  await page.getByLabel(t('account:fields.email')).fill('bruno.reis@example.com');
  await pressButton(page, t('team:invite.send'));
  await expect(page.getByText(t('team:sections.invited'), { exact: true })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await capture('team');
  await pressButton(page, /^Bruno Reis/);
  await capture('team-member-invited');
  await pressButton(page, t('actions.back'));

  await pressButton(page, /^Diego Alves/);
  await capture('team-member');
  await pressButton(page, t('team:deactivate.action'));
  await capture('team-member-deactivation');
  await pressButton(page, t('team:deactivate.action'));
  await expect(page.getByText(t('team:status.deactivated'))).toBeVisible();
  await capture('team-member-deactivated');
});

test('the team on Starter', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'starter', isEmpty: true });
  await openSettingsRow(page, t, 'Team');
  await expect(page.getByText('Diego Alves')).toBeVisible();
  await capture('team-full');
  await pressButton(page, /^Diego Alves/);
  await capture('team-member-locked');
});

test('the team on Free', async ({ page, t, capture }) => {
  await startInDemoShop(page, { plan: 'free', isEmpty: true });
  await openSettingsRow(page, t, 'Team');
  await capture('team-locked');
});

test("a guest's team", async ({ page, t, capture }) => {
  await startAsGuest(page);
  await openSettingsRow(page, t, 'Team');
  await capture('team-guest');
});
