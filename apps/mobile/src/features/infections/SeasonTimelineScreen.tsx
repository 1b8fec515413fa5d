import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardSeparator } from '../../components/CardSeparator';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useContentPadding } from '../../components/useContentPadding';
import { SPACING } from '../../constants/spacing';
import { parseDate } from '../../formatting/dates';
import { getDiseaseLabel, getDiseaseName, type Disease } from '../../formatting/diseases';
import { formatCount } from '../../formatting/text';
import { useWordingContext } from '../../formatting/useWordingContext';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useRecord';
import { useRecords } from '../../storage/useRecords';
import type { RiskSnapshot } from '../risk/types';
import { listMonitoredDiseases } from '../risk/wording/explanation';
import { OfflineBanner } from '../sync/OfflineBanner';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { useUnitHours } from '../weather/useUnitHours';
import {
  createTimelineChart,
  findFirstKnownDate,
  getTimelinePeriod,
  selectTimelineEvents,
} from './createTimelineChart';
import { InfectionRow } from './InfectionRow';

const RANGE_OPTIONS = [
  { value: 'twoWeeks', label: '2 weeks' },
  { value: 'sixWeeks', label: '6 weeks' },
  { value: 'season', label: 'Season' },
] as const;

type TimelineRange = (typeof RANGE_OPTIONS)[number]['value'];

const PAST_DAYS: Record<TimelineRange, number | null> = { twoWeeks: 14, sixWeeks: 42, season: null };

interface SeasonTimelineProps {
  snapshot: RiskSnapshot;
  /** Ignored unless the farm monitors it. */
  initialDisease?: Disease;
}

function SeasonTimeline({ snapshot, initialDisease }: SeasonTimelineProps): ReactNode {
  const { unitId } = snapshot;
  const context = useWordingContext();
  const pullToRefresh = usePullToRefresh();
  const contentPadding = useContentPadding();
  const monitoredDiseases = listMonitoredDiseases(snapshot);
  const [disease, setDisease] = useState<Disease>(
    monitoredDiseases.find((candidate) => candidate === initialDisease) ??
      monitoredDiseases[0] ??
      'downy_mildew',
  );
  const [range, setRange] = useState<TimelineRange>('sixWeeks');
  const { data: unit } = useRecord('unit', unitId);
  const { data: unitEvents } = useRecords('infectionEvent', { unitId });
  const { data: monthlySummaries = [] } = useRecords('riskSummary', { unitId });

  const firstDate = findFirstKnownDate(monthlySummaries, snapshot.seasonStartsOn);
  const period = getTimelinePeriod(PAST_DAYS[range], firstDate, context.now);
  const forecastHours =
    useUnitHours(unitId, { from: parseDate(snapshot.computedAt), to: period.end }).data?.hours ?? [];
  const events = selectTimelineEvents(unitEvents ?? [], disease, period.start);
  const dateRange = context.formatters.formatDateRange(period.start, period.end);

  const header = (
    <View style={styles.header}>
      <OfflineBanner />
      <SegmentedControl options={RANGE_OPTIONS} value={range} onChange={setRange} />
      <ChipRow isScrollable>
        {monitoredDiseases.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getDiseaseLabel(option)}
            isSelected={option === disease}
            onPress={() => setDisease(option)}
          />
        ))}
      </ChipRow>
      <Card title={unit?.name ?? ''} accessory={dateRange}>
        <SeriesChart
          data={createTimelineChart({
            snapshot,
            context,
            disease,
            period,
            events,
            monthlySummaries,
            forecastHours,
          })}
          summary={`Timeline of rain, ${getDiseaseName(disease)} and protection, ${dateRange}. ${formatCount(events.length, 'infection')} listed below.`}
          plotHeight={64}
          hasLegend={false}
        />
        <AppText variant="caption" align="center">
          Daily rain. Pale bars and bands are forecast. Beyond two days, only the rain of expected infections
          is shown.
        </AppText>
      </Card>
      <SectionHeader
        title="Infections"
        accessory={unitEvents && events.length === 0 ? 'None known in this period' : 'Newest first'}
      />
    </View>
  );

  return (
    <FlashList
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => (
        <Card>
          <InfectionRow event={item} context={context} />
        </Card>
      )}
      ListHeaderComponent={header}
      ItemSeparatorComponent={CardSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      {...pullToRefresh}
    />
  );
}

export function SeasonTimelineScreen({ route }: ScreenProps<'SeasonTimeline'>): ReactNode {
  const snapshotQuery = useRecord('riskSnapshot', route.params.unitId);
  return (
    <Screen title="Season timeline">
      {snapshotQuery.data ? (
        <SeasonTimeline snapshot={snapshotQuery.data} initialDisease={route.params.disease} />
      ) : (
        <QueryFallback query={snapshotQuery} subject="unit" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
