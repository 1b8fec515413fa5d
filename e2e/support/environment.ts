import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const ROOT_DIRECTORY = join(__dirname, '../..');
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8010);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const SYNC_URL_PATTERN = `${API_URL}/sync*`;

/** Holds the exported preview, received mail, API log and test results. Runs on different ports share nothing. */
export const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'e2e/test-results', String(API_PORT));
export const MAIL_DIRECTORY = join(OUTPUT_DIRECTORY, 'mail');
export const API_LOG_PATH = join(OUTPUT_DIRECTORY, 'api.log');

const CHROMIUM_EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined when none is found; Playwright then uses its own browser. */
export function findChromiumPath(): string | undefined {
  const searchDirectories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = CHROMIUM_EXECUTABLE_NAMES.flatMap((name) =>
    searchDirectories.map((directory) => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));
}
