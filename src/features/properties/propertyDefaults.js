import { getCalendars, getLocales } from 'expo-localization';

const MAX_UNITS_WITHOUT_CLEANING_STATUS = 3;

export const EMPTY_UNIT = { name: '', type: 'room', maxGuests: 2, basePrice: '' };

/** Returns a country's currency and time zone. The phone's zone wins if it is in that country. */
export function getCountryDefaults(localeOptions, countryCode) {
  const defaults = localeOptions.defaultsByCountry[countryCode];
  const deviceTimeZone = getCalendars()[0].timeZone;
  const isDeviceInCountry = localeOptions.timeZones.some(
    (zone) => zone.id === deviceTimeZone && zone.countryCode === countryCode,
  );
  return {
    currency: defaults?.currency ?? null,
    timeZone: isDeviceInCountry ? deviceTimeZone : (defaults?.timeZone ?? null),
  };
}

function getDeviceDefaults(localeOptions) {
  const { regionCode } = getLocales()[0];
  const countryCode = regionCode in localeOptions.defaultsByCountry ? regionCode : null;
  return { countryCode, ...getCountryDefaults(localeOptions, countryCode) };
}

/** A further property starts from `currentProperty`, and the first one from the phone's region. */
export function getInitialPropertyValues(localeOptions, currentProperty) {
  const { countryCode, currency, timeZone } = currentProperty ?? getDeviceDefaults(localeOptions);
  return { name: '', countryCode, currency, timeZone, units: [EMPTY_UNIT] };
}

/** An owner of a few units knows which are clean, so the desk does not track that at first. */
export function addCleaningDefault(values) {
  return {
    ...values,
    showsCleaningStatus: values.units.length > MAX_UNITS_WITHOUT_CLEANING_STATUS,
  };
}

/** Copies `previousUnit` and continues its numbering: "Room 1" is followed by "Room 2". */
export function proposeNextUnit(previousUnit) {
  const match = /^(.*?)(\d+)$/.exec(previousUnit.name.trim());
  if (!match) return { ...previousUnit, name: '' };
  const [, prefix, digits] = match;
  return {
    ...previousUnit,
    name: prefix + String(Number(digits) + 1).padStart(digits.length, '0'),
  };
}
