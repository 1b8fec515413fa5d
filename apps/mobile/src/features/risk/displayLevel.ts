import { addHours } from 'date-fns';

import type { DisplayLevel } from '../../components/LevelBars';
import { parseDate } from '../../formatting/dates';
import type { RiskAssessment } from './types';

const MAX_CURRENT_AGE_HOURS = 6;

/** Unknown ranks above Low, so that a group with an unknown member is never shown green. */
export const LEVEL_RANKS: Record<DisplayLevel, number> = { low: 0, unknown: 1, medium: 2, high: 3 };

export function isOutdated({ computedAt }: { computedAt: string }, now: Date): boolean {
  return now > addHours(parseDate(computedAt), MAX_CURRENT_AGE_HOURS);
}

/** Missing weather can only lower a score, so Medium and High stand without enough data. */
export function getDisplayLevel({ level, enoughData }: RiskAssessment): DisplayLevel {
  return level === 'low' && !enoughData ? 'unknown' : level;
}

export function getLevelTone(assessment: RiskAssessment, now: Date): DisplayLevel {
  return isOutdated(assessment, now) ? 'unknown' : getDisplayLevel(assessment);
}

/** Returns the monitored assessment that sets the unit's colour: highest level, then highest score. */
export function findLeadingAssessment(assessments: readonly RiskAssessment[]): RiskAssessment | undefined {
  return assessments
    .filter((assessment) => assessment.monitored)
    .sort(
      (first, second) =>
        LEVEL_RANKS[getDisplayLevel(second)] - LEVEL_RANKS[getDisplayLevel(first)] ||
        second.score - first.score,
    )[0];
}
