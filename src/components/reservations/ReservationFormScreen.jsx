import { FormScreen } from '../form/FormScreen';
import { QueryContent } from '../QueryContent';
import { Skeleton, SkeletonCard } from '../Skeleton';

/** The frame of a form about one reservation. It renders `children(detail)` once that is loaded. */
export function ReservationFormScreen({ title, reservationQuery, children }) {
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
