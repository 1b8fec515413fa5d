import { useServices } from '../../services/useServices';
import { useDatabase } from '../../storage/useDatabase';
import { attachUnits } from './buildReport';
import { buildSprayRegisterCsv } from './buildSprayRegisterCsv';
import { loadReportRecords, type ReportScope } from './loadReportRecords';

/** Returns a function that shares every treatment of a unit or a farm as CSV. It rejects on failure. */
export function useShareSprayRegister(): (scope: ReportScope) => Promise<void> {
  const database = useDatabase();
  const { sharing } = useServices();

  return async (scope) => {
    const records = await loadReportRecords(database, scope);
    if (records === null) throw new Error(`No farm with id ${scope.farmId} is stored on the device`);
    const { farm, treatments, units } = records;
    const text = buildSprayRegisterCsv(farm, attachUnits(treatments, units));
    await sharing.shareCsv({ text, fileName: `Spray register ${farm.name}.csv` });
  };
}
