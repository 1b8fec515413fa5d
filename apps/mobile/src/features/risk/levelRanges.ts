import type { RiskAssessment } from './types';

export const MAX_SCORE = 100;

interface LevelRange {
  level: RiskAssessment['level'];
  fromScore: number;
  toScore: number;
}

/** Each disease has its own thresholds. */
export function listLevelRanges({ mediumFromScore, highFromScore }: RiskAssessment): LevelRange[] {
  return [
    { level: 'low', fromScore: 0, toScore: mediumFromScore },
    { level: 'medium', fromScore: mediumFromScore, toScore: highFromScore },
    { level: 'high', fromScore: highFromScore, toScore: MAX_SCORE },
  ];
}

export function getScoreLevel(score: number, assessment: RiskAssessment): RiskAssessment['level'] {
  return listLevelRanges(assessment).findLast(({ fromScore }) => score >= fromScore)?.level ?? 'low';
}
