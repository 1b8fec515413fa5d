import { addDays, addMonths, format, parseISO, subDays } from 'date-fns';

import type { EntityRecords, Farm, Scouting, Treatment, VineyardUnit } from '../../api/types';
import type { DatabaseReader } from '../../storage/LocalDatabase';
import { getRecord, listRecords, scanRecords, type SortTimeRange } from '../../storage/recordQueries';
import type { IngredientCatalogue } from '../treatments/ingredients';
import type { DateRange } from './dateRanges';

/** One unit, or the whole farm when `unitId` is absent. */
export interface ReportScope {
  farmId: string;
  unitId?: string;
}

export interface ReportRecords {
  farm: Farm;
  units: VineyardUnit[];
  treatments: Treatment[];
  scoutings: Scouting[];
  infectionEvents: EntityRecords['infectionEvent'][];
  /** Not an array, because holding a large farm's parsed summaries overloads the garbage collector. */
  riskSummaries: Iterable<EntityRecords['riskSummary']>;
  catalogue: IngredientCatalogue | null;
}

export const REPORT_ENTITIES = [
  'farm',
  'unit',
  'treatment',
  'scouting',
  'infectionEvent',
  'riskSummary',
  'ingredientCatalogue',
] as const;

/** An infection event is sorted by the start of its wet period and reported by the time of infection. */
const MAX_DAYS_TO_INFECTION = 14;

/** Returns whole months, because daily summaries are sorted by month. The extra day covers any UTC offset. */
function getCoveringMonths({ from, to }: DateRange): SortTimeRange {
  return {
    from: format(subDays(parseISO(from), MAX_DAYS_TO_INFECTION), 'yyyy-MM'),
    before: format(addMonths(addDays(parseISO(to), 1), 1), 'yyyy-MM'),
  };
}

/**
 * Returns the records that cover `range`, or null if the farm is no longer on the device.
 * Treatments are those of every season, because the copper limit spans several years.
 */
export async function loadReportRecords(
  database: DatabaseReader,
  scope: ReportScope,
  range: DateRange,
): Promise<ReportRecords | null> {
  const farm = await getRecord(database, 'farm', scope.farmId);
  if (farm === null) return null;
  const months = getCoveringMonths(range);
  return {
    farm,
    units: await listRecords(database, 'unit', scope),
    treatments: [...(await scanRecords(database, 'treatment', scope))],
    scoutings: [...(await scanRecords(database, 'scouting', scope, months))],
    infectionEvents: [...(await scanRecords(database, 'infectionEvent', scope, months))],
    riskSummaries: await scanRecords(database, 'riskSummary', scope, months),
    catalogue: await getRecord(database, 'ingredientCatalogue', 'current'),
  };
}
