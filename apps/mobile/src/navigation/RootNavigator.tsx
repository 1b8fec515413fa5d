import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { COLORS } from '../constants/colors';
import { AuthNavigator } from '../features/auth/AuthNavigator';
import { NotificationCoordinator } from '../features/notifications/NotificationCoordinator';
import { RejectionNotifier } from '../features/sync/RejectionNotifier';
import { useIsSignedIn } from '../stores/useSessionStore';
import { AppNavigator } from './AppNavigator';
import { navigationRef } from './navigationRef';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.background },
};

export function RootNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} onReady={hideSplashScreen}>
      {isSignedIn ? (
        <>
          <AppNavigator />
          <NotificationCoordinator />
          <RejectionNotifier />
        </>
      ) : (
        <AuthNavigator />
      )}
    </NavigationContainer>
  );
}
