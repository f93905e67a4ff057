import { useTranslation } from 'react-i18next';

import {
  AlternativeCard,
  Button,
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
import {
  buildDoubleBookingAssignment,
  buildReassignment,
  useDoubleBookingAlternativesQuery,
} from '../../../queries/feedEvents';
import { usePropertyId } from '../../../stores/currentPropertyContext';
import { joinDetails } from '../../../utils/text';

/** The units that `doubleBooking` fits into. A press puts it there. */
export function FreeUnitList({ doubleBooking, onAssigned }) {
  const { t } = useTranslation();
  const { arrival, departure, reservationId } = doubleBooking;
  const freeUnitsQuery = useAvailabilityQuery(
    { arrival, departure, reservationId },
    { select: (quotes) => quotes.filter((quote) => !quote.isHeld) },
  );
  const assignment = useWriteAction({
    ...buildDoubleBookingAssignment(doubleBooking.id),
    successMessage: t('doubleBookings.resolved'),
    onSuccess: onAssigned,
  });

  function renderUnit(quote) {
    // The unit of `doubleBooking` is blocked by that booking itself, so it gets no warning.
    const hasWarning = quote.unitId !== doubleBooking.unitId && !quote.isFree;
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
    <QueryContent query={freeUnitsQuery} skeleton={<UnitSkeleton />}>
      {(quotes) =>
        quotes.length > 0 ? (
          <Column>{quotes.map(renderUnit)}</Column>
        ) : (
          <ReassignmentOffer doubleBooking={doubleBooking} onApplied={onAssigned} />
        )
      }
    </QueryContent>
  );
}

function UnitSkeleton() {
  return (
    <Skeleton>
      <SkeletonRow />
    </Skeleton>
  );
}

/** Offers the moves of other stays that free the unit of `doubleBooking`, if there are any. */
function ReassignmentOffer({ doubleBooking, onApplied }) {
  const { t } = useTranslation();
  const alternativesQuery = useDoubleBookingAlternativesQuery(doubleBooking.id);
  const alternative = alternativesQuery.data?.[0];
  const reassignment = useWriteAction({
    ...buildReassignment(usePropertyId()),
    successMessage: t('doubleBookings.resolved'),
    onSuccess: onApplied,
  });
  if (alternativesQuery.isLoading) return <UnitSkeleton />;
  if (!alternative) {
    return (
      <EmptyState
        icon="door-closed-lock"
        tint="amber"
        title={t('doubleBookings.noFreeUnitTitle')}
        message={t('doubleBookings.noFreeUnitMessage')}
      />
    );
  }
  return (
    <>
      <AlternativeCard alternative={alternative} isSelected />
      <Button
        icon="swap-horizontal"
        label={t('doubleBookings.applyMoves')}
        requiresConnection
        isLoading={reassignment.isPending}
        onPress={() => reassignment.runAction({ moves: alternative.moves })}
      />
    </>
  );
}
