import { use } from 'react';

import { SnackbarContext, type ShowSnackbar } from './SnackbarProvider';

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return showSnackbar;
}
