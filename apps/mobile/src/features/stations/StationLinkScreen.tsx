import { type ReactNode, useState } from 'react';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useRecords } from '../../storage/useRecords';
import { NoUnitsState } from '../units/NoUnitsState';
import { StationSetup } from './setup/StationSetup';
import { StationLinkForm } from './StationLinkForm';
import type { KeyedStation } from './types';

export function StationLinkScreen({ route }: ScreenProps<'StationLink'>): ReactNode {
  const { farmId, unitId } = route.params;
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
        <NoUnitsState
          farmId={farmId}
          reason="A station is linked to the units that share its weather, and this farm has none yet."
        />
      ) : (
        <QueryFallback query={unitsQuery} />
      )}
    </Screen>
  );
}
