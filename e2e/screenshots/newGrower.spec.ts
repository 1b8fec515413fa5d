import { createAccount } from '../support/createAccount';
import { GROWER_FARM, GROWER_POSITION, GROWER_UNIT } from '../support/createGrower';
import { test } from './fixtures';

test('an account without units', async ({ phone, captureScreen }) => {
  await phone.signIn(await createAccount());
  await captureScreen('farm-list-empty');
  await phone.tapControls('Alerts');
  await captureScreen('alerts-empty');
  await phone.tapControls('Back', 'Create farm');
  await captureScreen('farm-form-empty');
  await phone.tapControls('Save farm');
  await captureScreen('farm-form-error', { expectedText: 'Enter a name' });
  await phone.fillFields({ 'Farm name': GROWER_FARM });
  await phone.tapControls('Close');
  await captureScreen('farm-form-discard');
  await phone.tapControls('Keep editing', 'Save farm');
  await captureScreen('farm-home-empty', { expectedText: 'Map your first unit' });
  await phone.tapControls('Stations');
  await captureScreen('stations-empty');
  await phone.tapControls('Back', 'Actions', 'Treatment');
  await captureScreen('treatment-form-no-units');
  await phone.tapControls('Close', 'Actions', 'Report');
  await captureScreen('report-no-units');
  await phone.tapControls('Back', 'Farm menu', 'Import a scan');
  await captureScreen('scan-import-no-units');
});

test('a first unit', async ({ phone, captureScreen }) => {
  await phone.setPermission('notification', 'undetermined');
  await phone.signIn(await createAccount());
  await phone.tapControls('Create farm');
  await phone.fillFields({ 'Farm name': GROWER_FARM });
  await phone.tapControls('Save farm', 'Add unit');
  await captureScreen('unit-form-empty');
  await phone.fillFields({ Name: GROWER_UNIT });
  await phone.tapControls('Use my location');
  await captureScreen('unit-form-denied', { expectedText: 'Location access is off' });
  await phone.fillFields({
    Latitude: String(GROWER_POSITION.lat),
    Longitude: String(GROWER_POSITION.lon),
    Area: '2500',
  });
  await phone.tapControls('Save unit');
  await captureScreen('unit-form-error', { topText: 'Planting' });
  await phone.fillFields({ Area: '2.5' });
  await phone.tapControls(/^Growth stage,/);
  await captureScreen('unit-form-growth-stage');

  await phone.setOffline(true);
  await phone.tapControls('Pea-sized berries (BBCH 75)', 'Save unit');
  await captureScreen('farm-home-notification-prompt', { expectedText: 'Not now' });
  await phone.tapControls('Not now');
  await captureScreen('farm-home-pending');
  await phone.openUnit(GROWER_UNIT);
  await captureScreen('unit-risk-empty');
  await phone.selectTab('Data');
  await captureScreen('unit-data-empty');

  await phone.setOffline(false);
  await phone.syncUntilVisible(phone.getText('Recent readings'));
  await captureScreen('unit-data-forecast');
  await phone.selectTab('Log');
  await captureScreen('unit-log-empty');
  await phone.tapControls('Actions', 'Report');
  await captureScreen('report-empty', { topText: 'Risk days' });
});
