import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../test/createFakeServer';
import { buildStation } from '../../../test/factories/station';
import { fillField, pressButton } from '../../../test/interactions';
import { renderStationScreen } from '../../../test/renderStationScreen';

const PARAMS = { stationId: 'station-1' };

test('the latest values and sensor warnings are shown', async () => {
  await renderStationScreen('StationDetail', PARAMS, {
    station: [buildStation({ warnings: ['outdoor_sensor_lost'] })],
  });

  expect(await screen.findByLabelText('Temperature · 18.4 °C')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wet leaves · 4.5 h · In its last 24 h')).toBeOnTheScreen();
  expect(screen.getByText('Outdoor sensor lost')).toBeOnTheScreen();
});

test.each([
  [null, 'Still learning: 30 of 72 hours compared.'],
  [0, 'Station and forecast agree. Forecast hours count as wet from 90%.'],
  [2.5, 'The station reads 2.5 points more humid. Forecast hours count as wet from 88%.'],
  [-1, 'The station reads 1 point less humid. Forecast hours count as wet from 91%.'],
])('a humidity bias of %s is explained', async (humidityBiasPct, expectedText) => {
  const calibrations = [{ unitId: 'unit-1', humidityBiasPct, pairedHourCount: 30 }];

  await renderStationScreen('StationDetail', PARAMS, { station: [buildStation({ calibrations })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('an agronomist sees no actions', async () => {
  await renderStationScreen('StationDetail', PARAMS, { role: 'agronomist' });

  expect(await screen.findByText('Only an owner or a technician can change this station.')).toBeOnTheScreen();
  expect(screen.queryByText('Unlink station')).toBeNull();
});

test('a technician renames the station', async () => {
  const { server } = await renderStationScreen('StationDetail', PARAMS, { role: 'technician' });
  server.setRoute('PATCH /stations/station-1', ({ body }) => {
    server.putRecords({ station: [buildStation(body)] });
    return { data: buildStation(body) };
  });

  await pressButton(/Edit station/);
  await fillField('Name', 'Cellar roof');
  await pressButton('Save station');

  expect(await screen.findByRole('heading', { name: 'Cellar roof' })).toBeOnTheScreen();
});

test('a wetness threshold outside 1 to 100 is refused', async () => {
  await renderStationScreen('StationSettings', PARAMS);

  await fillField('Leaves count as wet from', '0');
  await pressButton('Save station');

  expect(await screen.findByText('Enter a whole number from 1 to 100')).toBeOnTheScreen();
});

test('replacing the key shows the new one and waits for a newer reading', async () => {
  const { server } = await renderStationScreen('StationDetail', PARAMS);
  server.setRoute('POST /stations/station-1/key', () => ({ data: { ...buildStation(), key: 'def456' } }));

  await pressButton(/Replace key/);
  await pressButton('Replace key', 'dialog');

  expect(await screen.findByText('/ingest/ecowitt/def456')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for the first reading')).toBeOnTheScreen();
});

test('unlinking names the readings that it deletes, then leaves the screen', async () => {
  const { server, getCurrentRoute } = await renderStationScreen('StationDetail', PARAMS);
  server.setRoute('DELETE /stations/station-1', () => ({ status: 204 }));

  await pressButton('Unlink station');
  expect(await screen.findByText(/This deletes its 1,440 readings for good/)).toBeOnTheScreen();
  await pressButton('Unlink', 'dialog');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('FarmList'));
});

test('a refused unlink is reported and keeps the screen', async () => {
  const { server, getCurrentRoute } = await renderStationScreen('StationDetail', PARAMS);
  server.setRoute('DELETE /stations/station-1', () => buildErrorResponse(403, 'Your role has changed.'));

  await pressButton('Unlink station');
  await pressButton('Unlink', 'dialog');

  expect(await screen.findByText('Your role has changed.')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('StationDetail');
});
