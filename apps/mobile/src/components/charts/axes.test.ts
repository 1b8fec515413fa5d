import * as fc from 'fast-check';

import { createFormatters } from '../../formatting/createFormatters';
import { createTimeAxis, createValueAxis } from './axes';
import { computeChartLayout, selectXLabels } from './chartLayout';
import type { Axis } from './types';

const formatters = createFormatters('metric');
const listLabels = (axis: Axis) => axis.ticks.map((tick) => tick.label);
const buildTimeAxis = (start: string, end: string, now = start) =>
  createTimeAxis({ start: new Date(start), end: new Date(end), now: new Date(now), formatters });

describe('createValueAxis', () => {
  it.each([
    [
      [13, 24],
      ['10', '20', '30'],
    ],
    [
      [-4, 3],
      ['-5', '0', '5'],
    ],
    [
      [19, null, 19],
      ['15', '20', '25'],
    ],
    [[null], ['0', '5', '10']],
  ])('has round ticks around %j', (values, expected) => {
    expect(listLabels(createValueAxis(values, { formatTick: String, minStep: 5 }))).toEqual(expected);
  });

  it('contains every value', () => {
    const valuesArbitrary = fc.array(
      fc.integer({ min: -5000, max: 5000 }).map((tenths) => tenths / 10),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(valuesArbitrary, fc.integer({ min: 2, max: 5 }), (values, sectionCount) => {
        const { min, max } = createValueAxis(values, { formatTick: String, sectionCount });
        expect(values.filter((value) => value < min || value > max)).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('createTimeAxis', () => {
  it('labels midnight with the weekday on a 48-hour axis', () => {
    expect(listLabels(buildTimeAxis('2027-06-09T09:00', '2027-06-11T09:00'))).toEqual([
      '12:00',
      'Thu',
      '12:00',
      'Fri',
    ]);
  });

  it('labels a month with dates', () => {
    expect(listLabels(buildTimeAxis('2027-05-31T09:00', '2027-06-30T09:00'))).toEqual([
      '1 Jun',
      '7 Jun',
      '13 Jun',
      '19 Jun',
      '25 Jun',
    ]);
  });

  it('has no "Now" mark for a period in the past', () => {
    expect(buildTimeAxis('2027-06-01T09:00', '2027-06-03T09:00', '2027-06-09T09:00').nowX).toBeUndefined();
  });
});

it('omits the x label that would overlap "Now"', () => {
  const xAxis = buildTimeAxis('2027-06-09T09:00', '2027-06-11T09:00');
  const labels = selectXLabels(xAxis, computeChartLayout({ xAxis }, 250, 100));
  expect(labels.map(({ label }) => label)).toEqual(['Now', 'Thu', '12:00', 'Fri']);
});
