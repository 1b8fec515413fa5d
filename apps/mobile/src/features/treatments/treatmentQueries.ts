import type { Treatment } from '../../api/types';
import type { SqlValue } from '../../services/SqlDatabase';
import { parseRecord } from '../../storage/recordQueries';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';

const NO_TREATMENTS: readonly Treatment[] = [];

function useTreatmentQuery(sql: string, parameters: SqlValue[]): readonly Treatment[] {
  const { data } = useDatabaseQuery({
    queryKey: ['treatments', sql, parameters],
    topics: ['treatment'],
    readData: async (database) => {
      const rows = await database.selectRows<{ data: string }>(sql, parameters);
      return rows.map((row) => parseRecord('treatment', row.data));
    },
  });
  return data ?? NO_TREATMENTS;
}

/** Returns the last entered treatment of each of the farm's products, most recent first. */
export function useRecentProducts(farmId: string): readonly Treatment[] {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  return useTreatmentQuery(
    `SELECT data, max((data ->> 'createdAt') || sort_time) AS recency FROM records
     WHERE entity = 'treatment' AND farm_id = ?
     GROUP BY lower(data ->> 'product')
     ORDER BY recency DESC`,
    [farmId],
  );
}

export function useUnitTreatments(unitIds: readonly string[]): readonly Treatment[] {
  return useTreatmentQuery(
    `SELECT data FROM records WHERE entity = 'treatment' AND unit_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(unitIds)],
  );
}

/** Returns the other records of the same application: its other units and tank mix products. */
export function useSiblingTreatments(treatment: Treatment | null): readonly Treatment[] {
  return useTreatmentQuery(
    `SELECT data FROM records
     WHERE entity = 'treatment' AND farm_id = ? AND data ->> 'applicationId' = ? AND id != ?
     ORDER BY unit_id, data ->> 'product'`,
    treatment ? [treatment.farmId, treatment.applicationId, treatment.id] : [null, null, null],
  );
}
