import * as Linking from 'expo-linking';

import { i18n } from '../i18n';
import { showErrorToast } from './Toast';

/** Resolves to whether an app has opened `url`. */
export async function openLink(url, failureMessage) {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    showErrorToast(failureMessage);
    return false;
  }
}

/** The trunk prefix in "+49 (0) 30 1234" is not dialled after a country code. */
export function getDialableNumber(phone) {
  return phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export function startCall(phone) {
  return openLink(`tel:${getDialableNumber(phone)}`, i18n.t('reservations.contact.cannotCall'));
}
