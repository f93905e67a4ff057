import { useQueries } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { buildGuestQuery } from '../../../queries/guests';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatGuestName } from '../../../utils/guestList';

/** Warns while the form has the document number of one of the GuestSummaries `otherGuests`. */
export function DuplicateGuestNotice({ control, otherGuests }) {
  const { t } = useTranslation();
  const documentNumber = useWatch({ control, name: 'documentNumber' });
  const duplicateGuest = useDuplicateGuest(otherGuests, documentNumber);
  if (!duplicateGuest) return null;
  return (
    <Notice
      tint="amber"
      icon="account-multiple-outline"
      message={t('guestForm.duplicateDocument', { name: formatGuestName(duplicateGuest) })}
    />
  );
}

function normalizeNumber(documentNumber) {
  return documentNumber.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Returns the one of the GuestSummaries `guests` who has `documentNumber`, if there is one. */
function useDuplicateGuest(guests, documentNumber) {
  const propertyId = useCurrentProperty().id;
  const number = normalizeNumber(documentNumber);
  // A summary has only `documentNumberSuffix`, so the guests that match it are loaded in full.
  // A summary from the offline cache has no suffix, and matches any `number`.
  const candidates = guests.filter(
    (guest) => number !== '' && number.endsWith(normalizeNumber(guest.documentNumberSuffix ?? '')),
  );
  const queries = useQueries({
    queries: candidates.map((guest) => buildGuestQuery(propertyId, guest.id)),
  });
  return queries
    .map((query) => query.data)
    .find((guest) => guest && normalizeNumber(guest.documentNumber) === number);
}
