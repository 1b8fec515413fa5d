import { randomUUID } from 'node:crypto';

import axios from 'axios';

import type { Schemas } from '../../apps/mobile/src/api/types';
import { API_URL } from './environment';
import { waitForMailedCode } from './mailbox';

export const ACCOUNT_PASSWORD = 'vines-in-rows-42';

export type Account = Schemas['Session'] & { email: string; password: string };

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@rowrose.test`;
}

/** Signs up through the API with the mailed code. */
export async function createAccount(displayName = 'Grower'): Promise<Account> {
  const credentials = { email: generateEmail(), password: ACCOUNT_PASSWORD };
  await axios.post(`${API_URL}/auth/signup`, { ...credentials, displayName });
  const code = await waitForMailedCode(credentials.email);
  const response = await axios.post<Schemas['Session']>(`${API_URL}/auth/verify`, { ...credentials, code });
  return { ...credentials, ...response.data };
}
