import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useContentPadding } from '../../components/useContentPadding';
import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { useNow } from '../../formatting/useNow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { usePendingRecordIds } from '../../sync/usePendingRecordIds';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { LogEntryRow } from './LogEntryRow';
import { LogFilterBar } from './LogFilterBar';
import { type LogFilter, readLogPage } from './readLogPage';

const INITIAL_ROW_LIMIT = 100;
/** A search with few matches scans every entry, so it must not run per keystroke. */
const SEARCH_DEBOUNCE_DELAY_MS = 250;
const NO_FILTER: LogFilter = { entity: null, unitId: null, searchText: '' };
const SKELETON_HEIGHTS = [50, 44, 132, 66, 66];

interface LogTabProps {
  farmId: string;
  /** Restricts the log to one unit. */
  unitId?: string;
}

function EmptyLog({ farmId, unitId }: LogTabProps): ReactNode {
  const navigation = useAppNavigation();
  const { isSyncing, lastSyncedAt } = useSyncStatus();
  if (isSyncing && lastSyncedAt === null) return <Skeleton heights={SKELETON_HEIGHTS} />;
  return (
    <EmptyState
      sprite="report"
      title="Nothing logged yet"
      message="Log each spray and scouting, and the advice takes them into account."
      action={{
        label: 'Log a treatment',
        onPress: () => navigation.navigate('TreatmentForm', { farmId, unitId }),
      }}
    />
  );
}

export function LogTab({ farmId, unitId }: LogTabProps): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const [searchText] = useDebounce(filter.searchText, SEARCH_DEBOUNCE_DELAY_MS);
  const appliedFilter = { ...filter, searchText };
  const now = useNow();
  const pendingRecordIds = usePendingRecordIds();
  const pullToRefresh = usePullToRefresh();
  const contentPadding = useContentPadding({ hasActionButton: true });
  const query = useDatabaseQuery({
    queryKey: ['log', farmId, unitId, appliedFilter, rowLimit],
    topics: ['treatment', 'scouting', 'unit'],
    keepsPreviousData: true,
    readData: async (database) => ({
      ...(await readLogPage(
        database,
        farmId,
        { ...appliedFilter, unitId: unitId ?? filter.unitId },
        rowLimit,
      )),
      isFiltered: Object.values(appliedFilter).some(Boolean),
    }),
  });

  function changeFilter(newFilter: LogFilter): void {
    setFilter(newFilter);
    setRowLimit(INITIAL_ROW_LIMIT);
  }

  if (!query.data) return <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />;

  const { rows, hasMore, isFiltered } = query.data;
  if (rows.length === 0 && !isFiltered) {
    return (
      <ScrollContent hasActionButton pullToRefresh={pullToRefresh}>
        <EmptyLog farmId={farmId} unitId={unitId} />
      </ScrollContent>
    );
  }

  return (
    <FlashList
      testID="log-list"
      data={rows}
      keyExtractor={(row) => row.entry.id}
      getItemType={(row) => (row.isFirstOfDay ? 'rowWithHeading' : 'row')}
      renderItem={({ item: row }) => (
        <LogEntryRow
          row={row}
          showsUnitName={!unitId}
          isUnsent={pendingRecordIds.has(row.entry.id)}
          now={now}
        />
      )}
      ListHeaderComponent={
        <LogFilterBar farmId={farmId} filter={filter} offersUnits={!unitId} onChange={changeFilter} />
      }
      ListEmptyComponent={
        <EmptyState
          sprite="scouting"
          title="No matching entries"
          message="Search by product, ingredient, disease, unit, operator or note."
          action={{ label: 'Show all entries', onPress: () => changeFilter(NO_FILTER) }}
        />
      }
      ListFooterComponent={
        hasMore ? (
          <ActivityIndicator
            aria-label="Loading older entries"
            color={COLORS.primary}
            style={styles.spinner}
          />
        ) : null
      }
      // Each page rereads from the top, so doubling keeps the total work linear.
      onEndReached={() => hasMore && setRowLimit(rows.length * 2)}
      onEndReachedThreshold={3}
      // The default anchors the visible rows, which would hide a new entry above them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.lg },
});
