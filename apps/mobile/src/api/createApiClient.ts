import { type AxiosAdapter, type AxiosInstance, create, isAxiosError } from 'axios';

import { convertAxiosError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  token?: string;
  /** Cancels every request of the client. */
  signal?: AbortSignal;
  onUnauthorized?: () => void;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Creates an axios instance whose requests reject with `ApiError`. */
export function createApiClient({
  baseUrl,
  adapter,
  token,
  signal,
  onUnauthorized,
}: ApiClientOptions): AxiosInstance {
  const apiClient = create({
    baseURL: baseUrl,
    // An absolute URL must not carry the bearer token to another origin.
    allowAbsoluteUrls: false,
    adapter,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token === undefined ? {} : getAuthorizationHeaders(token),
  });
  apiClient.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = convertAxiosError(error);
    if (apiError.status === 401) onUnauthorized?.();
    throw apiError;
  });
  return apiClient;
}
