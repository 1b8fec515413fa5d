import { isSameDay, min } from 'date-fns';

import { formatNumber } from '../../formatting/numbers';
import type { WordingContext } from '../../formatting/timePhrases';
import { isSprayAdvised } from './adviceStyles';
import { isOutdated, LEVEL_RANKS } from './displayLevel';
import { UNASSESSED_UNIT_SUMMARY, type RiskOverview, type UnitRiskSummary } from './summarizeUnitRisk';
import type { AdviceState, SprayAdvice } from './types';
import { findSprayByTime } from './wording/adviceHeadline';

type FarmAdvice = Pick<RiskOverview, 'adviceLine' | 'adviceTone'>;

function formatUnitClause(unitCount: number, singularVerb: string, pluralVerb: string): string {
  return unitCount === 1 ? `1 unit ${singularVerb}` : `${formatNumber(unitCount)} units ${pluralVerb}`;
}

function formatSprayLine(sprayAdvices: readonly SprayAdvice[], { formatters, now }: WordingContext): string {
  const sprayByTimes = sprayAdvices.map((advice) => findSprayByTime(advice, now) ?? now);
  const firstTime = min(sprayByTimes);
  const firstDayCount = sprayByTimes.filter((time) => isSameDay(time, firstTime)).length;
  const clause = `${formatUnitClause(sprayAdvices.length, 'needs', 'need')} spraying`;
  const dayPhrase = isSameDay(firstTime, now) ? 'today' : `by ${formatters.formatDayName(firstTime, now)}`;
  return firstDayCount === sprayAdvices.length
    ? `${clause} ${dayPhrase}`
    : `${clause}, ${firstDayCount} ${dayPhrase}`;
}

function selectFarmAdvice(unitSummaries: readonly UnitRiskSummary[], context: WordingContext): FarmAdvice {
  const snapshots = unitSummaries.map((summary) => summary.snapshot).filter((snapshot) => snapshot !== null);
  const advices = snapshots
    .filter((snapshot) => !isOutdated(snapshot, context.now))
    .map(({ advice }) => advice);
  const countState = (state: AdviceState): number =>
    advices.filter((advice) => advice.state === state).length;
  const sprayAdvices = advices.filter(isSprayAdvised);
  const scoutingCount = countState('scouting_due');
  const unknownCount = countState('insufficient_data') + unitSummaries.length - snapshots.length;

  if (snapshots.length === 0) return UNASSESSED_UNIT_SUMMARY;
  if (sprayAdvices.length > 0)
    return { adviceLine: formatSprayLine(sprayAdvices, context), adviceTone: 'high' };
  if (scoutingCount > 0) {
    return {
      adviceLine: `${formatUnitClause(scoutingCount, 'needs', 'need')} scouting`,
      adviceTone: 'medium',
    };
  }
  if (advices.length < snapshots.length)
    return { adviceLine: 'Advice is out of date', adviceTone: 'unknown' };
  if (unknownCount > 0) {
    return {
      adviceLine: `${formatUnitClause(unknownCount, 'lacks', 'lack')} weather data`,
      adviceTone: 'unknown',
    };
  }
  if (countState('monitor') > 0) return { adviceLine: 'No spray yet, keep watching', adviceTone: 'medium' };
  if (countState('dormant') === advices.length)
    return { adviceLine: 'Vines are dormant', adviceTone: 'unknown' };
  if (countState('protected') === advices.length)
    return { adviceLine: 'Vines are protected', adviceTone: 'info' };
  return { adviceLine: 'No spray needed', adviceTone: 'low' };
}

function getCurrentLevelRank({ level, levelTone }: RiskOverview): number {
  return LEVEL_RANKS[levelTone === 'unknown' ? 'unknown' : level];
}

/** Returns the highest current level and the most urgent advice, or null for a farm without units. */
export function summarizeFarmRisk(
  unitSummaries: readonly UnitRiskSummary[],
  context: WordingContext,
): RiskOverview | null {
  const [leadingUnit] = [...unitSummaries].sort(
    (first, second) =>
      getCurrentLevelRank(second) - getCurrentLevelRank(first) ||
      LEVEL_RANKS[second.levelTone] - LEVEL_RANKS[first.levelTone] ||
      LEVEL_RANKS[second.level] - LEVEL_RANKS[first.level],
  );
  if (!leadingUnit) return null;
  const { level, levelLabel, levelTone } = leadingUnit;
  const { adviceLine, adviceTone } = selectFarmAdvice(unitSummaries, context);
  return { level, levelLabel, levelTone, adviceLine, adviceTone };
}
