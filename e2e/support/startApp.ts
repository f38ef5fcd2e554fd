import { expect, type Page } from '@playwright/test';

import { APP_URL } from './environment';
import { createDemoShop } from './server';

interface DemoShopOptions {
  plan?: 'free' | 'starter' | 'pro' | 'business';
  isEmpty?: boolean;
  technicianPermissions?: string[];
  role?: 'owner' | 'technician';
}

function waitForHome(page: Page) {
  return expect(page.getByRole('tablist')).toBeVisible();
}

/** Finishes onboarding as an automotive guest with an empty catalog, and ends on Home. */
export async function startAsGuest(page: Page) {
  await page.goto(APP_URL);
  await page.getByRole('switch').uncheck();
  await page.getByRole('button', { name: /^(Começar|Get started)$/ }).click();
  await waitForHome(page);
}

/** Opens the app signed in with a session of `startInDemoShop`, and ends on Home. */
export async function startWithSession(page: Page, session) {
  await page.addInitScript(
    ({ appUrl, storedSession }) => {
      // The marker keeps a reload from undoing a sign-out.
      if (location.origin !== appUrl || localStorage.isSessionSeeded) return;
      localStorage.isSessionSeeded = true;
      localStorage['secure:session'] = JSON.stringify(storedSession);
    },
    {
      appUrl: APP_URL,
      storedSession: {
        ...session,
        workspaceId: session.workspace.id,
        memberId: session.member.id,
        accessToken: session.access,
        refreshToken: session.refresh,
        status: 'active',
        guestMergeStep: null,
      },
    },
  );
  await page.goto(APP_URL);
  await waitForHome(page);
}

/** Signs in to a new copy of server/dev/demo/shop.json. Returns its members' sessions by role. */
export async function startInDemoShop(
  page: Page,
  { role = 'owner', ...options }: DemoShopOptions = {},
) {
  const locale = await page.evaluate(() => (navigator.language === 'pt-BR' ? 'pt-BR' : 'en'));
  const sessions = await createDemoShop(page, { locale, ...options });
  await startWithSession(page, sessions[role]);
  return sessions;
}
