import { i18n } from '../../i18n';
import { formatDateText } from '../guests/dateText';

/** Returns the Guest form's values. No MRZ has the country of residence. */
export function getScannedGuestValues({ guest }, defaultAddressCountry) {
  return {
    ...guest,
    firstName: guest.firstName ?? '',
    lastName: guest.lastName ?? '',
    birthDate: guest.birthDate ? formatDateText(guest.birthDate) : '',
    addressCountry: guest.addressCountry ?? defaultAddressCountry,
  };
}

/** Returns a message for each required field that is missing or may be wrong. */
export function getFieldWarnings({ guest, uncertainFields }) {
  const warnings = {};
  for (const [name, value] of Object.entries(guest)) {
    if (value === null && name !== 'addressCountry') {
      warnings[name] = i18n.t('scanner.missingField');
    } else if (uncertainFields.includes(name)) {
      warnings[name] = i18n.t('scanner.uncertainField');
    }
  }
  return warnings;
}
