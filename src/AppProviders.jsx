import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialogHost, ToastHost } from './components';
import { DeviceServicesContext } from './device/DeviceServicesContext';
import { ErrorBoundary } from './features/recovery/components/ErrorBoundary';
import { ConnectionMonitor } from './queries/ConnectionMonitor';
import { QueryProvider } from './queries/QueryProvider';
import { useCurrentUser } from './stores/sessionStore';
import { ThemeContext, usePreferredTheme } from './theme';
import { navigationThemes } from './theme/navigationThemes';

/** A change of user remounts everything inside QueryProvider, so no state passes between users. */
export function AppProviders({ services, linking, children }) {
  const theme = usePreferredTheme();
  const userId = useCurrentUser()?.id;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={services}>
            <ThemeContext value={theme}>
              <StatusBar style="light" />
              <ErrorBoundary>
                <QueryProvider key={userId} userId={userId}>
                  <ConnectionMonitor />
                  <NavigationContainer theme={navigationThemes[theme.name]} linking={linking}>
                    {children}
                  </NavigationContainer>
                  <ConfirmDialogHost />
                  <ToastHost />
                </QueryProvider>
              </ErrorBoundary>
            </ThemeContext>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
