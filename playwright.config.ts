import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/browser';
import { EXPO_OFFLINE } from './dev/expoOffline';

const port = Number(process.env.E2E_PORT ?? 8181);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-NG',
    timezoneId: 'Africa/Lagos',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: [
    {
      name: 'app',
      cwd: 'dev',
      command: `npx expo export -p web && npx sirv dist --single --quiet --port ${port}`,
      env: EXPO_OFFLINE,
      port,
      timeout: 600_000,
    },
    // The dev entry looks for the server one port up from its page.
    {
      name: 'server',
      command: 'npx tsx dev/server/index.ts',
      env: { PORT: String(port + 1), DATABASE_URL: '' },
      port: port + 1,
    },
  ],
});
