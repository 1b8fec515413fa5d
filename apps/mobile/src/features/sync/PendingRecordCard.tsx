import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { ListRow } from '../../components/ListRow';
import { capitalizeFirstLetter, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/useFormatters';
import type { PendingRecord } from '../../sync/outbox';
import { describeRecord } from './describeRecord';

export function PendingRecordCard({ record }: { record: PendingRecord }): ReactNode {
  const { subject, name, sprite } = describeRecord(record.entity, record.data, useFormatters());
  return (
    <Card>
      <ListRow
        sprite={sprite}
        title={record.operation === 'delete' ? `Removed ${subject}` : capitalizeFirstLetter(subject)}
        subtitle={joinDetails([name, record.unitName])}
        trailing={<Glyph name="cloud-upload-outline" color="secondary" />}
      />
    </Card>
  );
}
