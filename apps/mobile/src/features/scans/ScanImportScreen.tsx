import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../storage/useRecords';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { NoUnitsState } from '../units/NoUnitsState';
import { ScanImportForm } from './ScanImportForm';

export function ScanImportScreen({ route }: ScreenProps<'ScanImport'>): ReactNode {
  const { farmId, unitId } = route.params;
  const unitsQuery = useRecords('unit', { farmId });
  const { canManageDataSources, isLoading } = useFarmPermissions(farmId);
  const units = unitsQuery.data;

  if (units?.length && canManageDataSources) {
    const onlyUnitId = units.length === 1 ? units[0]?.id : undefined;
    return <ScanImportForm farmId={farmId} units={units} initialUnitId={unitId ?? onlyUnitId ?? ''} />;
  }
  return (
    <Screen title="Import scan" isModal>
      {!units && <QueryFallback query={unitsQuery} />}
      {units && canManageDataSources && (
        <NoUnitsState farmId={farmId} reason="A scan belongs to a vineyard unit." />
      )}
      {units && !canManageDataSources && !isLoading && (
        <EmptyState
          sprite="scan"
          title="Not for your role"
          message="Only an owner or a technician can import scans."
        />
      )}
    </Screen>
  );
}
