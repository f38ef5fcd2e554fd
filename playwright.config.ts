import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, CHROMIUM_OPTIONS } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    baseURL: APP_URL,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_OPTIONS,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: 'America/Sao_Paulo',
    viewport: { width: 390, height: 844 },
  },
  webServer: [
    {
      command: `poetry -C server run python -m dev.e2e_server ${API_PORT}`,
      url: `${API_URL}/health`,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: `npm run build:browser && serve dev/dist-web --no-clipboard --listen tcp://127.0.0.1:${APP_PORT}`,
      env: { NO_UPDATE_CHECK: '1' },
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 900_000,
    },
  ],
});
