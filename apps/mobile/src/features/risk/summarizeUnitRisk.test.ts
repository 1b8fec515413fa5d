import {
  buildAssessment,
  buildHighAssessment,
  buildRiskSnapshot,
  buildSprayAdvice,
  buildWordingContext,
} from '../../../test/factories/riskSnapshot';
import { summarizeUnitRisk } from './summarizeUnitRisk';
import type { RiskSnapshot } from './types';

const buildSummary = (overrides: Partial<RiskSnapshot>, now?: string) =>
  summarizeUnitRisk(buildRiskSnapshot(overrides), buildWordingContext(now));

it('takes the highest level, not the highest score', () => {
  const assessments = [
    buildAssessment({ score: 62, level: 'medium' }),
    buildAssessment({ disease: 'powdery_mildew', score: 60, level: 'high' }),
  ];
  expect(buildSummary({ assessments })).toMatchObject({ level: 'high', score: 60 });
});

it('ignores a disease that the farm does not monitor', () => {
  const assessments = [
    buildAssessment({ score: 18 }),
    buildHighAssessment({ disease: 'botrytis', monitored: false }),
  ];
  expect(buildSummary({ assessments })).toMatchObject({ level: 'low', score: 18 });
});

it('shows Low without enough data as unknown', () => {
  expect(buildSummary({ assessments: [buildAssessment({ enoughData: false })] })).toMatchObject({
    levelLabel: 'Not enough data',
    levelTone: 'unknown',
    score: null,
  });
});

it('keeps High without enough data', () => {
  expect(buildSummary({ assessments: [buildHighAssessment({ enoughData: false })] }).levelTone).toBe('high');
});

it('keeps its colours for exactly 6 hours', () => {
  expect(buildSummary({}, '2027-06-09T15:00:00Z')).toMatchObject({ levelTone: 'low', adviceTone: 'low' });
});

it('is grey and shows its age after 6 hours', () => {
  expect(buildSummary({}, '2027-06-09T15:01:00Z')).toMatchObject({
    levelTone: 'unknown',
    adviceTone: 'unknown',
    adviceLine: 'No spray needed (advice from 6 h ago)',
  });
});

it('flags a unit that needs a spray although its score is Low', () => {
  expect(buildSummary({ advice: buildSprayAdvice() })).toMatchObject({
    level: 'low',
    levelLabel: 'Low so far',
    levelTone: 'high',
    adviceTone: 'high',
    needsAction: true,
  });
});
