import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  outputDir: 'out/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // globalSetup sets APP_URL before the workers load this file.
    baseURL: process.env.APP_URL,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    // Wide enough for the dev panel beside a 390 by 844 app.
    viewport: { width: 900, height: 876 },
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
