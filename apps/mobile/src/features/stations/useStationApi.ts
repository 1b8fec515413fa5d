import type { AxiosResponse } from 'axios';

import type { Schemas } from '../../api/types';
import { useApiClient } from '../../api/useApiClient';
import { useRequestSync } from '../../sync/useRequestSync';
import type { KeyedStation, Station } from './types';

interface StationApi {
  createStation: (fields: Schemas['StationCreationRequest']) => Promise<KeyedStation>;
  updateStation: (stationId: string, fields: Schemas['PatchedStationUpdateRequest']) => Promise<Station>;
  deleteStation: (stationId: string) => Promise<unknown>;
  replaceKey: (stationId: string) => Promise<KeyedStation>;
}

/** Stations change online only. Each change starts a sync, which delivers the changed records. */
export function useStationApi(): StationApi {
  const apiClient = useApiClient();
  const requestSync = useRequestSync();

  async function syncAfterRequest<Data>(request: Promise<AxiosResponse<Data>>): Promise<Data> {
    const { data } = await request;
    void requestSync();
    return data;
  }

  return {
    createStation: (fields) => syncAfterRequest(apiClient.post<KeyedStation>('/stations', fields)),
    updateStation: (stationId, fields) =>
      syncAfterRequest(apiClient.patch<Station>(`/stations/${stationId}`, fields)),
    deleteStation: (stationId) => syncAfterRequest(apiClient.delete<unknown>(`/stations/${stationId}`)),
    replaceKey: (stationId) => syncAfterRequest(apiClient.post<KeyedStation>(`/stations/${stationId}/key`)),
  };
}
