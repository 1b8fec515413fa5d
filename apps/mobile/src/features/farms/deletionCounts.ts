import type { Schemas } from '../../api/types';
import type { DatabaseReader } from '../../storage/LocalDatabase';

/** A unit if `unitId` is present, otherwise the whole farm. */
export interface DeletionScope {
  farmId: string;
  unitId?: string;
}

export type ServerCounts = Schemas['DeletionCounts'];

/** The device holds no raw readings, past assessments or other members' alerts, so it cannot count them. */
type LocalCounts = Pick<
  ServerCounts,
  'unitCount' | 'treatmentCount' | 'scoutingCount' | 'photoCount' | 'scanCount'
>;

export type DeletionCounts = LocalCounts & Partial<ServerCounts>;

export async function countLocalRecords(
  database: DatabaseReader,
  { farmId, unitId }: DeletionScope,
): Promise<LocalCounts> {
  const rows = await database.selectRows<{ entity: string; recordCount: number; photoCount: number }>(
    `SELECT entity, count(*) AS recordCount, total(json_array_length(data, '$.photoUrls')) AS photoCount
     FROM records
     WHERE entity IN ('unit', 'treatment', 'scouting', 'scan') AND ${unitId ? 'unit_id' : 'farm_id'} = ?
     GROUP BY entity`,
    [unitId ?? farmId],
  );
  const rowsByEntity = new Map(rows.map((row) => [row.entity, row]));
  return {
    unitCount: rowsByEntity.get('unit')?.recordCount ?? 0,
    treatmentCount: rowsByEntity.get('treatment')?.recordCount ?? 0,
    scoutingCount: rowsByEntity.get('scouting')?.recordCount ?? 0,
    photoCount: rowsByEntity.get('scouting')?.photoCount ?? 0,
    scanCount: rowsByEntity.get('scan')?.recordCount ?? 0,
  };
}

/** The server lacks unsent entries and the device lacks unpulled ones, so the larger count applies. */
export function mergeCounts(localCounts: LocalCounts, serverCounts: ServerCounts): DeletionCounts {
  const getCount = (key: keyof LocalCounts): number => Math.max(localCounts[key], serverCounts[key]);
  return {
    ...serverCounts,
    unitCount: getCount('unitCount'),
    treatmentCount: getCount('treatmentCount'),
    scoutingCount: getCount('scoutingCount'),
    photoCount: getCount('photoCount'),
    scanCount: getCount('scanCount'),
  };
}
