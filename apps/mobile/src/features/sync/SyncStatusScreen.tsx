import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { AppButton } from '../../components/AppButton';
import { CardSeparator } from '../../components/CardSeparator';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useContentPadding } from '../../components/useContentPadding';
import { formatCount } from '../../formatting/text';
import type { DatabaseReader } from '../../storage/LocalDatabase';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { listPendingRecords, type PendingRecord } from '../../sync/outbox';
import { listRejections, type Rejection } from '../../sync/rejections';
import { useRequestSync } from '../../sync/useRequestSync';
import { PendingRecordCard } from './PendingRecordCard';
import { RejectionCard } from './RejectionCard';
import { SyncSummary } from './SyncSummary';

type Row = { key: string } & (
  | { type: 'summary' | 'empty' }
  | { type: 'header'; title: string; changeCount: number }
  | { type: 'rejection'; rejection: Rejection }
  | { type: 'pending'; record: PendingRecord }
);

function buildSection(title: string, rows: Row[]): Row[] {
  return rows.length === 0 ? [] : [{ key: title, type: 'header', title, changeCount: rows.length }, ...rows];
}

async function readRows(database: DatabaseReader): Promise<Row[]> {
  const [rejections, pendingRecords] = await Promise.all([
    listRejections(database),
    listPendingRecords(database),
  ]);
  const rows = [
    ...buildSection(
      'Not saved',
      rejections.map((rejection) => ({
        key: `rejection:${rejection.sequence}`,
        type: 'rejection',
        rejection,
      })),
    ),
    ...buildSection(
      'Waiting to sync',
      pendingRecords.map((record) => ({ key: `${record.entity}:${record.id}`, type: 'pending', record })),
    ),
  ];
  if (rows.length === 0) rows.push({ key: 'empty', type: 'empty' });
  return [{ key: 'summary', type: 'summary' }, ...rows];
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  switch (row.type) {
    case 'summary':
      return <SyncSummary />;
    case 'empty':
      return (
        <EmptyState
          sprite="leafHealthy"
          title="Nothing is waiting"
          message="Every change on this phone has been sent."
        />
      );
    case 'header':
      return <SectionHeader title={row.title} accessory={formatCount(row.changeCount, 'change')} />;
    case 'rejection':
      return <RejectionCard rejection={row.rejection} />;
    case 'pending':
      return <PendingRecordCard record={row.record} />;
  }
}

export function SyncStatusScreen(): ReactNode {
  const requestSync = useRequestSync();
  const padding = useContentPadding();
  const query = useDatabaseQuery({
    queryKey: ['syncStatusRows'],
    topics: ['outbox', 'rejections'],
    readData: readRows,
  });

  return (
    <Screen title="Sync status" footer={<AppButton label="Sync now" onPress={requestSync} />}>
      {query.data ? (
        <FlashList
          data={query.data}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          ItemSeparatorComponent={CardSeparator}
          contentContainerStyle={padding}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
