import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRecords } from '../../storage/useRecords';
import { listStationUnits } from './listStationUnits';
import { describeCalibration } from './stationWording';
import type { Station } from './types';

export function StationUnitsCard({ station }: { station: Station }): ReactNode {
  const navigation = useAppNavigation();
  const { data: units = [] } = useRecords('unit', { farmId: station.farmId });
  return (
    <Card title="Units and calibration">
      <AppText color="secondary">
        {station.unitIds.length > 0
          ? 'RowRose corrects each unit’s forecast with this station’s humidity of the last 14 days.'
          : 'No unit uses this station.'}
      </AppText>
      {listStationUnits(station, units).map((unit) => {
        const calibration = station.calibrations.find(({ unitId }) => unitId === unit.id);
        return (
          <ListRow
            key={unit.id}
            title={unit.name}
            subtitle={calibration && describeCalibration(calibration)}
            onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id, tab: 'Data' })}
          />
        );
      })}
    </Card>
  );
}
