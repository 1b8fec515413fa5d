import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildStation } from '../../../test/factories/station';
import { fillField, pressButton } from '../../../test/interactions';
import { renderStationScreen } from '../../../test/renderStationScreen';

const PARAMS = { farmId: 'farm-1', unitId: 'unit-1' };
const newStation = buildStation({ lastReadingAt: null, status: 'offline', latestValues: null });

async function renderLinkForm() {
  const app = await renderStationScreen('StationLink', PARAMS, { station: [] });
  app.server.setRoute('POST /stations', () => ({ status: 201, data: { ...newStation, key: 'abc123' } }));
  return app;
}

async function submitStationId(externalId = 'WS-1') {
  await fillField('Station ID', externalId);
  await pressButton('Link station');
}

test('linking sends the ID and units, then shows the key and waits', async () => {
  const { server } = await renderLinkForm();

  await submitStationId(' WS-1 ');

  expect(await screen.findByText('/ingest/ecowitt/abc123')).toBeOnTheScreen();
  expect(screen.getByText('Waiting for the first reading')).toBeOnTheScreen();
  expect(server.getRequests('POST /stations').map(({ body }) => body)).toEqual([
    { externalId: 'WS-1', name: '', unitIds: ['unit-1'] },
  ]);
});

test('the key can be copied', async () => {
  const { services } = await renderLinkForm();
  await submitStationId();

  await fireEvent.press(await screen.findByText('Own logger'));
  await pressButton('Copy Key');

  expect(services.clipboard.copiedTexts).toEqual(['abc123']);
});

test('the first reading confirms the connection', async () => {
  const { server, syncNow } = await renderLinkForm();
  await submitStationId();
  await screen.findByText('Waiting for the first reading');

  server.putRecords({ station: [buildStation()] });
  await syncNow();

  expect(await screen.findByText('Connected. Readings are arriving.')).toBeOnTheScreen();
});

test('leaving before the first reading asks first', async () => {
  const { getCurrentRoute } = await renderLinkForm();
  await submitStationId();

  await pressButton('Done');
  await pressButton('Leave', 'dialog');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('FarmList'));
});

test('an ID that cannot be part of an address is refused beside its field', async () => {
  const { server } = await renderLinkForm();

  await submitStationId('north/1');

  expect(await screen.findByText(/use only letters, digits/)).toBeOnTheScreen();
  expect(server.getRequests('POST /stations')).toEqual([]);
});

test('a failed request is shown and keeps the typed ID', async () => {
  const { server } = await renderLinkForm();
  server.setRoute('POST /stations', () => ({
    status: 409,
    data: { code: 'station_exists', message: 'Already linked.' },
  }));

  await submitStationId();

  expect(await screen.findByText('Already linked.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Station ID')).toHaveDisplayValue('WS-1');
});

test('the ID of an existing station adds the unit to it', async () => {
  const { server } = await renderStationScreen('StationLink', PARAMS, {
    station: [buildStation({ unitIds: ['unit-2'] })],
  });
  server.setRoute('PATCH /stations/station-1', () => ({ data: buildStation() }));

  await submitStationId();

  await waitFor(() =>
    expect(server.getRequests('PATCH /stations/station-1')[0]?.body).toEqual({
      unitIds: ['unit-2', 'unit-1'],
    }),
  );
});

test('linking is disabled offline', async () => {
  const { setOnline } = await renderLinkForm();

  await setOnline(false);

  expect(await screen.findByRole('button', { name: 'Link station' })).toBeDisabled();
});

test('a farm without units asks for one first', async () => {
  await renderStationScreen('StationLink', { farmId: 'farm-1' }, { unit: [], station: [] });

  expect(await screen.findByText('A unit comes first')).toBeOnTheScreen();
});
