import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { getLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: path.join(__dirname, 'output/playwright'),
  globalSetup: path.join(__dirname, 'test/browser/support/globalSetup.ts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  // Real playback is captured alone, because a starved audio thread drops samples.
  projects: [
    { name: 'playback', testMatch: 'playback.spec.ts', workers: 1 },
    { name: 'screens', testIgnore: 'playback.spec.ts', dependencies: ['playback'] },
  ],
  use: {
    baseURL: process.env.EXPORT_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    colorScheme: 'dark',
    hasTouch: true,
    actionTimeout: 15_000,
  },
});
