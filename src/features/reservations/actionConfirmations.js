import { confirmAction } from '../../components';
import { i18n } from '../../i18n';
import { formatDateRange } from '../../utils/dateFormats';
import { appendCancellationWarning } from '../registration/cancellationTexts';

export function describeCancellationEffect({ mainGuestName, arrival, departure, feedLink }) {
  const isListedOnChannel = feedLink && !feedLink.isUnlisted;
  return i18n.t(isListedOnChannel ? 'feeds.cancellation' : 'reservations.cancellation.message', {
    channelName: feedLink?.channelName,
    guestName: mainGuestName,
    dates: formatDateRange(arrival, departure),
  });
}

export function confirmCancellation(reservation) {
  return confirmAction({
    icon: 'close-circle-outline',
    title: i18n.t('reservations.cancellation.title'),
    message: appendCancellationWarning(describeCancellationEffect(reservation), reservation.guests),
    confirmLabel: i18n.t('reservations.cancellation.confirm'),
    cancelLabel: i18n.t('reservations.cancellation.keep'),
    isDestructive: true,
  });
}

export function confirmRelease({ arrival, departure }) {
  return confirmAction({
    icon: 'lock-open-variant-outline',
    title: i18n.t('reservations.release.title'),
    message: i18n.t('reservations.release.message', { dates: formatDateRange(arrival, departure) }),
    confirmLabel: i18n.t('reservations.release.confirm'),
  });
}

/** Says why `actionName` ("call" or "message") is impossible, and offers to add what is missing. */
export function confirmAddingContact(actionName) {
  return confirmAction({
    icon: 'card-account-phone-outline',
    title: i18n.t(`reservations.contact.missing.${actionName}.title`),
    message: i18n.t(`reservations.contact.missing.${actionName}.message`),
    confirmLabel: i18n.t('reservations.contact.editReservation'),
  });
}
