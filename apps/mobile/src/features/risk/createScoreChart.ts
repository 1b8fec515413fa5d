import { addHours } from 'date-fns';

import { createFixedAxis, createTimeAxis } from '../../components/charts/axes';
import type { ChartData, ChartLane } from '../../components/charts/types';
import { LEVEL_LABELS } from '../../components/LevelBadge';
import { COLORS, TONES } from '../../constants/colors';
import { getEpochMs, parseDate } from '../../formatting/dates';
import { getDiseaseLabel, type Disease } from '../../formatting/diseases';
import { joinSentences } from '../../formatting/text';
import { isOutdated } from './displayLevel';
import { getScoreLevel, listLevelRanges, MAX_SCORE } from './levelRanges';
import type { AssessmentProps, RiskSnapshot, ScoreSeries } from './types';

/** The periods of effective protection. A spray on too little of the area has none. */
export function createProtectionLane({ protectionWindows }: RiskSnapshot, disease: Disease): ChartLane {
  return {
    label: 'Protected',
    color: TONES.info.graphic,
    spans: protectionWindows
      .filter((protectionWindow) => protectionWindow.disease === disease && protectionWindow.limit !== 'area')
      .map(({ startsAt, endsAt }) => ({ fromX: getEpochMs(startsAt), toX: getEpochMs(endsAt) })),
  };
}

export function createScoreChart(
  series: ScoreSeries,
  { snapshot, assessment, context }: AssessmentProps,
): ChartData {
  const start = parseDate(series.firstTime);
  const end = addHours(start, series.scores.length - 1);
  const isGreyed = isOutdated(snapshot, context.now) || series.scores.every((score) => score === null);
  const levelRanges = listLevelRanges(assessment);

  return {
    xAxis: createTimeAxis({ start, end, ...context, tickIntervalDays: 1 }),
    leftAxis: createFixedAxis([...levelRanges.map((range) => range.fromScore), MAX_SCORE], String),
    bands: levelRanges.map(({ level, fromScore, toScore }) => ({
      fromY: fromScore,
      toY: toScore,
      color: TONES[isGreyed ? 'unknown' : level].fill,
    })),
    lines: [
      {
        label: getDiseaseLabel(series.disease),
        color: isGreyed ? TONES.unknown.text : COLORS.primary,
        points: series.scores.map((score, index) => ({
          x: addHours(start, index).getTime(),
          y: score,
          isForecast: index > series.currentIndex,
        })),
        highlightedX: addHours(start, series.currentIndex).getTime(),
        formatValue: (score) => `${score}, ${LEVEL_LABELS[getScoreLevel(score, assessment)]}`,
      },
    ],
    lanes: [createProtectionLane(snapshot, series.disease)].filter(({ spans }) =>
      spans.some(({ toX }) => toX > start.getTime()),
    ),
  };
}

export function summarizeScoreSeries({ disease, scores, currentIndex }: ScoreSeries): string {
  const describeRange = (period: string, periodScores: readonly (number | null)[]): string => {
    const knownScores = periodScores.filter((score) => score !== null);
    return knownScores.length > 0
      ? `${period}: ${Math.min(...knownScores)} to ${Math.max(...knownScores)}.`
      : `${period}: no data.`;
  };
  return joinSentences([
    `${getDiseaseLabel(disease)} score chart.`,
    describeRange('Last 7 days', scores.slice(0, currentIndex + 1)),
    describeRange('Next 48 hours', scores.slice(currentIndex + 1)),
  ]);
}
