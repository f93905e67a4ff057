import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { applyLanguage } from '../../../i18n';
import { usePreferencesStore } from '../../../stores/preferencesStore';

/** Follows a change of the phone's language or region, which Android makes without a restart. */
export function DeviceLanguageMonitor() {
  const deviceLocales = useLocales();

  useEffect(() => {
    applyLanguage(usePreferencesStore.getState().language, deviceLocales);
  }, [deviceLocales]);

  return null;
}
