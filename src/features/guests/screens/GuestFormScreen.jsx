import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, FormSkeleton, QueryContent } from '../../../components';
import { useGuestQuery } from '../../../queries/guests';
import { useReservationQuery } from '../../../queries/reservations';
import { getPartySize } from '../../../utils/guestList';
import { EditGuestForm } from '../components/EditGuestForm';
import { NewGuestForm } from '../components/NewGuestForm';
import { getNewGuestValues, getNextGuestValues } from '../guestForm';

/**
 * Edits the guest of the route parameter `guestId`, or adds one to `reservationId`. With
 * `isCheckingIn`, saving the first guest also completes the check-in.
 */
export function GuestFormScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId, guestId, isCheckingIn = false } = route.params;
  const reservationQuery = useReservationQuery(reservationId);
  const reservation = reservationQuery.data;
  const subtitle =
    reservation &&
    t('guestForm.position', {
      position: getGuestPosition(reservation, guestId),
      partySize: getPartySize(reservation),
    });

  return (
    <FormScreen title={guestId ? t('guestForm.editTitle') : t('guests.add')} subtitle={subtitle}>
      {guestId ? (
        <StoredGuestContent guestId={guestId} listedGuests={reservation?.guests ?? []} />
      ) : (
        <NewGuestContent reservationQuery={reservationQuery} isCheckingIn={isCheckingIn} />
      )}
    </FormScreen>
  );
}

/** Counts from 1. A new guest follows the listed ones. */
function getGuestPosition(reservation, guestId) {
  const index = reservation.guests.findIndex((guest) => guest.id === guestId);
  if (index >= 0) return index + 1;
  return Math.min(reservation.guests.length + 1, getPartySize(reservation));
}

function StoredGuestContent({ guestId, listedGuests }) {
  return (
    <QueryContent query={useGuestQuery(guestId)} skeleton={<GuestFormSkeleton />}>
      {(guest) => <EditGuestForm guest={guest} listedGuests={listedGuests} />}
    </QueryContent>
  );
}

function NewGuestContent({ reservationQuery, isCheckingIn }) {
  const [previousGuest, setPreviousGuest] = useState(null);
  return (
    <QueryContent query={reservationQuery} skeleton={<GuestFormSkeleton />}>
      {(reservation) => (
        <NewGuestForm
          key={previousGuest?.id}
          reservation={reservation}
          defaultValues={
            previousGuest ? getNextGuestValues(previousGuest) : getNewGuestValues(reservation)
          }
          isCheckingIn={isCheckingIn && !previousGuest}
          onAddNext={setPreviousGuest}
        />
      )}
    </QueryContent>
  );
}

function GuestFormSkeleton() {
  return <FormSkeleton cardCount={2} fieldCount={3} />;
}
