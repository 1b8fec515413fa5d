import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { countAlerts } from './alertQueries';

/** Counts the user's open alerts on one farm, or on all farms if `farmId` is absent. */
export function useOpenAlertCount(farmId?: string): number {
  const { data: alertCount = 0 } = useDatabaseQuery({
    queryKey: ['openAlertCount', farmId],
    topics: ['alert', 'unit', 'farm'],
    readData: (database) => countAlerts(database, { farmId, isOpen: true }),
  });
  return alertCount;
}
