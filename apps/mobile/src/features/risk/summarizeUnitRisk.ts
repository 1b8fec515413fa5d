import { LEVEL_LABELS } from '../../components/LevelBadge';
import type { DisplayLevel } from '../../components/LevelBars';
import type { Tone } from '../../constants/colors';
import { formatAge } from '../../formatting/dates';
import type { WordingContext } from '../../formatting/timePhrases';
import { ADVICE_STYLES, getAdviceTone, isActionAdvised, isSprayAdvised } from './adviceStyles';
import { findLeadingAssessment, getDisplayLevel, isOutdated } from './displayLevel';
import type { RiskSnapshot } from './types';
import { formatAdviceLine } from './wording/adviceHeadline';

/** What a unit row, a map pin or a farm card shows. */
export interface RiskOverview {
  level: DisplayLevel;
  levelLabel: string;
  /** Differs from `level` for an outdated assessment (grey), and for Low while a spray is advised (red). */
  levelTone: DisplayLevel;
  adviceLine: string;
  adviceTone: Tone;
}

export interface UnitRiskSummary extends RiskOverview {
  /** Null if the level is unknown. */
  score: number | null;
  /** A spray or a scouting is advised. */
  needsAction: boolean;
  /** Units are listed in ascending order of this rank. */
  urgencyRank: number;
  snapshot: RiskSnapshot | null;
}

export const UNASSESSED_UNIT_SUMMARY: UnitRiskSummary = {
  level: 'unknown',
  levelLabel: 'No data yet',
  levelTone: 'unknown',
  adviceLine: 'Waiting for the first advice',
  adviceTone: 'unknown',
  score: null,
  needsAction: false,
  urgencyRank: ADVICE_STYLES.insufficient_data.urgencyRank,
  snapshot: null,
};

export function summarizeUnitRisk(snapshot: RiskSnapshot, context: WordingContext): UnitRiskSummary {
  const assessment = findLeadingAssessment(snapshot.assessments);
  const level = assessment ? getDisplayLevel(assessment) : 'unknown';
  const isSnapshotOutdated = isOutdated(snapshot, context.now);
  const adviceLine = formatAdviceLine(snapshot.advice, context);
  // The score rises only after the rain, so a unit that needs a spray can still be Low. It must not look safe.
  const isScoreLagging = level === 'low' && isSprayAdvised(snapshot.advice);
  const currentTone = isScoreLagging ? 'high' : level;

  return {
    level,
    levelLabel: isScoreLagging ? 'Low so far' : LEVEL_LABELS[level],
    levelTone: isSnapshotOutdated ? 'unknown' : currentTone,
    adviceLine: isSnapshotOutdated
      ? `${adviceLine} (advice from ${formatAge(snapshot.computedAt, context.now)})`
      : adviceLine,
    adviceTone: getAdviceTone(snapshot, context.now),
    score: assessment && level !== 'unknown' ? assessment.score : null,
    needsAction: isActionAdvised(snapshot.advice),
    urgencyRank: ADVICE_STYLES[snapshot.advice.state].urgencyRank,
    snapshot,
  };
}
