import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { useKeyboardDismissal } from '../../components/useKeyboardDismissal';
import { NAVIGATION_THEME } from '../../navigation/navigationTheme';
import { DataContext, useSessionManager } from '../../sync/DataContext';
import { AuthNavigator } from './AuthNavigator';

/** Shows the auth screens over those of an expired session. */
export function ReauthenticationOverlay(): ReactNode {
  const sessionManager = useSessionManager();
  const containerRef = useNavigationContainerRef();
  useKeyboardDismissal(true);

  useEffect(() => {
    // An unhandled press would reach the hidden screens and close them.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (containerRef.canGoBack()) containerRef.goBack();
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [containerRef]);

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      {/* With a null session, `useApiClient` does not send the expired token. */}
      <DataContext value={{ sessionManager, session: null }}>
        <NavigationContainer ref={containerRef} theme={NAVIGATION_THEME}>
          <AuthNavigator />
        </NavigationContainer>
      </DataContext>
    </View>
  );
}
