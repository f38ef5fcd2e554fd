import { expect, type Page } from '@playwright/test';

const VARIANTS = [
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

const LAYOUT_DELAY_MS = 300;

function findUnlabelledControls(page: Page) {
  return page
    .locator('button, input, textarea, select, [role=button], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        // Icons are glyphs in a private-use range, so they match neither letters nor digits.
        .filter(
          (control) =>
            !control.labels?.length && !/[\p{L}\d]/u.test(control.ariaLabel ?? control.textContent),
        )
        .map((control) => control.outerHTML),
    );
}

/** Saves the screen dark on a small phone and light on a usual one. */
export async function captureScreen(page: Page, pathPrefix: string) {
  expect.soft(await findUnlabelledControls(page), 'controls with no label').toEqual([]);

  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}.${colorScheme}-${width}.png` });
  }
}
