import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFarmPermissions } from '../members/useFarmPermissions';

export function NoUnitsState({ farmId }: { farmId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { canManageFarm } = useFarmPermissions(farmId);
  return (
    <EmptyState
      sprite="location"
      title="A unit comes first"
      message={`Treatments and scoutings belong to a vineyard unit.${canManageFarm ? '' : " Ask the farm's owner to add one."}`}
      action={
        canManageFarm
          ? { label: 'Add unit', onPress: () => navigation.navigate('UnitForm', { farmId }) }
          : undefined
      }
    />
  );
}
