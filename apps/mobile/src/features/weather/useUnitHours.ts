import type { UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { getUnitHours, type UnitHours } from '../../storage/weatherHours';

/** Reads the unit's stored hours that end within the range: 31 past days and 48 forecast hours exist. */
export function useUnitHours(unitId: string, range: { from: Date; to: Date }): UseQueryResult<UnitHours> {
  // Whole hours keep the query key stable while the clock advances.
  const fromMs = Math.ceil(range.from.getTime() / millisecondsInHour) * millisecondsInHour;
  const toMs = Math.floor(range.to.getTime() / millisecondsInHour) * millisecondsInHour;
  return useDatabaseQuery({
    queryKey: ['unitHours', unitId, fromMs, toMs],
    topics: ['weatherHours', 'riskSnapshot'],
    readData: (database) => getUnitHours(database, unitId, fromMs, toMs),
    keepsPreviousData: true,
  });
}
