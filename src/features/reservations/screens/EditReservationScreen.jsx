import { useTranslation } from 'react-i18next';

import { FormScreen, FormSkeleton, QueryContent } from '../../../components';
import { useAvailabilityQuery } from '../../../queries/availability';
import { useReservationQuery, useUncachedReservationQuery } from '../../../queries/reservations';
import { EditReservationForm } from '../components/form/EditReservationForm';
import { buildEditQuoteParams, getStayParams } from '../reservationForm';

export function EditReservationScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useUncachedReservationQuery(route.params.reservationId);

  return (
    <FormScreen title={t('reservationForm.editTitle')} subtitle={reservationQuery.data?.reference}>
      <QueryContent
        query={reservationQuery}
        skeleton={<PrefetchingSkeleton reservationId={route.params.reservationId} />}
      >
        {(reservation) => (
          <EditReservationForm
            key={reservation.id}
            initialReservation={reservation}
            proposedDeparture={route.params.departure}
          />
        )}
      </QueryContent>
    </FormScreen>
  );
}

/** Requests the quotes of the cached stay, which the form reuses unless the stay has changed. */
function PrefetchingSkeleton({ reservationId }) {
  const { data: cachedReservation } = useReservationQuery(reservationId, { enabled: false });
  const needsQuotes = cachedReservation?.isCancelled === false;
  const params =
    needsQuotes && buildEditQuoteParams(getStayParams(cachedReservation), reservationId);
  useAvailabilityQuery(params, { enabled: needsQuotes });
  return <FormSkeleton cardCount={2} fieldCount={3} />;
}
