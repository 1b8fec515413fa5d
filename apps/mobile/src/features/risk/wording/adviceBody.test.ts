import {
  buildAdvice,
  buildAdviceReason,
  buildSprayAdvice,
  buildWordingContext,
} from '../../../../test/factories/riskSnapshot';
import { describeSprayWindow, formatAdviceScope, formatAdviceSummary, listAdviceNotes } from './adviceBody';

const context = buildWordingContext();

it('supports protection with the rain that it covers, not with a second protection', () => {
  const reasons = [
    buildAdviceReason('protection_holds', { limit: 'time' }),
    buildAdviceReason('protection_holds', { limit: 'time', disease: 'powdery_mildew' }),
    buildAdviceReason('infection_covered', { time: '2027-06-09T22:00:00Z', rainMm: 14 }),
  ];

  expect(formatAdviceSummary(buildAdvice({ state: 'protected', reasons }), context)).toBe(
    'The last spray should work against downy mildew for its full period. Protection should hold through 14 mm of rain tonight.',
  );
});

it('says what to do without a curative product', () => {
  const symptomDates = { time: '2027-06-15T12:00:00Z', endTime: '2027-06-17T12:00:00Z' };
  const reasons = [
    buildAdviceReason('infection_curable'),
    buildAdviceReason('curative_fallback', symptomDates),
  ];

  expect(listAdviceNotes(buildSprayAdvice({ state: 'spray_curative', reasons }), context)).toEqual([
    'No curative product? Protect the vines before the next rain and check for oil spots 15–17 Jun.',
  ]);
});

it('mentions missing weather under an advice to spray', () => {
  expect(listAdviceNotes(buildSprayAdvice({ missingData: ['past_weather'] }), context)).toEqual([
    'Some weather data is missing, so the risk may be higher than shown.',
  ]);
});

it('mentions a running re-entry interval in any state', () => {
  expect(listAdviceNotes(buildAdvice({ reEntryUntil: '2027-06-09T15:00:00Z' }), context)).toEqual([
    'Stay out of the vines until 15:00 (re-entry interval).',
  ]);
});

it('names the product class and every disease that needs the spray', () => {
  expect(formatAdviceScope(buildSprayAdvice({ diseases: ['downy_mildew', 'powdery_mildew'] }))).toBe(
    'Use a preventive product against downy and powdery mildew.',
  );
});

it.each([
  ['2027-06-08T20:00:00Z', 'Best window tomorrow 16:00–19:00'],
  ['2027-06-09T17:10:00Z', 'Best window now, until 19:00'],
  ['2027-06-09T19:00:00Z', 'The best window has passed'],
])('words the spray window at %s', (now, expected) => {
  expect(describeSprayWindow(buildSprayAdvice(), buildWordingContext(now)).title).toBe(expected);
});

it('says when no hour is fit', () => {
  expect(describeSprayWindow(buildSprayAdvice({ bestWindow: null }), context).title).toBe(
    'No hour is fit for spraying in time',
  );
});
