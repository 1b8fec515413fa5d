import {
  buildAdvice,
  buildAssessment,
  buildHighAssessment,
  buildRiskSnapshot,
  buildSprayAdvice,
  buildWordingContext,
} from '../../../test/factories/riskSnapshot';
import { summarizeFarmRisk } from './summarizeFarmRisk';
import { summarizeUnitRisk, UNASSESSED_UNIT_SUMMARY } from './summarizeUnitRisk';
import type { RiskSnapshot } from './types';

const context = buildWordingContext();
const buildUnitSummary = (overrides: Partial<RiskSnapshot> = {}) =>
  summarizeUnitRisk(buildRiskSnapshot(overrides), context);
const sprayTomorrowAdvice = buildSprayAdvice({ bestWindow: null, deadline: '2027-06-10T12:00:00Z' });

it('is null for a farm without units', () => {
  expect(summarizeFarmRisk([], context)).toBeNull();
});

it.each([
  ['1 unit needs spraying today', [buildAdvice({ state: 'scouting_due' }), buildSprayAdvice()]],
  ['2 units need spraying, 1 today', [sprayTomorrowAdvice, buildSprayAdvice()]],
  ['1 unit needs spraying by tomorrow', [sprayTomorrowAdvice]],
  ['1 unit needs scouting', [buildAdvice(), buildAdvice({ state: 'scouting_due' })]],
  ['1 unit lacks weather data', [buildAdvice(), buildAdvice({ state: 'insufficient_data' })]],
  ['No spray yet, keep watching', [buildAdvice(), buildAdvice({ state: 'monitor' })]],
  ['Vines are dormant', [buildAdvice({ state: 'dormant' })]],
  ['No spray needed', [buildAdvice(), buildAdvice({ state: 'dormant' })]],
])('words the farm as "%s"', (expected, advices) => {
  expect(
    summarizeFarmRisk(
      advices.map((advice) => buildUnitSummary({ advice })),
      context,
    )?.adviceLine,
  ).toBe(expected);
});

it('ranks Medium above a Low unit that needs a spray', () => {
  const unitSummaries = [
    buildUnitSummary({ advice: buildSprayAdvice() }),
    buildUnitSummary({ assessments: [buildAssessment({ score: 40, level: 'medium' })] }),
  ];
  expect(summarizeFarmRisk(unitSummaries, context)?.levelLabel).toBe('Medium');
});

it('is not green while one unit has no assessment', () => {
  expect(summarizeFarmRisk([buildUnitSummary(), UNASSESSED_UNIT_SUMMARY], context)).toMatchObject({
    levelTone: 'unknown',
    adviceTone: 'unknown',
  });
});

it('takes the highest current level and not an outdated one', () => {
  const unitSummaries = [
    buildUnitSummary({ assessments: [buildHighAssessment()], computedAt: '2027-06-08T09:00:00Z' }),
    buildUnitSummary({ assessments: [buildAssessment({ score: 40, level: 'medium' })] }),
  ];
  expect(summarizeFarmRisk(unitSummaries, context)).toMatchObject({
    level: 'medium',
    adviceLine: 'Advice is out of date',
  });
});
