import { defineConfig } from '@playwright/test';
import { LAUNCH } from './browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH, actionTimeout: 20_000 },
});
