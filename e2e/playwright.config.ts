import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(
    Boolean,
  );
if (!executablePath) {
  throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
}

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
});
