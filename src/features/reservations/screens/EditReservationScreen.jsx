import { useTranslation } from 'react-i18next';

import { FormScreen, FormSkeleton, QueryContent } from '../../../components';
import { useUncachedReservationQuery } from '../../../queries/reservations';
import { EditReservationForm } from '../components/form/EditReservationForm';

export function EditReservationScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useUncachedReservationQuery(route.params.reservationId);

  return (
    <FormScreen title={t('reservationForm.editTitle')} subtitle={reservationQuery.data?.reference}>
      <QueryContent
        query={reservationQuery}
        skeleton={<FormSkeleton cardCount={2} fieldCount={3} />}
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
