import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from './fixtures';

/** Goes from Home to the screen that Settings lists as `route`. */
export async function openSettingsRow(page: Page, t: TFunction, route: string) {
  await pressButton(page, t('settings:title'));
  await pressButton(page, new RegExp(`^${t(`settings:rows.${route}`)}`));
}
