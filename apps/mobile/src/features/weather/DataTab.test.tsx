import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer, type RecordSet } from '../../../test/createFakeServer';
import { buildFarm } from '../../../test/factories/farm';
import { buildMembership } from '../../../test/factories/membership';
import { buildRiskSnapshot } from '../../../test/factories/riskSnapshot';
import { buildStation } from '../../../test/factories/station';
import { buildUnit } from '../../../test/factories/unit';
import { buildUnitHour, serveUnitHours } from '../../../test/factories/unitHour';
import { buildUser } from '../../../test/factories/user';
import { pressButton } from '../../../test/interactions';
import { renderWithProviders } from '../../../test/renderWithProviders';
import type { UnitHour } from '../../storage/weatherHours';
import { DataTab } from './DataTab';

const NOW = '2027-06-09T09:00:00Z';

jest.mock('../../formatting/useNow', () => {
  const now = new Date('2027-06-09T09:05:00Z');
  return { useNow: () => now };
});

/** Builds `count` hours up to NOW. `getOverrides` receives each hour's age in hours. */
function buildHours(count: number, getOverrides: (ageHours: number) => Partial<UnitHour> = () => ({})) {
  return Array.from({ length: count }, (_, ageHours) =>
    buildUnitHour({
      time: new Date(Date.parse(NOW) - ageHours * 3_600_000).toISOString(),
      ...getOverrides(ageHours),
    }),
  );
}

async function renderDataTab(hours: UnitHour[], records: RecordSet = {}, user = buildUser()) {
  const server = createFakeServer();
  const snapshot = buildRiskSnapshot({ computedAt: NOW });
  serveUnitHours(server, snapshot, hours);
  const device = await renderWithProviders(<DataTab unitId="unit-1" />, {
    server,
    user,
    records: {
      farm: [buildFarm()],
      membership: [buildMembership()],
      unit: [buildUnit()],
      riskSnapshot: [snapshot],
      ...records,
    },
  });
  await device.syncNow();
  return device;
}

test('the day is summarised before its chart', async () => {
  await renderDataTab(
    buildHours(24, (age) => ({ rainMm: age < 3 ? 2 : 0, leafWetnessMin: age < 5 ? 60 : 0 })),
  );

  expect(await screen.findByText('Leaves were wet for 5 h')).toBeOnTheScreen();
  expect(screen.getByText('6 mm of rain fell.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wet leaves · 5 h · Leaf sensor')).toBeOnTheScreen();
});

test.each([
  ['Day', '1 mm'],
  ['Week', '7 mm'],
  ['Month', '30 mm'],
])('the %s period totals its own rain', async (period, expectedRain) => {
  await renderDataTab(buildHours(744, (age) => ({ rainMm: age % 24 === 0 ? 1 : 0 })));

  await fireEvent.press(await screen.findByRole('tab', { name: period }));

  expect(screen.getByText(`${expectedRain} of rain fell.`)).toBeOnTheScreen();
});

test('forecast hours are told apart from measured ones', async () => {
  await renderDataTab(buildHours(24, (age) => ({ source: age < 3 ? 'forecast' : 'station' })));

  expect(await screen.findByText(/The forecast fills 3 hours without readings/)).toBeOnTheScreen();
  expect(screen.getByText('Today · forecast')).toBeOnTheScreen();
  expect(screen.getByText('Today · station')).toBeOnTheScreen();
});

test('forecast data links to Open-Meteo', async () => {
  const { services } = await renderDataTab(buildHours(24, () => ({ source: 'forecast' })));

  await fireEvent.press(await screen.findByText('Weather data by Open-Meteo.com'));

  expect(services.linking.openedUrls).toEqual(['https://open-meteo.com/']);
});

test.each([
  ['station', '5 mm of rain fell.'],
  ['forecast', 'No rain was recorded.'],
] as const)('with %s rain in the running hour the summary reads "%s"', async (source, expectedText) => {
  await renderDataTab([
    ...buildHours(24),
    buildUnitHour({ time: '2027-06-09T10:00:00Z', rainMm: 5, source }),
  ]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('missing hours are not called dry', async () => {
  await renderDataTab(buildHours(10));

  expect(await screen.findByText('Not all hours are known')).toBeOnTheScreen();
  expect(screen.getByText(/No data for 13 hours/)).toBeOnTheScreen();
});

test('values follow the user’s units of measure', async () => {
  await renderDataTab(
    buildHours(24, () => ({ airTempC: 20, rainMm: 2.54 })),
    {},
    buildUser({ unitSystem: 'us' }),
  );

  expect(await screen.findAllByLabelText(/Temperature 68.0 °F · Humidity 70 % · Rain 0.1 in/)).toHaveLength(
    6,
  );
});

test('recent readings expand to a whole day', async () => {
  await renderDataTab(buildHours(48));

  await pressButton('Show more');

  expect(screen.getAllByLabelText(/Temperature 18.0 °C · Humidity/)).toHaveLength(24);
});

test('a unit without weather says when it will come', async () => {
  const { setOnline } = await renderDataTab([]);

  await setOnline(false);

  expect(await screen.findByText('It arrives when you are back online.')).toBeOnTheScreen();
});

test('the unit’s station is shown with its warnings', async () => {
  await renderDataTab([], { station: [buildStation({ warnings: ['gauge_blocked'] })] });

  expect(await screen.findByText('Rain gauge may be blocked')).toBeOnTheScreen();
});

test('a unit without a station offers to link one', async () => {
  const { navigationActions } = await renderDataTab([]);

  await pressButton('Link station');

  expect(navigationActions[0]?.payload).toMatchObject({
    name: 'StationLink',
    params: { farmId: 'farm-1', unitId: 'unit-1' },
  });
});

test('an agronomist is not offered to link a station', async () => {
  await renderDataTab([], {
    farm: [buildFarm({ ownerId: 'user-2' })],
    membership: [buildMembership({ role: 'agronomist' })],
  });

  expect(await screen.findByText('No station linked')).toBeOnTheScreen();
  expect(screen.queryByText('Link station')).toBeNull();
});
