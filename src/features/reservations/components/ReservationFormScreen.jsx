import { FormScreen, QueryContent, Skeleton, SkeletonCard } from '../../../components';
import { useReservationQuery } from '../hooks/useReservationQuery';

/** The frame of a form about one reservation. It renders `children(detail)` once that is loaded. */
export function ReservationFormScreen({ title, reservationId, children }) {
  const reservationQuery = useReservationQuery(reservationId);
  const subtitle = reservationQuery.data?.mainGuestName;
  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={1} />
      <SkeletonCard />
    </Skeleton>
  );

  return (
    <FormScreen title={title} subtitle={subtitle} dataUpdatedAt={reservationQuery.dataUpdatedAt}>
      <QueryContent query={reservationQuery} skeleton={skeleton}>
        {children}
      </QueryContent>
    </FormScreen>
  );
}
