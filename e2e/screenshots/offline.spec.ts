import { MAIN_FARM, OWNER } from '../support/seed';
import { test } from './fixtures';

const OUTDATED_AGE_MS = 9 * 3_600_000;

test.beforeEach(async ({ phone }) => {
  await phone.signIn(OWNER);
  await phone.tapControls('Settings', /^Sync status,/);
  await phone.getText('Up to date').waitFor();
  await phone.tapControls('Back', 'Back');
  await phone.setOffline(true);
});

test('offline with an unsent treatment', async ({ phone, captureScreen }) => {
  await captureScreen('farm-list-offline');
  await phone.openFarm(MAIN_FARM);
  await captureScreen('farm-home-offline');
  await phone.tapControls('Stations', 'Link station');
  await captureScreen('station-link-offline');
  await phone.tapControls('Close', 'Back', 'Assistant');
  await phone.fillFields({ 'Your question': 'Which unit should I spray first?' });
  await phone.tapControls('Send');
  await captureScreen('assistant-offline', { expectedText: 'Try again' });
  await phone.tapControls('Back');
  await phone.openUnit('North slope');
  await phone.tapControls('Log treatment', /^Copper 20 WG/, 'Save treatment');
  await captureScreen('unit-risk-offline', { topText: /is logged$/ });
  await phone.getText(/^Treatment saved/).waitFor({ state: 'hidden' });
  await phone.selectTab('Log');
  await captureScreen('unit-log-pending');
  await phone.tapControls(/^Offline/);
  await captureScreen('sync-status-offline');
});

test('offline for nine hours', async ({ phone, page, captureScreen }) => {
  await page.clock.setSystemTime(Date.now() + OUTDATED_AGE_MS);
  await phone.openFarm(MAIN_FARM);
  await captureScreen('farm-home-outdated');
  await phone.openUnit('North slope');
  await captureScreen('unit-risk-outdated');
});
