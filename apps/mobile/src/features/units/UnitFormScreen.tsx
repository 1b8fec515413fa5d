import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../storage/useRecords';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { UnitForm } from './UnitForm';

export function UnitFormScreen({ route }: ScreenProps<'UnitForm'>): ReactNode {
  const { farmId, unitId } = route.params;
  const { canManageFarm, isLoading } = useFarmPermissions(farmId);
  const unitsQuery = useRecords('unit', { farmId });
  const unit = unitsQuery.data?.find(({ id }) => id === unitId) ?? null;

  if (!unitsQuery.data || (unitId !== undefined && !unit)) {
    return (
      <Screen title="Unit" isModal>
        <QueryFallback query={unitsQuery} subject="unit" />
      </Screen>
    );
  }
  if (!canManageFarm && !isLoading) {
    return (
      <Screen title="Unit" isModal>
        <EmptyState
          sprite="protection"
          title="For owners only"
          message="Ask an owner of this farm to add or change its units."
        />
      </Screen>
    );
  }
  return (
    <UnitForm
      farmId={farmId}
      initialUnit={unit}
      siblingUnits={unitsQuery.data.filter(({ id }) => id !== unitId)}
    />
  );
}
