import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium.cjs';

const PORT = process.env.PORT ?? '8377';
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    viewport: { width: 390, height: 800 },
    locale: 'en-GB',
    actionTimeout: 30_000
  },
  webServer: { command: 'npm run serve', url: baseURL, env: { PORT } }
});
