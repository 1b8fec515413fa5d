import { StackActions } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { navigationRef } from '../../navigation/navigationRef';
import { useServices } from '../../services/useServices';
import { useRequestSync } from '../../sync/useRequestSync';
import { parsePushTarget } from './parsePushTarget';

function subscribeToNavigationReady(listener: () => void): () => void {
  return navigationRef.addListener('ready', listener);
}

/** Opens the screen of a tapped push above the current one, so that an open form keeps its values. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const requestSync = useRequestSync();
  const isNavigationReady = useSyncExternalStore(subscribeToNavigationReady, () => navigationRef.isReady());

  useEffect(() => {
    // The service holds the tap that launched the app until the first subscription.
    if (!isNavigationReady) return undefined;
    return notifications.subscribeToTaps((data) => {
      const { name, params } = parsePushTarget(data);
      navigationRef.dispatch(StackActions.push(name, params));
      void requestSync();
    });
  }, [isNavigationReady, notifications, requestSync]);
}
