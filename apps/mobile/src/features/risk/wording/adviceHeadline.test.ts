import { buildAdvice, buildSprayAdvice, buildWordingContext } from '../../../../test/factories/riskSnapshot';
import { formatAdviceHeadline, formatAdviceLine } from './adviceHeadline';

const context = buildWordingContext();

it.each([
  ['Vines are dormant', buildAdvice({ state: 'dormant' })],
  ['Spray before 19:00', buildSprayAdvice()],
  ['Spray before 22:00', buildSprayAdvice({ bestWindow: null })],
  ['Spray as soon as you can', buildSprayAdvice({ bestWindow: null, deadline: null })],
  [
    'Curative spray by 04:00 on Friday',
    buildSprayAdvice({ state: 'spray_curative', deadline: '2027-06-11T04:00:00Z' }),
  ],
  ['Check for oil spots today', buildAdvice({ state: 'scouting_due' })],
  [
    'Check for symptoms today',
    buildAdvice({ state: 'scouting_due', diseases: ['downy_mildew', 'black_rot'] }),
  ],
  ['Weather data is missing', buildAdvice({ state: 'insufficient_data', missingData: ['past_weather'] })],
  ['The forecast is missing', buildAdvice({ state: 'insufficient_data', missingData: ['forecast'] })],
  ['Protected until Tue 15 Jun', buildAdvice({ state: 'protected', protectedUntil: '2027-06-15T09:00:00Z' })],
  ['No spray for now', buildAdvice({ state: 'monitor' })],
  ['No spray needed', buildAdvice()],
])('words the headline "%s"', (expected, advice) => {
  expect(formatAdviceHeadline(advice, context)).toBe(expected);
});

it.each([
  ['2027-06-08T20:00:00Z', 'Spray tomorrow before 19:00'],
  ['2027-06-09T20:00:00Z', 'Spray before 22:00'],
  ['2027-06-09T23:00:00Z', 'Spray deadline has passed'],
])('follows the clock without a new snapshot at %s', (now, expected) => {
  expect(formatAdviceHeadline(buildSprayAdvice(), buildWordingContext(now))).toBe(expected);
});

it('stops claiming protection once its end has passed', () => {
  const advice = buildAdvice({ state: 'protected', protectedUntil: '2027-06-09T08:30:00Z' });
  expect(formatAdviceHeadline(advice, context)).toBe('Protection has run out');
});

it('defers a scouting until the re-entry interval ends', () => {
  const advice = buildAdvice({ state: 'scouting_due', reEntryUntil: '2027-06-10T14:00:00Z' });
  expect(formatAdviceHeadline(advice, context)).toBe('Check for oil spots after 14:00 tomorrow');
});

it('names the day in a unit row', () => {
  expect(formatAdviceLine(buildSprayAdvice(), context)).toBe('Spray today before 19:00');
});

it('says in a unit row when to look again', () => {
  const advice = buildAdvice({ state: 'monitor', lookAgainAt: '2027-06-11T12:00:00Z' });
  expect(formatAdviceLine(advice, context)).toBe('No spray yet, look again on Friday');
});
