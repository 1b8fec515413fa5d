import { ACCOUNT_PASSWORD } from '../support/createAccount';
import { SYNC_URL_PATTERN } from '../support/environment';
import { OWNER } from '../support/seed';
import { test } from './fixtures';

const NEW_EMAIL = 'grower@rowrose.test';

test('sign-in', async ({ phone, captureScreen }) => {
  await captureScreen('sign-in', { expectedText: 'RowRose' });
  await phone.submitCredentials({ email: NEW_EMAIL, password: 'wrong-password' });
  await captureScreen('sign-in-error', { expectedText: /email or password/i });
  await phone.setOffline(true);
  await captureScreen('sign-in-offline', { expectedText: 'You are offline' });
});

test('expired session', async ({ phone, page, captureScreen }) => {
  await phone.signIn(OWNER);
  await page.route(SYNC_URL_PATTERN, (route) => route.fulfill({ status: 401 }));
  await phone.syncUntilVisible(phone.getText('Your session has ended'));
  await captureScreen('sign-in-expired');
});

test('sign-up', async ({ phone, captureScreen }) => {
  await phone.tapControls('Create account');
  await captureScreen('sign-up', { expectedText: 'Send code' });
  await phone.fillFields({ Email: 'grower', Password: 'short' });
  await phone.tapControls('Send code');
  await captureScreen('sign-up-error');
  await phone.fillFields({ Name: 'Grower', Email: NEW_EMAIL, Password: ACCOUNT_PASSWORD });
  await phone.tapControls('Send code');
  await phone.fillFields({ Code: '482' });
  await captureScreen('sign-up-code');
});

test('password reset', async ({ phone, captureScreen }) => {
  await phone.fillFields({ Email: NEW_EMAIL });
  await phone.tapControls('Forgot password?');
  await captureScreen('forgot-password', { expectedText: 'Send code' });
  await phone.tapControls('Send code');
  await captureScreen('reset-password', { expectedText: 'Reset password' });
});
