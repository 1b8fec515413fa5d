import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { buildStation } from '../../../test/factories/station';
import { pressButton } from '../../../test/interactions';
import { renderStationScreen } from '../../../test/renderStationScreen';

const PARAMS = { farmId: 'farm-1' };

test.each([
  ['online', 1, 'Online · Last reading 1 h ago'],
  ['stale', 3, 'Stale · Last reading 3 h ago'],
  ['offline', 30, 'Offline · Last reading 30 h ago'],
  ['offline', null, 'Waiting · No reading yet'],
  ['online', 5, 'Stale · Last reading 5 h ago'],
] as const)(
  'a station synced as %s with a reading %s hours old shows "%s"',
  async (status, ageHours, expectedText) => {
    const lastReadingAt = ageHours === null ? null : subHours(new Date(), ageHours).toISOString();

    await renderStationScreen('Stations', PARAMS, { station: [buildStation({ status, lastReadingAt })] });

    expect(
      await screen.findByLabelText(`Winery mast · ${expectedText} · Serves North slope`),
    ).toBeOnTheScreen();
  },
);

test('a station opens its detail', async () => {
  await renderStationScreen('Stations', PARAMS);

  await pressButton(/Winery mast/);

  expect(await screen.findByText('Latest values')).toBeOnTheScreen();
});

test.each(['owner', 'technician'] as const)('the empty state leads the %s to linking', async (role) => {
  await renderStationScreen('Stations', PARAMS, { role, station: [] });

  await pressButton('Link station');

  expect(await screen.findByLabelText('Station ID')).toBeOnTheScreen();
});

test('an agronomist is told who can link a station', async () => {
  await renderStationScreen('Stations', PARAMS, { role: 'agronomist', station: [] });

  expect(await screen.findByText(/An owner or a technician can link one/)).toBeOnTheScreen();
  expect(screen.queryByText('Link station')).toBeNull();
});
