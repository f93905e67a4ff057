import { useState } from 'react';

import { QueryContent } from '../../../components';
import { useReservationQuery } from '../../../queries/reservations';
import { CameraSkeleton } from '../components/CameraSkeleton';
import { GuestScan } from '../components/GuestScan';
import { ScannerLayout } from '../components/ScannerLayout';

/**
 * Adds guests to the reservation of the route parameter `reservationId`, one document after another.
 * With `isCheckingIn`, saving the first guest also completes the check-in.
 */
export function ScanDocumentScreen({ route }) {
  const { reservationId, isCheckingIn = false } = route.params;
  const reservationQuery = useReservationQuery(reservationId);
  const [previousGuest, setPreviousGuest] = useState(null);

  if (!reservationQuery.data) {
    return (
      <ScannerLayout>
        <QueryContent query={reservationQuery} skeleton={<CameraSkeleton />} />
      </ScannerLayout>
    );
  }
  return (
    <GuestScan
      key={previousGuest?.id}
      reservation={reservationQuery.data}
      previousGuest={previousGuest}
      isCheckingIn={isCheckingIn && !previousGuest}
      onAddNext={setPreviousGuest}
    />
  );
}
