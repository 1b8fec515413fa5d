import { buildAdviceReason, buildWordingContext } from '../../../../test/factories/riskSnapshot';
import type { AdviceReason } from '../types';
import { describeAdviceReason, listDistinctReasons } from './adviceReasons';

const TONIGHT = '2027-06-09T22:00:00Z';
const FRIDAY = '2027-06-11T12:00:00Z';
const LAST_FRIDAY = '2027-06-04T08:00:00Z';
const SYMPTOM_DATES = { time: FRIDAY, endTime: '2027-06-12T12:00:00Z' };

it.each<[AdviceReason['code'], Partial<AdviceReason>, string]>([
  [
    'infection_forecast',
    { time: TONIGHT, rainMm: 14 },
    'Downy mildew is likely to infect tonight, with 14 mm of rain.',
  ],
  [
    'infection_forecast',
    { time: TONIGHT, rainMm: 0 },
    'Downy mildew is likely to infect tonight, with a long damp spell.',
  ],
  [
    'infection_covered',
    { time: TONIGHT, rainMm: 14 },
    'Protection should hold through 14 mm of rain tonight.',
  ],
  [
    'infection_minor',
    { time: FRIDAY },
    'A downy mildew infection is possible on Friday, but it would not justify a spray.',
  ],
  [
    'infection_in_progress',
    { time: TONIGHT, percent: 70 },
    'A downy mildew infection is under way: 70%, complete around 22:00.',
  ],
  [
    'infection_curable',
    { time: '2027-06-09T03:00:00Z', endTime: FRIDAY },
    'Downy mildew probably infected last night; a curative product can stop it until 12:00 on Friday.',
  ],
  [
    'infection_incubating',
    { ...SYMPTOM_DATES, percent: 60 },
    'A downy mildew infection is incubating (60%), with oil spots expected 11–12 Jun.',
  ],
  ['infection_incubating', { disease: 'botrytis' }, 'A Botrytis infection may be hidden in the bunches.'],
  [
    'symptoms_due',
    { ...SYMPTOM_DATES, disease: 'black_rot' },
    'Leaf spots from a black rot infection are due (11–12 Jun).',
  ],
  ['not_treated', {}, 'No spray against downy mildew is logged this season.'],
  ['protection_ended', { limit: 'rain', rainMm: 32 }, 'The last spray was washed off by 32 mm of rain.'],
  [
    'protection_ended',
    { limit: 'growth', newLeaves: 3.2 },
    'Each shoot has grown 3 new leaves since the last spray.',
  ],
  ['protection_ended', { limit: 'area', percent: 60 }, 'The last spray covered only 60% of the unit.'],
  ['protection_ending', { limit: 'time', time: FRIDAY }, 'The last spray runs out on Friday.'],
  [
    'protection_holds',
    { limit: 'growth' },
    'The last spray should work against downy mildew until new leaves outgrow it.',
  ],
  [
    'powdery_index_high',
    { score: 60, time: FRIDAY },
    'Warm days favour powdery mildew: its index will be 60 on Friday.',
  ],
  ['powdery_at_flowering', {}, 'The vines are in flower, when powdery mildew does the most harm.'],
  [
    'symptom_forecast_elevated',
    { percent: 24 },
    'The chance of finding the first oil spots within a week is 24%.',
  ],
  ['not_scouted', { time: LAST_FRIDAY }, 'The last scouting was 5 days ago.'],
  ['not_scouted', {}, 'Nobody has scouted for it this season.'],
  ['past_weather_missing', { percent: 40 }, 'The weather is known for only 40% of the last 48 hours.'],
  ['forecast_missing', { percent: 0 }, 'No forecast has arrived.'],
])('words %s with %j', (code, fields, expected) => {
  expect(describeAdviceReason(buildAdviceReason(code, fields), buildWordingContext())).toBe(expected);
});

it('lists a sentence that two diseases share once, with its weather in the user’s units', () => {
  const reason = buildAdviceReason('infection_covered', {
    time: TONIGHT,
    rainMm: 12.7,
    wetHours: 11,
    meanTempC: 20,
  });

  expect(
    listDistinctReasons([reason, { ...reason, disease: 'black_rot' }], buildWordingContext(undefined, 'us')),
  ).toEqual([
    {
      sentence: 'Protection should hold through 0.5 in of rain tonight.',
      weather: '0.5 in of rain, leaves wet 11 h at 68 °F',
    },
  ]);
});
