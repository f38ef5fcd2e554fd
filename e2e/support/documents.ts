import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { fillFromText } from './editor';
import { pressButton } from './fixtures';
import { createQuote, FULL_QUOTE } from './links';
import { startAsGuest } from './startApp';

/** Ends on the Order detail of a guest's first order. */
export async function saveGuestQuote(page: Page, t: TFunction) {
  await startAsGuest(page);
  await pressButton(page, /^(Nova OS|New order)$/);
  const isPortuguese = await page.evaluate(() => navigator.language === 'pt-BR');
  await fillFromText(
    page,
    t,
    isPortuguese ? 'Civic da Ana, troca de óleo 120' : "Ana's Civic, oil change 120",
  );
  await pressButton(page, t('actions.save'));
}

/** Each line's name starts and ends with its index, which shows whether a page break splits it. */
export function createLargeQuote(page: Page, session) {
  const items = Array.from({ length: 80 }, (_, index) => ({
    type: index < 30 ? 'service' : 'part',
    name: `START${index} ${'Kit de embreagem com atuador hidráulico '.repeat(1 + (index % 4))}END${index}`,
    qty: '2.5',
    unitPriceCents: 3995 + index * 7001,
  }));
  const customer = { name: '<b>Zé & Filhos</b> #2 🔧' };
  return createQuote(page, session, { ...FULL_QUOTE, customer, items, photoCount: 30 });
}

/** Renders with Chromium, the engine that expo-print uses on Android. */
export async function printToPdf(page: Page, html: string, path?: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
  return pdf;
}

export async function drawSignature(page: Page, t: TFunction) {
  const pad = page.getByRole('img', { name: t('documents:signature.pad') });
  await pad.hover({ position: { x: 70, y: 100 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (let step = 0; step < 50; step += 1) {
    const angle = step / 2;
    await page.mouse.move(
      x + 50 + step * 4.5 + Math.cos(angle) * 20,
      y + 100 - Math.sin(angle) * (55 - step),
    );
  }
  await page.mouse.up();
}
