import { screen, waitFor } from '@testing-library/react-native';

import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { LEAF_BANDS, buildSampleRows, buildScan, buildScanCsv } from '../../../test/factories/scan';
import { buildUnit } from '../../../test/factories/unit';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openScanImport(records = {}) {
  const app = await renderApp({ records: { farm: [buildFarm()], unit: [buildUnit()], ...records } });
  await app.navigate('ScanImport', { farmId: 'farm-1' });
  return app;
}

async function pickFile(file: { text: string; sizeBytes?: number }, records = {}) {
  const app = await openScanImport(records);
  app.services.documents.nextDocument = { name: 'leaves.csv', ...file };
  await pressButton('Choose file');
  return app;
}

test('acceptance 8: a file with a non-numeric reflectance is rejected with its line number', async () => {
  await pickFile({ text: buildScanCsv().replace('0.05', 'abc') });

  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save scan' })).toBeDisabled();
});

test('a rejected file is named as the reason for the disabled button', async () => {
  await pickFile({ text: 'not a scan' });

  expect(await screen.findByText('This file cannot be saved.')).toBeOnTheScreen();
});

test('errors after the fifth are listed as line ranges', async () => {
  await pickFile({ text: buildScanCsv([...Array(8).fill('bad'), ...buildSampleRows(), 'bad']) });

  expect(await screen.findByText('7–9, 14')).toBeOnTheScreen();
});

test('the preview shows the indices', async () => {
  await pickFile({ text: buildScanCsv() });

  expect(await screen.findByLabelText('NDVI 0.82')).toBeOnTheScreen();
  expect(screen.getByLabelText('PRI -0.043')).toBeOnTheScreen();
});

test('a scan that is saved offline reaches the server later', async () => {
  const { server, setOnline } = await pickFile({ text: buildScanCsv() });
  await screen.findByText('Preview');
  await setOnline(false);

  await pressButton('Save scan');
  await screen.findByText('Scan saved');
  await setOnline(true);

  await waitFor(() =>
    expect(server.getRecords('scan')).toMatchObject([
      { unitId: 'unit-1', fileName: 'leaves.csv', sampleCount: 1 },
    ]),
  );
});

test('closing the form asks before a parsed file is discarded', async () => {
  const { getCurrentRoute } = await pickFile({ text: buildScanCsv() });
  await screen.findByText('Preview');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('ScanImport');
});

test('closing the form after a rejected file does not ask', async () => {
  const { getCurrentRoute } = await pickFile({ text: 'not a scan' });
  await screen.findByText('File rejected');

  await pressButton('Close');

  expect(getCurrentRoute().name).toBe('FarmList');
});

test('samples far from the unit get a notice', async () => {
  await pickFile({ text: buildScanCsv(buildSampleRows(LEAF_BANDS, { lat: 44.7 })) });

  expect(await screen.findByText('Measured 10 km from North slope')).toBeOnTheScreen();
});

test('a file over 50 MB is refused', async () => {
  await pickFile({ text: buildScanCsv(), sizeBytes: 50 * 1024 * 1024 + 1 });

  expect(await screen.findByText(/larger than the limit of 50 MB/)).toBeOnTheScreen();
});

test('a scan that is already saved cannot be saved again', async () => {
  const text = buildScanCsv(buildSampleRows(Object.entries({ 670: 0.25, 800: 0.75 })));

  await pickFile({ text }, { scan: [buildScan({ ndvi: 0.5 })] });

  expect(await screen.findByText('This scan is already saved for this unit.')).toBeOnTheScreen();
});

test('an agronomist is told who can import scans', async () => {
  await openScanImport({
    farm: [buildFarm({ ownerId: 'user-2' })],
    membership: [buildMembership({ role: 'agronomist' })],
  });

  expect(await screen.findByText('Only an owner or a technician can import scans.')).toBeOnTheScreen();
});
