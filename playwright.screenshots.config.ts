import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig<{ textSize: number }>({
  ...baseConfig,
  testMatch: '*.screens.ts',
  timeout: 300_000,
  projects: [
    { name: 'pt', use: { locale: 'pt-BR' } },
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'pt-large-text', use: { locale: 'pt-BR', textSize: 2 } },
  ],
});
