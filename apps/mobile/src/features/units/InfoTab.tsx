import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VineyardUnit } from '../../api/types';
import { AppButton } from '../../components/AppButton';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { FieldRow } from '../../components/forms/FieldRow';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/ScrollContent';
import { RADIUS } from '../../constants/spacing';
import { formatNumber, formatPercent } from '../../formatting/numbers';
import { useFormatters } from '../../formatting/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useRecord } from '../../storage/useRecord';
import { DeletionDialog } from '../farms/DeletionDialog';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { PendingSyncBadge } from '../sync/PendingSyncBadge';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { createLocationPin } from './createLocationPin';
import { GrowthStageCard } from './GrowthStageCard';

const SQUARE_METRES_PER_HECTARE = 10_000;

function formatVineCount({ areaHa, rowSpacingM, vineSpacingM }: VineyardUnit): string {
  const vineCount = (areaHa * SQUARE_METRES_PER_HECTARE) / (rowSpacingM * vineSpacingM);
  return `About ${formatNumber(Number(vineCount.toPrecision(2)))}`;
}

function formatCoordinates({ lat, lon }: VineyardUnit): string {
  const formatDegrees = (degrees: number): string => `${formatNumber(Math.abs(degrees), 4)}°`;
  return `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatDegrees(lon)} ${lon < 0 ? 'W' : 'E'}`;
}

export function InfoTab({ unit }: { unit: VineyardUnit }): ReactNode {
  const navigation = useAppNavigation();
  const { MapView } = useServices();
  const { formatArea, formatSpacing } = useFormatters();
  const { canManageFarm, isLoading } = useFarmPermissions(unit.farmId);
  const { data: station } = useRecord('station', unit.stationId);
  const pullToRefresh = usePullToRefresh();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const scope = { farmId: unit.farmId, unitId: unit.id };

  return (
    <ScrollContent hasActionButton pullToRefresh={pullToRefresh}>
      <PendingSyncBadge recordId={unit.id} />
      <GrowthStageCard unit={unit} isEditable={canManageFarm} />
      <Card title="Planting">
        <DetailRow label="Variety" value={unit.variety} />
        <DetailRow label="Area" value={formatArea(unit.areaHa)} />
        <DetailRow label="Row spacing" value={formatSpacing(unit.rowSpacingM)} />
        <DetailRow label="Vine spacing" value={formatSpacing(unit.vineSpacingM)} />
        <DetailRow label="Vines" value={formatVineCount(unit)} />
        <DetailRow label="Training system" value={unit.trainingSystem} />
      </Card>
      <Card title="Soil">
        <DetailRow label="Texture" value={unit.soilTexture} />
        <DetailRow label="pH" value={unit.soilPh === null ? null : formatNumber(unit.soilPh, 2)} />
        <DetailRow
          label="Organic matter"
          value={unit.organicMatterPct === null ? null : formatPercent(unit.organicMatterPct, 2)}
        />
      </Card>
      <Card title="Location">
        <MapView
          accessibilityLabel={`Map of ${unit.name}`}
          pins={[createLocationPin(unit)]}
          style={styles.map}
        />
        <DetailRow label="Position" value={formatCoordinates(unit)} />
        {station !== undefined && (
          <DetailRow label="Weather station" value={station?.name ?? 'None linked'} />
        )}
      </Card>

      {canManageFarm && (
        <FieldRow>
          <AppButton
            label="Delete unit"
            variant="dangerOutline"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <AppButton label="Edit unit" onPress={() => navigation.navigate('UnitForm', scope)} />
        </FieldRow>
      )}
      {!canManageFarm && !isLoading && (
        <Notice tone="unknown" glyph="lock-outline" message="Only an owner can edit or delete this unit." />
      )}
      {isConfirmingDeletion && (
        <DeletionDialog
          scope={scope}
          name={unit.name}
          onDeleted={() => navigation.popTo('FarmHome', { farmId: unit.farmId })}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  map: { height: 136, borderRadius: RADIUS.control },
});
