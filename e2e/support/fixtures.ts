import { existsSync, readFileSync } from 'node:fs';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { API_LOG_PATH } from './environment';
import { Phone } from './Phone';

const PRINTED_LOG_LINE_COUNT = 40;

function printApiLog(): void {
  // A server that Playwright reuses logs to its own terminal.
  if (!existsSync(API_LOG_PATH)) return;
  console.error(readFileSync(API_LOG_PATH, 'utf8').split('\n').slice(-PRINTED_LOG_LINE_COUNT).join('\n'));
}

/** Launches the app, and fails the test if the app throws an uncaught error. */
async function runPhone(page: Page, runTest: (phone: Phone) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await page.goto('/');
  const phone = new Phone(page);
  await phone.setPermission('notification', 'granted');
  await runTest(phone);
  if (baseTest.info().errors.length > 0) printApiLog();
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: ({ page }, runTest) => runPhone(page, runTest),
  secondPhone: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    await runPhone(page, runTest).finally(() => page.close());
  },
});
