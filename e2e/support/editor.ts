import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, pressButton } from './fixtures';

/** The first recording or photo also waits for the server to load its model. */
const FILL_TIMEOUT_MS = 60_000;

export function waitForSheetsToClose(page: Page) {
  return expect(page.getByRole('dialog')).toHaveCount(0, { timeout: FILL_TIMEOUT_MS });
}

export async function waitForFill(page: Page, t: TFunction) {
  await waitForSheetsToClose(page);
  const speakButton = page.getByRole('button', { name: t('aiFill:actions.speak'), exact: true });
  await expect(speakButton).toBeVisible({ timeout: FILL_TIMEOUT_MS });
}

export async function submitText(page: Page, t: TFunction, text: string) {
  await pressButton(page, t('aiFill:actions.type'));
  await page.getByRole('textbox', { name: t('aiFill:text.label') }).fill(text);
  await pressButton(page, t('aiFill:text.submit'));
}

export async function fillFromText(page: Page, t: TFunction, text: string) {
  await submitText(page, t, text);
  await waitForFill(page, t);
}

/** Records what the microphone plays, until the silence after it ends the recording. */
export async function fillFromMicrophone(page: Page, t: TFunction) {
  await pressButton(page, t('aiFill:actions.speak'));
  await expect(page.getByRole('timer')).toBeVisible();
  await waitForFill(page, t);
}

/** In a browser, expo-camera reports that it is ready before its first frame. */
export async function waitForCameraFrame(page: Page) {
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhoto(page: Page, t: TFunction) {
  await waitForCameraFrame(page);
  await pressButton(page, t('attachments:camera.shutter'));
}

export async function fillFromCamera(page: Page, t: TFunction) {
  await pressButton(page, t('aiFill:actions.camera'));
  await takePhoto(page, t);
  await pressButton(page, t('aiFill:camera.usePhoto'));
  await waitForFill(page, t);
}

/** The row of the customer, the asset or a line, by the text that it starts with. */
export function getRow(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label} `) }).last();
}
