import type { AxiosInstance } from 'axios';

import { hasHttpStatus } from '../../api/ApiError';
import type { Schemas } from '../../api/types';
import type { LocalDatabase } from '../../storage/LocalDatabase';
import {
  deleteUnusedWeatherSources,
  listOutdatedWeatherSources,
  type OutdatedWeatherSource,
  storeWeatherHours,
} from '../../storage/weatherHours';
import type { PostPullStep } from '../../sync/SyncContext';

const CONCURRENT_SOURCE_COUNT = 3;

/** Stores the forecast and the changed hours of each weather source whose risk snapshot has changed. */
export const syncUnitWeather: PostPullStep = async ({ database, apiClient, notifyChange }) => {
  await deleteUnusedWeatherSources(database);
  const sources = await listOutdatedWeatherSources(database);
  for (let index = 0; index < sources.length; index += CONCURRENT_SOURCE_COUNT) {
    const batch = sources.slice(index, index + CONCURRENT_SOURCE_COUNT);
    const results = await Promise.allSettled(batch.map((source) => pullSource(database, apiClient, source)));
    await notifyChange(['weatherHours']);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }
};

async function pullSource(
  database: LocalDatabase,
  apiClient: AxiosInstance,
  source: OutdatedWeatherSource,
): Promise<void> {
  try {
    const [past, forecast] = await Promise.all([
      apiClient.get<Schemas['UnitReadings']>(`/units/${source.unitId}/readings`, {
        params: { since: source.cursor ?? undefined },
      }),
      apiClient.get<Schemas['UnitForecast']>(`/units/${source.unitId}/forecast`),
    ]);
    // A unit that was just moved or linked has another source than its snapshot names.
    if (past.data.sourceKey !== source.sourceKey) return;
    await storeWeatherHours(database, source, past.data, forecast.data);
  } catch (error) {
    const isUnitDeleted = hasHttpStatus(error, [404]);
    if (!isUnitDeleted) throw error;
  }
}
