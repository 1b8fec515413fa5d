import { useCallback } from 'react';

import { getErrorMessage } from '../../api/getErrorMessage';
import { useSnackbar } from '../../components/useSnackbar';

/** Returns a rejection handler that tells the user why a request or a local write failed. */
export function useErrorSnackbar(): (error: unknown) => void {
  const showSnackbar = useSnackbar();
  return useCallback((error) => showSnackbar(getErrorMessage(error)), [showSnackbar]);
}
