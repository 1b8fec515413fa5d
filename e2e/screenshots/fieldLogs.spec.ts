import { createPhotoFile } from '../support/sampleFiles';
import { MAIN_FARM, OWNER } from '../support/seed';
import { test } from './fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.signIn(OWNER);
  await phone.openFarm(MAIN_FARM);
  await phone.openUnit('North slope');
});

test('treatment form', async ({ phone, captureScreen }) => {
  await phone.tapControls('Log treatment');
  await captureScreen('treatment-form-empty');
  await phone.tapControls('Save treatment');
  await captureScreen('treatment-form-error');
  await phone.tapControls(/^Copper 20 WG/);
  await captureScreen('treatment-form', { topText: 'Unit' });
  await phone.tapControls(/^Label details,/);
  await captureScreen('treatment-form-label', { topText: 'Protection days' });
  await phone.tapControls(/^Sulphur 80/, 'Downy mildew');
  await captureScreen('treatment-form-warning', { topText: 'Product' });
});

test('scouting form', async ({ phone, captureScreen }) => {
  await phone.tapControls('Actions', 'Scouting', 'Yes', 'Save scouting');
  await captureScreen('scouting-form-error');
  await phone.fillFields({ Incidence: '8', Severity: '2' });
  await captureScreen('scouting-form');
  await phone.setPermission('camera', 'denied');
  await phone.chooseFile('Camera', createPhotoFile());
  await captureScreen('scouting-form-denied', { topText: 'Photos (1 of 3)' });
  await phone.tapControls('View photo 1');
  await captureScreen('scouting-photo');
  await phone.tapControls('Close photo', /^What to look for,/);
  await captureScreen('scouting-form-guide', { topText: 'What to look for' });
});

test('log entries', async ({ phone, captureScreen }) => {
  await phone.selectTab('Log');
  await phone.getCard('log-entry', 'Downy mildew found').click();
  await captureScreen('scouting');
  await phone.tapControls('Back');
  await phone.getCard('log-entry', 'Penconazole').click();
  await captureScreen('treatment');
  await phone.tapControls('Delete treatment');
  await captureScreen('treatment-delete');
});
