import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { applyLanguage } from './i18n';
import { linking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';
import { httpClient } from './services/httpClient';
import { restoreSession } from './services/session';
import { usePreferencesStore } from './stores/preferencesStore';
import { fontAssets } from './theme';

SplashScreen.preventAutoHideAsync();

async function loadPreferences() {
  await usePreferencesStore.persist.rehydrate();
  await applyLanguage(usePreferencesStore.getState().language);
}

/** A step that fails leaves its default in force: system fonts, or the Sign in screen. */
function prepareApp(apiUrl, services) {
  httpClient.defaults.baseURL = apiUrl;
  return Promise.allSettled([
    loadAsync(fontAssets),
    loadPreferences(),
    restoreSession(services.tokenStorage),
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
      <RootNavigator />
    </AppProviders>
  );
}
