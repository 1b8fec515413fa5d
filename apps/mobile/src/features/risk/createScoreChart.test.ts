import {
  buildAssessment,
  buildProtectionWindow,
  buildRiskSnapshot,
  buildWordingContext,
} from '../../../test/factories/riskSnapshot';
import { TONES } from '../../constants/colors';
import { createScoreChart, summarizeScoreSeries } from './createScoreChart';
import type { AssessmentProps, ScoreSeries } from './types';

const SERIES: ScoreSeries = {
  disease: 'downy_mildew',
  firstTime: '2027-06-09T07:00:00Z',
  currentIndex: 2,
  scores: [10, null, 40, 70, 55],
};

const buildChart = (overrides: Partial<AssessmentProps> = {}) =>
  createScoreChart(SERIES, {
    snapshot: buildRiskSnapshot(),
    assessment: buildAssessment(),
    context: buildWordingContext(),
    ...overrides,
  });

it('dashes the scores after the current one', () => {
  expect(buildChart().lines?.[0]?.points.map((point) => point.isForecast)).toEqual([
    false,
    false,
    false,
    true,
    true,
  ]);
});

it('marks the thresholds of the selected disease', () => {
  const { leftAxis } = buildChart({
    assessment: buildAssessment({ mediumFromScore: 40, highFromScore: 60 }),
  });
  expect(leftAxis?.ticks.map((tick) => tick.value)).toEqual([0, 40, 60, 100]);
});

it('shows only the effective protection against its disease', () => {
  const protectionWindows = [
    buildProtectionWindow(),
    buildProtectionWindow({ disease: 'powdery_mildew' }),
    buildProtectionWindow({ limit: 'area' }),
  ];
  expect(buildChart({ snapshot: buildRiskSnapshot({ protectionWindows }) }).lanes?.[0]?.spans).toHaveLength(
    1,
  );
});

it('has no green band when outdated', () => {
  const { bands } = buildChart({ context: buildWordingContext('2027-06-10T09:00:00Z') });
  expect(new Set(bands?.map((band) => band.color))).toEqual(new Set([TONES.unknown.fill]));
});

it('summarises the past and the forward score for screen readers', () => {
  expect(summarizeScoreSeries(SERIES)).toBe(
    'Downy mildew score chart. Last 7 days: 10 to 40. Next 48 hours: 55 to 70.',
  );
});
