import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { MAX_DOCUMENT_MEGABYTES } from '../../../services/DocumentService';

const COLUMN_EXAMPLES = {
  time: '2027-05-31 14:30',
  airTempC: '18.4',
  relHumidityPct: '92',
  rainMm: '0.4',
  leafWetnessMin: '10',
};

export function HistoryFormatCard(): ReactNode {
  return (
    <Card title="Expected format" accessory={`CSV, up to ${MAX_DOCUMENT_MEGABYTES} MB`}>
      <AppText>
        One row for each reading, at most an hour apart, with the time and any of these columns:
      </AppText>
      {Object.entries(COLUMN_EXAMPLES).map(([columnName, example]) => (
        <DetailRow key={columnName} label={columnName} value={example} />
      ))}
      <AppText variant="caption">
        Rain and wet minutes are those since the row before, not daily totals. Times are the farm’s local time
        unless they name a zone. Names such as “Temperature (°F)”, semicolons and decimal commas are fine.
        Importing a file twice counts it once.
      </AppText>
    </Card>
  );
}
