import type { VineyardUnit } from '../../api/types';
import { sortByName } from '../../formatting/sorting';
import type { Station } from './types';

export function listStationUnits({ unitIds }: Station, farmUnits: readonly VineyardUnit[]): VineyardUnit[] {
  return sortByName(farmUnits.filter((unit) => unitIds.includes(unit.id)));
}
