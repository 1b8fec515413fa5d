import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthNavigator } from '../features/auth/AuthNavigator';
import { ReauthenticationOverlay } from '../features/auth/ReauthenticationOverlay';
import { NotificationCoordinator } from '../features/notifications/NotificationCoordinator';
import { RejectionNotifier } from '../features/sync/RejectionNotifier';
import { useHasSession, useIsSessionExpired } from '../stores/useSessionStore';
import { AppNavigator } from './AppNavigator';
import { navigationRef } from './navigationRef';
import { NAVIGATION_THEME } from './navigationTheme';

/** The screens of an expired session stay mounted and hidden, so that an open form keeps its values. */
export function RootNavigator(): ReactNode {
  const hasSession = useHasSession();
  const isLocked = useIsSessionExpired() && hasSession;
  return (
    <>
      {/* View flattening would reparent the native stack whenever `isLocked` changes. */}
      <View collapsable={false} aria-hidden={isLocked} style={[styles.screens, isLocked && styles.hidden]}>
        <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} onReady={hideSplashScreen}>
          {hasSession ? <AppNavigator /> : <AuthNavigator />}
          {hasSession && !isLocked && (
            <>
              <NotificationCoordinator />
              <RejectionNotifier />
            </>
          )}
        </NavigationContainer>
      </View>
      {isLocked && <ReauthenticationOverlay />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
