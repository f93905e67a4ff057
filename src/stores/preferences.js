import { Appearance } from 'react-native';

import { applyLanguage } from '../i18n';
import { usePreferencesStore } from './preferencesStore';

/** Makes the keyboard, pickers and system dialogs match, on a platform that supports it. */
function applyAppearance(appearance) {
  Appearance.setColorScheme?.(appearance === 'system' ? 'auto' : appearance);
}

export async function loadPreferences() {
  await usePreferencesStore.persist.rehydrate();
  const { appearance, language } = usePreferencesStore.getState();
  applyAppearance(appearance);
  await applyLanguage(language);
}

export function changeAppearance(appearance) {
  usePreferencesStore.setState({ appearance });
  applyAppearance(appearance);
}

export function changeLanguage(language) {
  usePreferencesStore.setState({ language });
  applyLanguage(language);
}
