import { AxiosError } from 'axios';
import { z } from 'zod';

export type ApiErrorKind = 'network' | 'timeout' | 'cancelled' | 'http';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.array(z.string())).catch({}),
});

/** A failed request. `status` is null unless `kind` is "http". */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  /** Null when the response has no API error body, as with a proxy's error page. */
  readonly code: string | null;
  readonly fieldErrors: Record<string, string[]>;

  constructor(kind: ApiErrorKind, response?: { status: number; data: unknown }) {
    const body = errorBodySchema.safeParse(response?.data).data;
    super(body?.message ?? `Request failed: kind=${kind}, status=${response?.status ?? 'none'}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = response?.status ?? null;
    this.code = body?.code ?? null;
    this.fieldErrors = body?.fieldErrors ?? {};
  }
}

export function convertAxiosError(error: AxiosError): ApiError {
  if (error.response) return new ApiError('http', error.response);
  switch (error.code) {
    case AxiosError.ERR_CANCELED:
      return new ApiError('cancelled');
    case AxiosError.ECONNABORTED:
    case AxiosError.ETIMEDOUT:
      return new ApiError('timeout');
    default:
      return new ApiError('network');
  }
}

export function hasHttpStatus(error: unknown, statuses: readonly number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** Returns whether the same request may succeed when it is repeated. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}
