import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { waitForForegroundOnIos } from './device/appState';
import { DeviceLanguageMonitor } from './features/settings/components/DeviceLanguageMonitor';
import { UnlockGate } from './features/unlock/components/UnlockGate';
import { linking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';
import { httpClient } from './services/httpClient';
import { prepareSession } from './services/session';
import { loadPreferences } from './stores/preferences';
import { fontAssets } from './theme';

SplashScreen.preventAutoHideAsync();

/** Loads fonts, preferences and the session. A failed step keeps its default. */
function prepareApp(apiUrl, services) {
  httpClient.defaults.baseURL = apiUrl;
  return Promise.allSettled([
    loadAsync(fontAssets),
    loadPreferences(),
    waitForForegroundOnIos().then(() => prepareSession(services.tokenStorage)),
  ]);
}

/** `services` has the shape of `device/deviceServices.js`. */
export function App({ apiUrl, services }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    prepareApp(apiUrl, services).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [apiUrl, services]);

  if (!isReady) return null;
  return (
    <AppProviders services={services} linking={linking}>
      <DeviceLanguageMonitor />
      <UnlockGate>
        <RootNavigator />
      </UnlockGate>
    </AppProviders>
  );
}
