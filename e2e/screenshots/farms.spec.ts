import { SYNC_URL_PATTERN } from '../support/environment';
import { AGRONOMIST, DORMANT_FARM, MAIN_FARM, OWNER, SECOND_FARM, TECHNICIAN } from '../support/seed';
import { test } from './fixtures';

test('farm list and farm home', async ({ phone, captureScreen }) => {
  await phone.signIn(OWNER);
  await captureScreen('farm-list', { expectedText: /needs spraying/ });
  await phone.openFarm(SECOND_FARM);
  await captureScreen('farm-home-rain');
  await phone.tapControls('Back');
  await phone.openFarm(DORMANT_FARM);
  await captureScreen('farm-home-dormant');
  await phone.tapControls('Back');
  await phone.openFarm(MAIN_FARM);
  await captureScreen('farm-home');
  await phone.tapControls('Actions');
  await captureScreen('farm-home-actions');
  await phone.tapControls('Actions');
  await phone.selectTab('Alerts');
  await captureScreen('farm-home-alerts');
  await phone.selectTab('Log');
  await captureScreen('farm-home-log');
  await phone.fillFields({ 'Search the log': 'mancozeb' });
  await captureScreen('farm-home-log-no-match', { expectedText: 'No matching entries' });
});

test('farm list before the first sync', async ({ phone, page, captureScreen }) => {
  const serverFailure = Promise.withResolvers<void>();
  await page.route(SYNC_URL_PATTERN, (route) =>
    serverFailure.promise.then(() => route.fulfill({ status: 503 })),
  );
  await phone.submitCredentials(OWNER);
  await captureScreen('farm-list-loading', { isLoading: true });
  serverFailure.resolve();
  await captureScreen('farm-list-error', { expectedText: 'Your farms did not load' });
});

test('invitation', async ({ phone, captureScreen }) => {
  await phone.signIn(TECHNICIAN);
  await captureScreen('farm-list-invitation', { expectedText: 'Invitation' });
});

test('farm form and members', async ({ phone, captureScreen }) => {
  await phone.signIn(OWNER);
  await phone.openFarm(MAIN_FARM);
  await phone.tapControls('Farm menu');
  await captureScreen('farm-home-menu');
  await phone.tapControls('Edit farm and members');
  await captureScreen('farm-form');
  await captureScreen('farm-form-members', { topText: 'Members' });
  await phone.tapControls('Invite a member');
  await captureScreen('invite-member');
});

test('read-only screens of an agronomist', async ({ phone, captureScreen }) => {
  await phone.signIn(AGRONOMIST);
  await phone.openFarm(MAIN_FARM);
  await phone.tapControls('Farm menu', 'Farm details and members');
  await captureScreen('farm-form-read-only');
  await phone.tapControls('Close', 'Stations');
  await captureScreen('stations-read-only');
  await phone.tapControls('Back');
  await phone.openUnit('North slope');
  await phone.selectTab('Info');
  await captureScreen('unit-info-read-only', { topText: /^Only an owner/ });
  await phone.selectTab('Log');
  await phone.getCard('log-entry', 'Penconazole').click();
  await captureScreen('treatment-read-only', { topText: /^Logged by/ });
});

test('alerts', async ({ phone, captureScreen }) => {
  await phone.setPermission('notification', 'denied');
  await phone.signIn(OWNER);
  await phone.tapControls(/^Alerts, /);
  await captureScreen('alerts');
  await captureScreen('alerts-denied', { topText: 'Notifications are off' });
  // Offline, the acknowledgement never reaches the seed that the other tests read.
  await phone.setOffline(true);
  await phone.tapControls('Acknowledge', /^Show \d+ past alert/);
  await captureScreen('alerts-acknowledged', { topText: 'Past alerts' });
});
