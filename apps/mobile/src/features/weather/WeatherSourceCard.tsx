import type { ReactNode } from 'react';

import type { VineyardUnit } from '../../api/types';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecords } from '../../storage/useRecords';
import { useFarmPermissions } from '../members/useFarmPermissions';
import { StationCard } from '../stations/StationCard';

/** Names where the unit's weather comes from, and leads to its station or to linking one. */
export function WeatherSourceCard({ unit, now }: { unit: VineyardUnit; now: Date }): ReactNode {
  const { id: unitId, farmId } = unit;
  const navigation = useAppNavigation();
  const { canManageDataSources } = useFarmPermissions(farmId);
  const { data: stations } = useRecords('station', { farmId });
  if (!stations) return null;

  const station = stations.find(({ unitIds }) => unitIds.includes(unitId));
  if (station) return <StationCard station={station} now={now} />;
  return (
    <Notice
      tone="info"
      sprite="station"
      title="No station linked"
      message="This unit uses the forecast for its position."
      action={
        canManageDataSources
          ? { label: 'Link station', onPress: () => navigation.navigate('StationLink', { farmId, unitId }) }
          : undefined
      }
    />
  );
}
