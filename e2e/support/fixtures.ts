import { test as base, expect, type FileChooser, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/locales/i18n';

import { API_URL } from './environment';
import { captureScreen } from './screenshots';

interface Fixtures {
  /** A page with storage of its own. */
  secondPhone: Page;
  /** The app's text size setting. */
  textSize: number;
  /** Translates a key, such as `t('settings:title')`, into the language of the run. */
  t: TFunction;
  /** Checks the current screen and saves its pictures under `name`. */
  capture: (name: string) => Promise<void>;
}

/** Points `page` at the test server. The `page` fixture does this; a second phone calls it. */
export async function preparePage(page: Page, textSize = 1) {
  await page.addInitScript(
    ({ apiUrl, preferences }) => {
      if (window !== window.top || location.protocol !== 'http:') return;
      window.apiUrl = apiUrl;
      localStorage.preferences ??= JSON.stringify({ state: preferences, version: 0 });
    },
    { apiUrl: API_URL, preferences: { textSize } },
  );
}

export const test = base.extend<Fixtures>({
  textSize: [1, { option: true }],
  page: async ({ page, textSize }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await preparePage(page, textSize);
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await preparePage(page);
    await provide(page);
    await context.close();
  },
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale === 'pt-BR' ? 'pt-BR' : 'en')),
  capture: ({ page }, provide, testInfo) =>
    provide((name) => captureScreen(page, `screenshots/${name}.${testInfo.project.name}`)),
});

/** Returns the argument lists of the calls that the fake named `name` received. */
export function getFakeCalls(page: Page, name: string) {
  return page.evaluate(
    (callName) =>
      (window.fakeCalls ?? []).filter((call) => call.name === callName).map((call) => call.args),
    name,
  );
}

export function pressButton(page: Page, name: string | RegExp) {
  // Sheets and dialogs come last in the document, above the screen that opened them.
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Presses `buttonName`, and answers the file picker that it opens with `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

export { expect };
