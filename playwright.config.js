const { defineConfig } = require('@playwright/test');
const which = require('which');

const { API_PORT, API_URL, APP_PORT, APP_URL } = require('./e2e/support/addresses');

const PREVIEW_DIRECTORY = '.output/preview';

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  webServer: [
    {
      command: `server/.venv/bin/uvicorn mantel_dev.e2e.asgi:app --port ${API_PORT} --log-level warning --timeout-keep-alive 120`,
      env: { PYTHONPATH: 'dev' },
      url: `${API_URL}/health`,
    },
    {
      command: 'server/.venv/bin/celery --quiet -A mantel_dev.e2e.worker worker --pool solo',
      // Celery warns when it runs as root, as it does in most CI containers.
      env: { PYTHONPATH: 'dev', PYTHONWARNINGS: "ignore:You're running the worker with superuser" },
    },
    {
      command: `expo export --platform web --output-dir ${PREVIEW_DIRECTORY} dev && serve --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT} dev/${PREVIEW_DIRECTORY}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
      url: APP_URL,
      timeout: 600000,
    },
  ],
});
