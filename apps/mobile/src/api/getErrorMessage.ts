import { ApiError } from './ApiError';

/** Returns a sentence that tells the user why an operation failed. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong on this phone. Try again.';
  if (error.kind === 'timeout') return 'The server took too long to answer.';
  if (error.status === null) return 'Could not reach the server. Check your connection.';
  if (error.code === null || error.status >= 500) {
    return 'The server has a problem. Try again in a moment.';
  }
  return error.message;
}
