import { useTranslation } from 'react-i18next';

import {
  Column,
  EmptyState,
  IconTile,
  ListRow,
  QueryContent,
  Skeleton,
  SkeletonRow,
} from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { useAvailabilityQuery } from '../../../queries/availability';
import { buildDoubleBookingAssignment } from '../../../queries/feedEvents';
import { joinDetails } from '../../../utils/text';

function isOffSale(quote) {
  return quote.violations.some(({ code }) => code === 'blocked' || code === 'closed');
}

/** The units that `doubleBooking` fits into. A press puts it there. */
export function FreeUnitList({ doubleBooking, onAssigned }) {
  const { t } = useTranslation();
  const { arrival, departure, reservationId } = doubleBooking;
  const freeUnitsQuery = useAvailabilityQuery(
    { arrival, departure, reservationId },
    { select: (quotes) => quotes.filter((quote) => quote.isFree) },
  );
  const assignment = useWriteAction({
    ...buildDoubleBookingAssignment(doubleBooking.id),
    successMessage: t('doubleBookings.resolved'),
    onSuccess: onAssigned,
  });

  function renderUnit(quote) {
    // The unit of `doubleBooking` is blocked by that booking itself, so it gets no warning.
    const hasWarning = quote.unitId !== doubleBooking.unitId && isOffSale(quote);
    return (
      <ListRow
        key={quote.unitId}
        leading={<IconTile icon="door" tint={hasWarning ? 'amber' : 'green'} />}
        title={quote.unitName}
        subtitle={joinDetails(
          t('doubleBookings.capacity', { count: quote.maxGuests }),
          hasWarning && t('doubleBookings.offSale'),
        )}
        disabled={assignment.isPending}
        onPress={() => assignment.runAction({ unitId: quote.unitId })}
      />
    );
  }

  return (
    <QueryContent
      query={freeUnitsQuery}
      skeleton={
        <Skeleton>
          <SkeletonRow />
        </Skeleton>
      }
    >
      {(quotes) =>
        quotes.length > 0 ? (
          <Column>{quotes.map(renderUnit)}</Column>
        ) : (
          <EmptyState
            icon="door-closed-lock"
            tint="amber"
            title={t('doubleBookings.noFreeUnitTitle')}
            message={t('doubleBookings.noFreeUnitMessage')}
          />
        )
      }
    </QueryContent>
  );
}
