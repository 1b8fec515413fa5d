import type { ReactNode } from 'react';

import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { FileProblemList } from '../../../components/FileProblemList';
import { formatNumber } from '../../../formatting/numbers';
import { capitalizeFirstLetter, formatCount } from '../../../formatting/text';
import { useFormatters } from '../../../formatting/useFormatters';
import type { ImportOptions, StationImport } from '../types';
import { AMBIGUITY_QUESTIONS } from './ambiguityQuestions';

type ImportSummary = NonNullable<StationImport['summary']>;

const VARIABLE_NAMES: Record<ImportSummary['variables'][number], string> = {
  time: 'time',
  airTempC: 'temperature',
  relHumidityPct: 'humidity',
  rainMm: 'rain',
  leafWetnessMin: 'leaf wetness',
};

function SummaryCard({ summary }: { summary: ImportSummary }): ReactNode {
  const { formatDateTime, formatRain } = useFormatters();
  const variableNames = summary.variables.map((variable) => VARIABLE_NAMES[variable]);
  return (
    <Card title="History imported" tone="low">
      <DetailRow label="Readings" value={formatNumber(summary.readingCount)} />
      <DetailRow label="From" value={formatDateTime(summary.firstReadingAt)} />
      <DetailRow label="To" value={formatDateTime(summary.lastReadingAt)} />
      <DetailRow label="Columns" value={capitalizeFirstLetter(variableNames.join(', '))} />
      <DetailRow label="Total rain" value={summary.rainMm === null ? null : formatRain(summary.rainMm)} />
      <AppText variant="caption">Risk and infections are being recalculated with these readings.</AppText>
    </Card>
  );
}

interface ImportResultProps {
  result: StationImport;
  onAnswer: (options: ImportOptions) => void;
}

export function ImportResult({
  result: { summary, errorCode, problems },
  onAnswer,
}: ImportResultProps): ReactNode {
  if (summary) {
    return (
      <>
        <SummaryCard summary={summary} />
        {summary.droppedCount > 0 && (
          <Card tone="medium">
            <AppText variant="title" color="medium">
              {formatCount(summary.droppedCount, 'value')} left out
            </AppText>
            <FileProblemList problems={problems} />
          </Card>
        )}
      </>
    );
  }
  const question = AMBIGUITY_QUESTIONS[errorCode];
  const tone = question ? 'medium' : 'high';
  return (
    <Card tone={tone}>
      <AppText role="alert" variant="title" color={tone}>
        {question?.title ?? 'File rejected'}
      </AppText>
      {!question && <AppText>Nothing was saved. Correct the file and choose it again.</AppText>}
      <FileProblemList problems={problems} />
      {question?.answers.map(({ label, options }) => (
        <AppButton key={label} label={label} variant="secondary" onPress={() => onAnswer(options)} />
      ))}
    </Card>
  );
}
