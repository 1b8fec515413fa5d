import { createReadout } from './createReadout';
import type { ChartData } from './types';

const series = { color: 'blue', formatValue: String };
const CHART_DATA: ChartData = {
  xAxis: { min: 0, max: 30, ticks: [], formatValue: (x) => `Hour ${x}` },
  lines: [
    {
      ...series,
      label: 'Score',
      points: [
        { x: 10, y: 40 },
        { x: 20, y: null },
        { x: 30, y: 70, isForecast: true },
      ],
    },
  ],
  bars: {
    ...series,
    label: 'Rain',
    points: [
      { x: 10, y: 2 },
      { x: 20, y: 5 },
    ],
    intervalX: 10,
    unitSymbol: 'mm',
    minScaleY: 3,
  },
  lanes: [{ label: 'Protected', color: 'blue', spans: [{ fromX: 0, toX: 12, description: 'Copper' }] }],
};

const listRows = (data: ChartData, x: number) =>
  createReadout(data, x).rows.map(({ label, text }) => `${label}: ${text}`);

it('reads every series at the nearest line point', () => {
  expect(listRows(CHART_DATA, 13)).toEqual(['Score: 40', 'Rain: 2', 'Protected: Copper']);
});

it('reads a missing value as "No data"', () => {
  expect(listRows(CHART_DATA, 19)).toEqual(['Score: No data', 'Rain: 5']);
});

it('names a forecast value in the title', () => {
  expect(createReadout(CHART_DATA, 29).title).toBe('Hour 30 (forecast)');
});

it('reads the bar under the touch and the spans that overlap it in a chart without lines', () => {
  expect(listRows({ ...CHART_DATA, lines: [] }, 13)).toEqual(['Rain: 5', 'Protected: Copper']);
});

it.each([
  [2, ['Rain: 2', 'Rain forecast: 7']],
  [null, ['Rain forecast: 7']],
])('reads the forecast part of a bar apart from its value of %j', (y, expectedRows) => {
  const bars = { ...CHART_DATA.bars!, points: [{ x: 20, y, forecastY: 7 }] };

  expect(listRows({ xAxis: CHART_DATA.xAxis, bars }, 13)).toEqual(expectedRows);
});
