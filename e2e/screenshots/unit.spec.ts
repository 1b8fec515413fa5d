import { MAIN_FARM, OWNER } from '../support/seed';
import { test } from './fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.signIn(OWNER);
  await phone.openFarm(MAIN_FARM);
  await phone.openUnit('River terrace');
});

test('data tab', async ({ phone, captureScreen }) => {
  await phone.selectTab('Data');
  await phone.getTab('Week').waitFor();
  await captureScreen('unit-data');
  await phone.selectTab('Month');
  await captureScreen('unit-data-month', { topText: 'Month' });
  await captureScreen('unit-data-readings', { topText: 'Leaf wetness' });
  await captureScreen('unit-data-scans', { topText: 'Leaf scans' });
});

test('log and info tabs', async ({ phone, captureScreen }) => {
  await phone.selectTab('Log');
  await captureScreen('unit-log');
  await phone.selectTab('Info');
  await captureScreen('unit-info');
  await phone.tapControls('Delete unit');
  await captureScreen('unit-info-delete');
  await phone.tapControls('Cancel', 'Edit unit');
  await captureScreen('unit-form');
});

test('report', async ({ phone, captureScreen }) => {
  await phone.tapControls('Actions', 'Report');
  await captureScreen('report');
  await phone.tapControls('Share report');
  await captureScreen('report-share');
  await phone.tapControls('Close Share as');
  await captureScreen('report-products', { topText: /^Products? used/ });
});
