import { useMemo } from 'react';

import type { WordingContext } from './timePhrases';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

export function useWordingContext(): WordingContext {
  const formatters = useFormatters();
  const now = useNow();
  return useMemo(() => ({ formatters, now }), [formatters, now]);
}
