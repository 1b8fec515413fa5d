import { useMemo } from 'react';

import { useServices } from '../services/useServices';
import { useSession } from '../sync/DataContext';
import { getAuthorizationHeaders } from './createApiClient';

export interface ApiCredentials {
  baseUrl: string;
  token: string;
  headers: Record<string, string>;
}

/** Returns the credentials for requests that do not go through axios: streams and images. */
export function useApiCredentials(): ApiCredentials {
  const baseUrl = useServices().config.apiUrl;
  const { token } = useSession();
  return useMemo(() => ({ baseUrl, token, headers: getAuthorizationHeaders(token) }), [baseUrl, token]);
}
