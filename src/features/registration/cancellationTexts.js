import { isRegistered } from './registrationStatus';
import { i18n } from '../../i18n';

/** Says what withdrawing `guests` means for eTurizem. The text is empty if none is registered. */
export function describeCancellation(guests) {
  const counts = {
    automatic: guests.filter((guest) => guest.isReported).length,
    manual: guests.filter((guest) => isRegistered(guest) && !guest.isReported).length,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => i18n.t(`registration.cancellation.${name}`, { count }))
    .join(' ');
}

/** Adds a paragraph about the registrations of `guests` to the `message` of a dialog. */
export function appendCancellationWarning(message, guests) {
  return [message, describeCancellation(guests)].filter(Boolean).join('\n\n');
}
