import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { APP_URL } from './dev/addresses.js';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///rillbook');
databaseUrl.pathname += '_e2e';

const chromiumPath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  globalSetup: './test/e2e/support/waitForServers.mjs',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { baseURL: APP_URL, actionTimeout: 45_000, launchOptions: { executablePath: chromiumPath } },
  webServer: {
    command: 'node dev/start.mjs',
    url: APP_URL,
    env: { DATABASE_URL: databaseUrl.href },
    reuseExistingServer: !process.env.CI,
    stderr: 'ignore',
    timeout: 180_000,
  },
});
