import { expect } from '@playwright/test';

import { ACCOUNT_PASSWORD, generateEmail } from '../support/createAccount';
import { test } from '../support/fixtures';
import { waitForMailedCode } from '../support/mailbox';

test.use({ permissions: ['geolocation'], geolocation: { latitude: -34.53, longitude: 138.95 } });

test('a new grower goes from sign-up to a scored unit', async ({ phone }) => {
  const email = generateEmail();
  await phone.setPermission('notification', 'undetermined');
  await phone.tapControls('Create account');
  await phone.fillFields({ Name: 'Grower', Email: email, Password: ACCOUNT_PASSWORD });
  await phone.tapControls('Send code');
  await phone.fillFields({ Code: await waitForMailedCode(email) });
  await expect(phone.getText('Create your first farm')).toBeVisible();

  await phone.tapControls('Create farm');
  await phone.fillFields({ 'Farm name': 'Rose Hill' });
  await phone.tapControls('Save farm', 'Add unit');
  await phone.fillFields({ Name: 'Block 1', Area: '2,5' });
  await phone.tapControls(/^Growth stage,/, 'Pea-sized berries (BBCH 75)');
  await expect(phone.getControl('Save unit')).toBeDisabled();
  await phone.tapControls('Use my location', 'Save unit', 'Turn on notifications');

  await phone.openUnit('Block 1');
  await phone.syncUntilVisible(phone.getControl(/ risk: \d+ of 100, (Low|Medium|High)$/));
  await expect(phone.getText('Weather data by Open-Meteo.com')).toBeVisible();
});
