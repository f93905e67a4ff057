import { Notice } from '../../../components';
import { useReservationQuery } from '../../../queries/reservations';
import { useToday } from '../../../session/useToday';
import { describeCancellation } from '../cancellationTexts';

/** Precedes an action that withdraws `guests`. It renders nothing if none is registered. */
export function CancellationWarning({ guests }) {
  const message = describeCancellation(guests);
  return message ? <Notice tint="amber" icon="shield-off-outline" message={message} /> : null;
}

/** Warns if the new `arrival` moves a stay that has begun to the future. */
export function PostponementWarning({ reservation, arrival }) {
  const today = useToday();
  const isPostponed = reservation.arrival <= today && arrival > today;
  return isPostponed ? <ReservationWarning reservationId={reservation.id} /> : null;
}

function ReservationWarning({ reservationId }) {
  const { data: reservation } = useReservationQuery(reservationId);
  return <CancellationWarning guests={reservation?.guests ?? []} />;
}
