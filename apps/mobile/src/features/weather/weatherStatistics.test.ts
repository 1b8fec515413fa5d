import { buildUnitHour } from '../../../test/factories/unitHour';
import { computeWeatherStatistics, groupWeatherIntervals } from './weatherStatistics';

test('a missing value is left out of the statistics', () => {
  const hours = [10, null, 20].map((airTempC) => buildUnitHour({ airTempC, rainMm: null }));

  expect(computeWeatherStatistics(hours)).toMatchObject({
    airTempC: { min: 10, max: 20, mean: 15 },
    rainMm: null,
  });
});

test('wet time is the sensor’s minutes, or a whole hour where it is estimated', () => {
  const hours = [
    buildUnitHour({ leafWetnessMin: 30, isWet: true }),
    buildUnitHour({ isWet: true }),
    buildUnitHour(),
  ];

  expect(computeWeatherStatistics(hours).wetHours?.sum).toBe(1.5);
});

test('the hour that ends at midnight belongs to the day before', () => {
  const hours = ['2027-06-08T23:00:00Z', '2027-06-09T00:00:00Z', '2027-06-09T01:00:00Z'].map((time) =>
    buildUnitHour({ time, rainMm: 1 }),
  );

  expect(groupWeatherIntervals(hours, 'day').map((day) => day.rainMm)).toEqual([2, 1]);
});

test('a day is drawn as forecast when most of its hours are', () => {
  const hours = (['station', 'forecast', 'forecast'] as const).map((source) => buildUnitHour({ source }));

  expect(groupWeatherIntervals(hours, 'day')[0]?.isForecast).toBe(true);
});
