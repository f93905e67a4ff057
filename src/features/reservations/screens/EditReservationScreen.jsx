import { useTranslation } from 'react-i18next';

import { Card, FormScreen, QueryContent, Skeleton, SkeletonBlock } from '../../../components';
import { radii, sizes } from '../../../theme';
import { EditReservationForm } from '../components/form/EditReservationForm';
import { useUncachedReservationQuery } from '../hooks/useEditReservationForm';

export function EditReservationScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useUncachedReservationQuery(route.params.reservationId);

  return (
    <FormScreen title={t('reservationForm.editTitle')} subtitle={reservationQuery.data?.reference}>
      <QueryContent
        query={reservationQuery}
        skeleton={
          <Skeleton>
            <FieldCardSkeleton />
            <FieldCardSkeleton />
          </Skeleton>
        }
      >
        {(reservation) => (
          <EditReservationForm key={reservation.id} initialReservation={reservation} />
        )}
      </QueryContent>
    </FormScreen>
  );
}

function FieldCardSkeleton() {
  return (
    <Card>
      <SkeletonBlock width={96} height={18} />
      {[0, 1, 2, 3].map((index) => (
        <SkeletonBlock key={index} height={sizes.input} radius={radii.control} />
      ))}
    </Card>
  );
}
