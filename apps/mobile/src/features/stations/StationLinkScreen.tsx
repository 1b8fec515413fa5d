import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../storage/useRecords';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { StationSetup } from './setup/StationSetup';
import { StationLinkForm } from './StationLinkForm';
import type { KeyedStation } from './types';

export function StationLinkScreen({ route, navigation }: ScreenProps<'StationLink'>): ReactNode {
  const { farmId, unitId } = route.params;
  const { canManageFarm } = useFarmPermissions(farmId);
  const unitsQuery = useRecords('unit', { farmId });
  const { data: stations = [] } = useRecords('station', { farmId });
  const [createdStation, setCreatedStation] = useState<KeyedStation | null>(null);
  if (createdStation) return <StationSetup station={createdStation} />;

  const units = unitsQuery.data;
  if (units?.length) {
    const initialUnits = units.filter((unit) => unit.id === unitId || units.length === 1);
    return (
      <StationLinkForm
        units={units}
        stations={stations}
        initialUnitIds={initialUnits.map((unit) => unit.id)}
        onCreated={setCreatedStation}
      />
    );
  }
  return (
    <Screen title="Link station" isModal>
      {units ? (
        <EmptyState
          sprite="location"
          title="A unit comes first"
          message="A station is linked to the units that share its weather, and this farm has none yet."
          action={
            canManageFarm
              ? { label: 'Add unit', onPress: () => navigation.navigate('UnitForm', { farmId }) }
              : undefined
          }
        />
      ) : (
        <QueryFallback query={unitsQuery} />
      )}
    </Screen>
  );
}
