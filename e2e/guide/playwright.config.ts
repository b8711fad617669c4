import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import tests from '../../playwright.config';

/** The browser tests' set-up, pointed at the files here that take pictures. */
export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: '*.pictures.ts',
  webServer: [tests.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: join(__dirname, '../..', server.cwd ?? '') })),
});
