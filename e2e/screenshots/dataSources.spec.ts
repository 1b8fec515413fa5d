import { GROWER_FARM, createGrower } from '../support/createGrower';
import { createScanFile, createStationHistoryFile } from '../support/sampleFiles';
import { DORMANT_FARM, MAIN_FARM, TECHNICIAN } from '../support/seed';
import { sendStationReading } from '../support/sendStationReading';
import { test } from './fixtures';

const MALFORMED_SCAN_LINES = [
  '2026-06-01T09:00:00Z,44.7,8.03,670,n/a',
  '2026-06-01T09:00:00Z,44.7,8.03,,0.4',
];

test('stations', async ({ phone, captureScreen }) => {
  await phone.signIn(TECHNICIAN);
  await phone.openFarm(MAIN_FARM);
  await phone.tapControls('Stations');
  await captureScreen('stations');
  await phone.tapControls(/^Winery mast/);
  await captureScreen('station');
  await captureScreen('station-actions', { topText: 'Units and calibration' });
  await phone.tapControls(/^Edit station,/);
  await captureScreen('station-form');
  await phone.tapControls('Close', 'Back', 'Back', 'Back');
  await phone.openFarm(DORMANT_FARM);
  await phone.tapControls('Stations', /^Frost fan/);
  await captureScreen('station-offline');
});

test('linking a station and importing its history', async ({ phone, captureScreen }) => {
  await phone.signIn(await createGrower());
  await phone.openFarm(GROWER_FARM);
  await phone.tapControls('Stations', 'Link station');
  await phone.fillFields({ 'Station ID': 'RH-01', Name: 'Well mast' });
  await captureScreen('station-link');
  await phone.tapControls('Link station');
  await captureScreen('station-setup', { expectedText: 'Waiting for the first reading' });
  await sendStationReading(phone);
  await captureScreen('station-setup-connected', { expectedText: /^Connected/ });

  await phone.tapControls('Done', /^Well mast/, /^Import history,/);
  await captureScreen('station-import-empty');
  await phone.chooseFile('Choose file', createScanFile());
  await captureScreen('station-import-error', { expectedText: 'File rejected' });
  await phone.chooseFile('Choose another file', createStationHistoryFile());
  await captureScreen('station-import', { expectedText: 'History imported' });
});

test('scan import', async ({ phone, captureScreen }) => {
  await phone.signIn(await createGrower());
  await phone.openFarm(GROWER_FARM);
  await phone.tapControls('Farm menu', 'Import a scan');
  await captureScreen('scan-import-empty');
  await phone.chooseFile('Choose file', createScanFile(MALFORMED_SCAN_LINES));
  await captureScreen('scan-import-error', { expectedText: 'File rejected' });
  await phone.chooseFile('Choose another file', createScanFile());
  await captureScreen('scan-import', { expectedText: 'Samples' });
});
