import { useMemo, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { createScoreChart, summarizeScoreSeries } from './createScoreChart';
import type { AssessmentProps } from './types';

export function ScoreHistoryCard({ snapshot, assessment, context }: AssessmentProps): ReactNode {
  const series = snapshot.scoreSeries.find(({ disease }) => disease === assessment.disease);
  const data = useMemo(
    () => series && createScoreChart(series, { snapshot, assessment, context }),
    [series, snapshot, assessment, context],
  );
  if (!series || !data) return null;

  return (
    <Card title="Risk score" accessory="Last 7 days and next 48 h">
      <SeriesChart data={data} summary={summarizeScoreSeries(series)} />
    </Card>
  );
}
