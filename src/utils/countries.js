import { getName, getNames, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import slovenianNames from 'i18n-iso-countries/langs/sl.json';

import { getLanguageCode, i18n } from '../i18n';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

registerLocale(englishNames);
registerLocale(slovenianNames);

/** The `countryNames` translations replace formal ISO names, such as "Russian Federation". */
export function getCountryName(countryCode) {
  const language = getLanguageCode();
  const commonName = i18n.getResource(language, 'translation', `countryNames.${countryCode}`);
  return commonName ?? getName(countryCode, language);
}

export function getCountryFlag(countryCode) {
  const codePoints = [...countryCode].map(
    (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
  );
  return String.fromCodePoint(...codePoints);
}

/** Returns `name` followed by the country's flag, or `name` alone without `countryCode`. */
export function appendCountryFlag(name, countryCode) {
  // The no-break space keeps the flag from wrapping onto a line of its own.
  return countryCode ? `${name}\u00a0${getCountryFlag(countryCode)}` : name;
}

export function buildCountryOption(countryCode) {
  return {
    value: countryCode,
    label: getCountryName(countryCode),
    symbol: getCountryFlag(countryCode),
  };
}

export function listCountryOptions() {
  const collator = new Intl.Collator(i18n.language);
  return Object.keys(getNames(getLanguageCode()))
    .map(buildCountryOption)
    .sort((first, second) => collator.compare(first.label, second.label));
}
