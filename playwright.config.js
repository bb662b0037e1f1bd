const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = 4173;
const ORIGIN = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  tsconfig: 'tsconfig.json',
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT} dist/preview`,
    env: { NO_UPDATE_CHECK: '1' },
    url: ORIGIN,
  },
});
