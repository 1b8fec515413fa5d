import type { AxiosInstance } from 'axios';

import { useDataContext } from '../sync/DataContext';

/** Returns the signed-in user's API client, or an anonymous client while signed out. */
export function useApiClient(): AxiosInstance {
  const { session, sessionManager } = useDataContext();
  return session?.syncEngine.apiClient ?? sessionManager.anonymousApiClient;
}
