import { useCallback, useState } from 'react';

import { useRequestSync } from '../../sync/useRequestSync';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns the refresh props of a list. Only a sync that the user started shows the spinner. */
export function usePullToRefresh(): PullToRefreshProps {
  const requestSync = useRequestSync();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void requestSync().then(() => setRefreshing(false));
  }, [requestSync]);
  return { refreshing, onRefresh };
}
