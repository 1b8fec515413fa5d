import { buildInfectionEvent } from '../../../test/factories/infectionEvent';
import { buildRiskSnapshot, buildWordingContext, COMPUTED_AT } from '../../../test/factories/riskSnapshot';
import { createTimelineChart, findFirstKnownDate, getTimelinePeriod } from './createTimelineChart';
import type { InfectionEvent } from './types';

const context = buildWordingContext();
const RECORD_IDS = { id: 'summary-1', unitId: 'unit-1', farmId: 'farm-1' };

function buildChart(event: InfectionEvent) {
  const days = [{ date: '2027-06-05', rainMm: 18, diseases: [] }];
  return createTimelineChart({
    context,
    snapshot: buildRiskSnapshot(),
    disease: 'downy_mildew',
    period: getTimelinePeriod(14, '2027-01-01', context.now),
    events: [event],
    monthlySummaries: [{ ...RECORD_IDS, month: '2027-06', days }],
    forecastHours: [],
  });
}

it('starts the season at its first day with known rain', () => {
  const days = [
    { date: '2027-03-09', rainMm: null, diseases: [] },
    { date: '2027-03-10', rainMm: 0, diseases: [] },
  ];

  expect(findFirstKnownDate([{ ...RECORD_IDS, month: '2027-03', days }], '2027-01-01')).toBe('2027-03-10');
});

it('never starts before the first date', () => {
  expect(getTimelinePeriod(42, '2027-06-01', context.now).start).toEqual(new Date('2027-06-01T00:00'));
});

it('draws a day’s rain as the interval that ends at the next midnight', () => {
  expect(buildChart(buildInfectionEvent()).bars?.points).toEqual([
    { x: Date.parse('2027-06-06T00:00'), y: 18 },
  ]);
});

it('splits a running incubation into its elapsed and its expected part', () => {
  const incubationLane = buildChart(buildInfectionEvent()).lanes?.find((lane) => lane.label === 'Incubation');

  expect(incubationLane?.spans).toMatchObject([
    { fromX: Date.parse('2027-06-05T04:00:00Z'), toX: Date.parse(COMPUTED_AT) },
    { fromX: Date.parse(COMPUTED_AT), toX: Date.parse('2027-06-11T12:00:00Z'), isForecast: true },
  ]);
});

it.each<[Partial<InfectionEvent>, string[]]>([
  [{ outcome: null }, ['Infection', 'Incubation']],
  [{ outcome: 'blocked', protected: true }, ['Stopped by a spray']],
  [{ outcome: 'cured' }, ['Stopped by a spray']],
  [{ outcome: 'cancelled' }, []],
])('draws an event with %j in the lanes %j', (overrides, expected) => {
  const { lanes = [] } = buildChart(buildInfectionEvent(overrides));

  expect(lanes.filter((lane) => lane.spans.length > 0).map((lane) => lane.label)).toEqual(expected);
});
