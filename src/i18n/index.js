// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/sl.js';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { englishTexts } from './en';
import americanFormats from './en-US.json';
import { slovenianTexts } from './sl';

const FALLBACK_LANGUAGE = 'en';
export const SUPPORTED_LANGUAGES = ['en', 'sl'];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  resources: {
    en: { translation: englishTexts },
    'en-US': { translation: americanFormats },
    sl: { translation: slovenianTexts },
  },
  interpolation: { escapeValue: false },
});

/**
 * Applies a language code, or the phone's language for "system". The phone's region is kept,
 * because it decides the formats of dates and numbers.
 */
export async function applyLanguage(preference, deviceLocales = getLocales()) {
  const candidates = [preference, ...deviceLocales.map((locale) => locale.languageCode)];
  const language =
    candidates.find((code) => SUPPORTED_LANGUAGES.includes(code)) ?? FALLBACK_LANGUAGE;
  const { regionCode } = deviceLocales[0];
  const locale = regionCode ? `${language}-${regionCode}` : language;
  // changeLanguage renders every screen again, even for the current locale.
  if (locale !== i18n.language) await i18n.changeLanguage(locale);
}

/** Returns one of SUPPORTED_LANGUAGES: the current locale without its region. */
export function getLanguageCode(locale = i18n.language) {
  return locale.split('-')[0];
}

export function useLanguageCode() {
  return getLanguageCode(useTranslation().i18n.language);
}
