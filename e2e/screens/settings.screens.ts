import { pressButton, test } from '../support/fixtures';
import { startAsGuest, startInDemoShop } from '../support/startApp';

test('onboarding', async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByText(t('onboarding:start')).waitFor();
  await capture('onboarding');
});

test("a guest's settings", async ({ page, t, capture }) => {
  await startAsGuest(page);
  await pressButton(page, t('settings:title'));
  await capture('settings-guest');
  await pressButton(page, t('settings:appearance.title'));
  await capture('settings-appearance');
});

test("an owner's settings", async ({ page, t, capture }) => {
  await startInDemoShop(page);
  await pressButton(page, t('settings:title'));
  await capture('settings-owner');
});
