import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, FormSkeleton, Notice, QueryContent } from '../../../components';
import { useGuestQuery } from '../../../queries/guests';
import { useReservationQuery } from '../../../queries/reservations';
import { getPartySize } from '../../../utils/guestList';
import { EditGuestForm } from '../components/EditGuestForm';
import { NewGuestForm } from '../components/NewGuestForm';
import { getNewGuestValues, getNextGuestValues, getStoredGuestValues } from '../guestForm';

/**
 * Edits the guest of the route parameter `guestId`, or adds one to `reservationId`. With
 * `isCheckingIn`, saving the first guest also completes the check-in. With `sourceGuestId`, the
 * new guest starts from that guest of an earlier stay.
 */
export function GuestFormScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId, guestId, sourceGuestId, isCheckingIn = false } = route.params;
  const reservationQuery = useReservationQuery(reservationId);
  const reservation = reservationQuery.data;
  const subtitle =
    reservation &&
    t('guestForm.position', {
      position: getGuestPosition(reservation, guestId),
      partySize: getPartySize(reservation),
    });

  function renderContent() {
    if (guestId) {
      return <StoredGuestContent guestId={guestId} listedGuests={reservation?.guests ?? []} />;
    }
    if (sourceGuestId) {
      return <ReturningGuestContent reservationQuery={reservationQuery} guestId={sourceGuestId} />;
    }
    return <NewGuestContent reservationQuery={reservationQuery} isCheckingIn={isCheckingIn} />;
  }

  return (
    <FormScreen title={guestId ? t('guestForm.editTitle') : t('guests.add')} subtitle={subtitle}>
      {renderContent()}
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

function ReturningGuestContent({ reservationQuery, guestId }) {
  const { t } = useTranslation();
  const guestQuery = useGuestQuery(guestId);
  return (
    <QueryContent query={reservationQuery} skeleton={<GuestFormSkeleton />}>
      {(reservation) => (
        <QueryContent query={guestQuery} skeleton={<GuestFormSkeleton />}>
          {(guest) => (
            <NewGuestForm
              reservation={reservation}
              defaultValues={getStoredGuestValues(guest)}
              notice={<Notice tint="blue" message={t('returningGuests.prefilled')} />}
            />
          )}
        </QueryContent>
      )}
    </QueryContent>
  );
}

function GuestFormSkeleton() {
  return <FormSkeleton cardCount={2} fieldCount={3} />;
}
