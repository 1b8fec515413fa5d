import type { EntityRecords, Farm, Scouting, Treatment, VineyardUnit } from '../../api/types';
import type { DatabaseReader } from '../../storage/LocalDatabase';
import { getRecord, listRecords } from '../../storage/recordQueries';
import type { IngredientCatalogue } from '../treatments/ingredients';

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
  riskSummaries: EntityRecords['riskSummary'][];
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

/** Returns the records of every season, or null if the farm is no longer on the device. */
export async function loadReportRecords(
  database: DatabaseReader,
  scope: ReportScope,
): Promise<ReportRecords | null> {
  const farm = await getRecord(database, 'farm', scope.farmId);
  if (farm === null) return null;
  return {
    farm,
    units: await listRecords(database, 'unit', scope),
    treatments: await listRecords(database, 'treatment', scope),
    scoutings: await listRecords(database, 'scouting', scope),
    infectionEvents: await listRecords(database, 'infectionEvent', scope),
    riskSummaries: await listRecords(database, 'riskSummary', scope),
    catalogue: await getRecord(database, 'ingredientCatalogue', 'current'),
  };
}
