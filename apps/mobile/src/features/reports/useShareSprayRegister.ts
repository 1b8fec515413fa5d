import { useServices } from '../../services/useServices';
import { getRecord, listRecords } from '../../storage/recordQueries';
import { useDatabase } from '../../storage/useDatabase';
import { attachUnits } from './buildReport';
import { buildSprayRegisterCsv } from './buildSprayRegisterCsv';
import type { ReportScope } from './loadReportRecords';

/** Returns a function that shares every treatment of a unit or a farm as CSV. It rejects on failure. */
export function useShareSprayRegister(): (scope: ReportScope) => Promise<void> {
  const database = useDatabase();
  const { sharing } = useServices();

  return async (scope) => {
    const farm = await getRecord(database, 'farm', scope.farmId);
    if (farm === null) throw new Error(`No farm with id ${scope.farmId} is stored on the device`);
    const treatments = await listRecords(database, 'treatment', scope);
    const units = await listRecords(database, 'unit', scope);
    const text = buildSprayRegisterCsv(farm, attachUnits(treatments, units));
    await sharing.shareCsv({ text, fileName: `Spray register ${farm.name}.csv` });
  };
}
