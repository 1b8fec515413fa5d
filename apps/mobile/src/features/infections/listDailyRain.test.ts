import { buildForecastEvent } from '../../../test/factories/infectionEvent';
import { buildUnitHour } from '../../../test/factories/unitHour';
import { listDailyRain } from './listDailyRain';

const INPUTS = { pastDays: [], computedAt: '2027-06-09T14:20:00Z', hours: [], events: [] };

function buildHours(rainMmByTime: Record<string, number | null>) {
  return Object.entries(rainMmByTime).map(([time, rainMm]) =>
    buildUnitHour({ time, rainMm, source: 'forecast' }),
  );
}

it('keeps today’s forecast apart from its past rain, which includes the running hour', () => {
  const pastDays = [{ date: '2027-06-09', rainMm: 3, diseases: [] }];
  const hours = buildHours({ '2027-06-09T15:00Z': 1, '2027-06-09T16:00Z': 2, '2027-06-09T23:00Z': 4 });

  expect(listDailyRain({ ...INPUTS, pastDays, hours })).toEqual([
    { time: Date.parse('2027-06-10T00:00'), rainMm: 3, forecastRainMm: 6 },
  ]);
});

it('counts the hour that ends at midnight on the earlier day', () => {
  const hours = buildHours({ '2027-06-10T00:00Z': 2, '2027-06-10T01:00Z': 5 });

  expect(listDailyRain({ ...INPUTS, hours })).toEqual([
    { time: Date.parse('2027-06-10T00:00'), rainMm: null, forecastRainMm: 2 },
    { time: Date.parse('2027-06-11T00:00'), rainMm: null, forecastRainMm: 5 },
  ]);
});

it('does not report an hour of unknown rain as dry', () => {
  expect(listDailyRain({ ...INPUTS, hours: buildHours({ '2027-06-10T01:00Z': null }) })).toEqual([]);
});

it.each([
  ['inside', '2027-06-11T12:00Z', '2027-06-11T14:00Z', [4]],
  ['across the end of', '2027-06-11T12:00Z', '2027-06-11T22:00Z', [15]],
  ['after', '2027-06-13T12:00Z', '2027-06-13T22:00Z', [4, 15]],
])('counts the rain of an event %s the stored hours once', (_, startedAt, endedAt, expectedRainMm) => {
  const hours = buildHours({ '2027-06-11T14:00Z': 4 });
  const events = [buildForecastEvent({ startedAt, endedAt, rainMm: 15 })];

  expect(listDailyRain({ ...INPUTS, hours, events }).map((day) => day.forecastRainMm)).toEqual(
    expectedRainMm,
  );
});
