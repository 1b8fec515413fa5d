import { readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { MAIL_DIRECTORY } from './environment';

const CODE_PATTERN = /^\d{6}$/m;

/** Returns the raw text of the newest message to `email`, or '' if there is none. */
export function readLatestMail(email: string): string {
  const inboxDirectory = join(MAIL_DIRECTORY, 'new');
  const messages = readdirSync(inboxDirectory)
    .map((fileName) => join(inboxDirectory, fileName))
    .sort((first, second) => statSync(second).mtimeMs - statSync(first).mtimeMs)
    .map((filePath) => readFileSync(filePath, 'utf8'));
  return messages.find((message) => message.includes(`To: ${email}`)) ?? '';
}

export async function waitForMailedCode(email: string): Promise<string> {
  await expect.poll(() => readLatestMail(email)).toMatch(CODE_PATTERN);
  return readLatestMail(email).match(CODE_PATTERN)![0];
}
