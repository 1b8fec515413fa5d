import { expect } from '@playwright/test';

import { API_URL, SYNC_URL_PATTERN } from '../support/environment';
import { test } from '../support/fixtures';
import { OWNER } from '../support/seed';

test('an open form survives the revocation of its session', async ({ phone, page, request }) => {
  const [syncRequest] = await Promise.all([page.waitForRequest(SYNC_URL_PATTERN), phone.signIn(OWNER)]);
  await phone.tapControls('Create farm');
  await phone.fillFields({ 'Farm name': 'Rose Hill' });

  await request.post(`${API_URL}/auth/logout`, { headers: syncRequest.headers(), failOnStatusCode: true });
  await phone.syncUntilVisible(phone.getText('Your session has ended'));
  await phone.submitCredentials(OWNER);

  await expect(phone.getControl('Farm name')).toHaveValue('Rose Hill');
});
