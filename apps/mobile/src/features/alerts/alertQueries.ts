import type { DatabaseReader } from '../../storage/LocalDatabase';
import { parseRecord } from '../../storage/recordQueries';
import type { AlertListItem } from './types';

export interface AlertFilter {
  /** Absent for all farms. */
  farmId?: string;
  isOpen: boolean;
}

/** The joins omit an alert whose unit has not arrived yet, so that the count matches the list. */
function createAlertSource({ farmId, isOpen }: AlertFilter): { sql: string; parameters: string[] } {
  return {
    sql: `FROM records AS alert
      JOIN records AS unit ON unit.entity = 'unit' AND unit.id = alert.unit_id
      JOIN records AS farm ON farm.entity = 'farm' AND farm.id = alert.farm_id
      WHERE alert.entity = 'alert' AND alert.data ->> 'status' ${isOpen ? '=' : '<>'} 'open'
      ${farmId === undefined ? '' : 'AND alert.farm_id = ?'}`,
    parameters: farmId === undefined ? [] : [farmId],
  };
}

export async function countAlerts(database: DatabaseReader, filter: AlertFilter): Promise<number> {
  const { sql, parameters } = createAlertSource(filter);
  const [row] = await database.selectRows<{ alertCount: number }>(
    `SELECT count(*) AS alertCount ${sql}`,
    parameters,
  );
  return row?.alertCount ?? 0;
}

/** Lists alerts by their latest change. Among open alerts, High comes first. A negative `limit` lists all. */
export async function listAlerts(
  database: DatabaseReader,
  filter: AlertFilter,
  limit = -1,
): Promise<AlertListItem[]> {
  const { sql, parameters } = createAlertSource(filter);
  const rows = await database.selectRows<{ data: string; unitName: string; farmName: string }>(
    `SELECT alert.data, unit.data ->> 'name' AS unitName, farm.data ->> 'name' AS farmName ${sql}
     ORDER BY ${filter.isOpen ? "alert.data ->> 'level' = 'high' DESC," : ''} alert.data ->> 'causeChangedAt' DESC, unitName
     LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(({ data, ...names }) => ({ ...names, alert: parseRecord('alert', data) }));
}
