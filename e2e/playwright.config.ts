import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_LOG_PATH,
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  MAIL_DIRECTORY,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  findChromiumPath,
} from './support/environment';

const PYTHON_PATH = join(ROOT_DIRECTORY, 'apps/api/.venv/bin/python');
const PREVIEW_DIRECTORY = join(OUTPUT_DIRECTORY, 'preview');

export const PHONE_OPTIONS = {
  baseURL: APP_URL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  launchOptions: { executablePath: findChromiumPath() },
};

export default defineConfig({
  outputDir: join(OUTPUT_DIRECTORY, 'results'),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000, toPass: { timeout: 60_000 } },
  use: { actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'journeys', testDir: 'journeys', use: PHONE_OPTIONS },
    { name: 'sync', testDir: 'sync', use: { baseURL: API_URL } },
  ],
  webServer: [
    {
      name: 'api',
      // Some tests cause logged errors on purpose, so the log is printed only after a failure.
      command:
        `mkdir -p "${OUTPUT_DIRECTORY}" && ` +
        `"${PYTHON_PATH}" -m dev.stack --port ${API_PORT} --mail-directory "${MAIL_DIRECTORY}" ` +
        `2>"${API_LOG_PATH}" || { cat "${API_LOG_PATH}" >&2; exit 1; }`,
      cwd: join(ROOT_DIRECTORY, 'apps/api'),
      url: `${API_URL}/sync`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      reuseExistingServer: !process.env.CI,
    },
    {
      name: 'preview',
      command:
        `npm run --silent export -- --output-dir "${PREVIEW_DIRECTORY}" && ` +
        `"${PYTHON_PATH}" -m http.server ${APP_PORT} --bind 127.0.0.1 --directory "${PREVIEW_DIRECTORY}" 2>&1`,
      cwd: join(ROOT_DIRECTORY, 'apps/mobile/dev'),
      env: { EXPO_PUBLIC_API_URL: API_URL },
      url: APP_URL,
      timeout: 900_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
