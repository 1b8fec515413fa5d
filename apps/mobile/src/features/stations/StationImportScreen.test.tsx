import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions';
import { renderStationScreen } from '../../../test/renderStationScreen';
import type { StationImport } from './types';

const UPLOAD_ROUTE = 'POST /stations/station-1/imports';
const PENDING: StationImport = {
  id: 'import-1',
  status: 'pending',
  progress: 0.4,
  summary: null,
  errorCode: '',
  problems: [],
};
const SUCCEEDED: StationImport = {
  ...PENDING,
  status: 'succeeded',
  problems: [{ lineNumber: 9, message: 'Temperature of -7999 °C is outside the possible range.' }],
  summary: {
    readingCount: 4320,
    droppedCount: 1,
    firstReadingAt: '2027-05-01T00:00:00Z',
    lastReadingAt: '2027-05-31T00:00:00Z',
    variables: ['airTempC', 'rainMm'],
    rainMm: 84,
  },
};

/** The nth upload gets the nth of `results`, which a test may replace while it is polled. */
async function renderImportScreen(results: StationImport[], sizeBytes = 100) {
  const app = await renderStationScreen('StationImport', { stationId: 'station-1' });
  const { server, services } = app;
  services.documents.nextDocument = { name: 'may.csv', text: 'time,rainMm', sizeBytes };
  server.setRoute(UPLOAD_ROUTE, () => {
    const index = server.getRequests(UPLOAD_ROUTE).length - 1;
    server.setRoute(`GET /stations/station-1/imports/${index}`, () => ({ data: results[index] }));
    return { status: 202, data: { ...PENDING, id: String(index) } };
  });
  return app;
}

test('progress is shown until the summary arrives', async () => {
  const results = [PENDING];
  await renderImportScreen(results);

  await pressButton('Choose file');
  expect(await screen.findByText('Reading, 40%')).toBeOnTheScreen();
  results[0] = SUCCEEDED;

  expect(await screen.findByText('4,320')).toBeOnTheScreen();
});

test('dropped values are listed with their lines', async () => {
  await renderImportScreen([SUCCEEDED]);

  await pressButton('Choose file');

  expect(await screen.findByText('1 value left out')).toBeOnTheScreen();
  expect(screen.getByText('Line 9')).toBeOnTheScreen();
});

test('a malformed file is rejected with its line numbers and the expected format', async () => {
  const problems = [{ lineNumber: 4, message: '"wet" is not a number.' }];
  await renderImportScreen([{ ...PENDING, status: 'failed', errorCode: 'malformed', problems }]);

  await pressButton('Choose file');

  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('Expected format')).toBeOnTheScreen();
});

test('the answers to successive ambiguities are all sent with the same file', async () => {
  const { server } = await renderImportScreen([
    { ...PENDING, status: 'failed', errorCode: 'ambiguous_units' },
    { ...PENDING, status: 'failed', errorCode: 'ambiguous_date_order' },
    SUCCEEDED,
  ]);

  await pressButton('Choose file');
  await pressButton('°F and inches');
  await pressButton('Month first (05/31)');

  expect(await screen.findByText('History imported')).toBeOnTheScreen();
  const body = server.getRequests(UPLOAD_ROUTE)[2]?.body;
  expect(['units', 'dateOrder', 'file'].map((name) => body.get(name))).toEqual([
    'imperial',
    'month_first',
    'time,rainMm',
  ]);
});

test('a file over 50 MB is refused without an upload', async () => {
  const { server } = await renderImportScreen([], 50 * 1024 * 1024 + 1);

  await pressButton('Choose file');

  expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
  expect(server.getRequests(UPLOAD_ROUTE)).toEqual([]);
});

test('a failed upload can be repeated', async () => {
  const { server } = await renderImportScreen([SUCCEEDED]);
  server.isReachable = false;
  await pressButton('Choose file');
  await screen.findByText('Not finished');
  server.isReachable = true;

  await pressButton('Try again');

  expect(await screen.findByText('History imported')).toBeOnTheScreen();
});

test('importing is disabled offline', async () => {
  const { setOnline } = await renderImportScreen([]);

  await setOnline(false);

  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeDisabled();
});
