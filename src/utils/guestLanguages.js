import { i18n } from '../i18n';
import { getCountryFlag } from './countries';

const COUNTRY_CODES_BY_LANGUAGE = { en: 'GB', sl: 'SI', de: 'DE', it: 'IT' };

/** The languages of messages, pages and PDFs for guests. */
export const GUEST_LANGUAGES = Object.keys(COUNTRY_CODES_BY_LANGUAGE);

export function buildGuestLanguageOption(language) {
  return {
    value: language,
    label: i18n.t(`guestLanguages.${language}`),
    symbol: getCountryFlag(COUNTRY_CODES_BY_LANGUAGE[language]),
  };
}
