import Constants from 'expo-constants';

/** The dev server runs on the computer that serves the bundle. Browser tests set their own URL. */
export function getDevApiUrl() {
  const { hostUri = 'localhost', extra } = Constants.expoConfig;
  const { hostname } = new URL(`http://${hostUri}`);
  return globalThis.localStorage?.getItem('dev.apiUrl') ?? `http://${hostname}:${extra.apiPort}`;
}
