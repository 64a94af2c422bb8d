import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  SERVER_ENVIRONMENT,
} from './e2e/support/environment';
import type { TestOptions } from './e2e/support/fixtures';
import { getChromiumLaunchOptions } from './scripts/chromium';
import { PYTHON_PATH, SERVER_DIRECTORY } from './scripts/serverPaths';
import type { Language } from './src/domain/language';

const SCREENSHOT_LANGUAGE = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const SCREENSHOT_WIDTH = process.env.SCREENSHOT_WIDTH ?? '390';
const PHONE_ASPECT_RATIO = 844 / 390;

function getViewport(width: number) {
  return { width, height: Math.round(width * PHONE_ASPECT_RATIO) };
}

export default defineConfig<TestOptions>({
  testDir: 'e2e',
  outputDir: `${__dirname}/build/test-results`,
  // The tests share one server database.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: getViewport(390),
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Taipei',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    {
      name: 'screens',
      testMatch: '*.capture.ts',
      use: {
        language: SCREENSHOT_LANGUAGE as Language,
        viewport: getViewport(Number(SCREENSHOT_WIDTH)),
      },
    },
  ],
  webServer: [
    {
      command: [
        `"${PYTHON_PATH}" manage.py prepare_database --recreate`,
        `"${PYTHON_PATH}" manage.py runserver --noreload 127.0.0.1:${API_PORT}`,
      ].join(' && '),
      cwd: SERVER_DIRECTORY,
      env: SERVER_ENVIRONMENT,
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: [
        // Metro's cache would keep the EXPO_PUBLIC_API_URL of an earlier export.
        'npm exec --workspace dev -- expo export --platform web --clear',
        `npx sirv dev/dist --single --quiet --port ${APP_PORT}`,
      ].join(' && '),
      cwd: __dirname,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
