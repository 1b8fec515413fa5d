import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSeparator } from '../../components/CardSeparator';
import { CenteredButton } from '../../components/CenteredButton';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { ScrollContent } from '../../components/ScrollContent';
import { useContentPadding } from '../../components/useContentPadding';
import { TONES } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/spacing';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { MapPin } from '../../services/MapViewProps';
import { useServices } from '../../services/useServices';
import { useRecords } from '../../storage/useRecords';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { useUnitRiskSummaries, type UnitWithRisk } from '../risk/useUnitRiskSummaries';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { UnitCard } from './UnitCard';

function createRiskPin({
  unit,
  score,
  level,
  levelLabel,
  levelTone,
  adviceLine,
  needsAction,
}: UnitWithRisk): MapPin {
  return {
    id: unit.id,
    coordinates: { lat: unit.lat, lon: unit.lon },
    label: level === 'low' && levelTone === 'high' ? '!' : String(score ?? '?'),
    color: TONES[levelTone].solid,
    isEmphasized: needsAction,
    accessibilityLabel: `Pin of ${unit.name}, ${levelLabel}, ${adviceLine}`,
  };
}

export function UnitsTab({ farmId }: { farmId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { MapView } = useServices();
  const { canManageFarm } = useFarmPermissions(farmId);
  const unitsQuery = useRecords('unit', { farmId });
  const summaries = useUnitRiskSummaries(farmId);
  const pullToRefresh = usePullToRefresh();
  const padding = useContentPadding({ hasActionButton: true });

  const openUnit = (unitId: string): void => navigation.navigate('UnitDetail', { unitId });
  const addUnitAction = canManageFarm
    ? { label: 'Add unit', onPress: () => navigation.navigate('UnitForm', { farmId }) }
    : undefined;

  if (!summaries) return <QueryFallback query={{ ...unitsQuery, isPending: !unitsQuery.error }} />;
  if (summaries.length === 0) {
    return (
      <ScrollContent hasActionButton pullToRefresh={pullToRefresh}>
        <EmptyState
          sprite="location"
          title={canManageFarm ? 'Map your first unit' : 'Nothing mapped yet'}
          message={
            canManageFarm
              ? 'Pin a block of vines to get its weather, disease risk and spray advice.'
              : 'Units appear here once an owner has mapped them.'
          }
          action={addUnitAction}
        />
      </ScrollContent>
    );
  }

  return (
    <FlashList
      {...pullToRefresh}
      data={summaries}
      keyExtractor={({ unit }) => unit.id}
      renderItem={({ item }) => <UnitCard summary={item} onPress={() => openUnit(item.unit.id)} />}
      // A unit that becomes urgent moves to the top, where it must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        <MapView
          accessibilityLabel="Map of the farm's units"
          pins={summaries.map(createRiskPin)}
          onPressPin={openUnit}
          style={styles.map}
        />
      }
      ListFooterComponent={
        addUnitAction && (
          <CenteredButton {...addUnitAction} glyph="map-marker-plus-outline" variant="secondary" />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 156, marginBottom: SPACING.md, borderRadius: RADIUS.card },
});
