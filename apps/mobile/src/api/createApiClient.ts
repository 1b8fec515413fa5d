import { type AxiosAdapter, type AxiosInstance, create, isAxiosError } from 'axios';

import { convertAxiosError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  token?: string;
  /** Cancels every request of the client. */
  signal?: AbortSignal;
  /** Called when the server refuses the client's current token. */
  onUnauthorized?: () => void;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function replaceApiToken(apiClient: AxiosInstance, token: string): void {
  Object.assign(apiClient.defaults.headers, getAuthorizationHeaders(token));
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
    const isTokenCurrent = error.config?.headers.Authorization === apiClient.defaults.headers.Authorization;
    if (apiError.status === 401 && isTokenCurrent) onUnauthorized?.();
    throw apiError;
  });
  return apiClient;
}
