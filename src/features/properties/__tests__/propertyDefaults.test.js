import { getCalendars } from 'expo-localization';

import {
  addCleaningDefault,
  EMPTY_UNIT,
  getCountryDefaults,
  proposeNextUnit,
} from '../propertyDefaults';

const LOCALE_OPTIONS = {
  timeZones: [
    { id: 'America/New_York', countryCode: 'US' },
    { id: 'America/Denver', countryCode: 'US' },
  ],
  defaultsByCountry: { US: { currency: 'USD', timeZone: 'America/New_York' } },
};

test.each([
  ['America/Denver', 'America/Denver'],
  ['Europe/Ljubljana', 'America/New_York'],
])('a phone in %s proposes %s for a US property', (deviceTimeZone, expected) => {
  getCalendars.mockReturnValueOnce([{ timeZone: deviceTimeZone }]);

  expect(getCountryDefaults(LOCALE_OPTIONS, 'US').timeZone).toBe(expected);
});

test.each([
  ['Room 1', 'Room 2'],
  ['A09', 'A10'],
  ['Lake Suite', ''],
])('the unit after %p is named %p', (name, expected) => {
  expect(proposeNextUnit({ ...EMPTY_UNIT, name }).name).toBe(expected);
});

test.each([
  [3, false],
  [4, true],
])('a new property of %i units has showsCleaningStatus %p', (unitCount, expected) => {
  const units = Array(unitCount).fill(EMPTY_UNIT);

  expect(addCleaningDefault({ units }).showsCleaningStatus).toBe(expected);
});
