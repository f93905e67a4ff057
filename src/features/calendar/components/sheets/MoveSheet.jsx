import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatMovedNights,
  MoveButtons,
  MoveRoute,
  PartialMoveNotice,
  ViolationNotice,
} from './MoveParts';
import { MovePriceOptions } from './MovePriceOptions';
import { Notice, Sheet } from '../../../../components';
import { buildProposedMove } from '../../../../queries/reservationWrites';
import { formatDate, formatDateRange } from '../../../../utils/dateFormats';
import { PostponementWarning } from '../../../registration/components/CancellationWarning';
import { useMoveMutation } from '../../hooks/useMoveMutation';

/** Confirms the move of a dropped bar. `onSettle` takes whether the stay moved. */
export function MoveSheet({ move, isOpen, onSettle }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => onSettle(false)}
      title={t('calendar.move.title')}
      subtitle={move.proposal.reservation.mainGuestName}
    >
      <MoveConfirmation move={move} onSettle={onSettle} />
    </Sheet>
  );
}

function MoveConfirmation({ move, onSettle }) {
  const { t } = useTranslation();
  const mutation = useMoveMutation(buildProposedMove(move), t('calendar.move.done'), onSettle);
  const [newPrice, setNewPrice] = useState(null);
  const { proposal, sourceUnit, targetUnit } = move;
  const { reservation, arrival, movesIntoPast, violations } = proposal;
  const targetDates = formatMovedNights(proposal);
  const sourceDates =
    arrival === reservation.arrival
      ? targetDates
      : formatDateRange(reservation.arrival, reservation.departure);
  const hasWarning = movesIntoPast || violations.length > 0;

  return (
    <>
      <MoveRoute
        source={{ unit: sourceUnit, dates: sourceDates }}
        target={{ unit: targetUnit, dates: targetDates }}
      />
      <PartialMoveNotice move={proposal} stay={proposal} />
      {movesIntoPast && (
        <Notice
          tint="amber"
          title={t('calendar.move.pastTitle')}
          message={t('calendar.move.pastMessage', { date: formatDate(arrival, 'weekdayDayMonth') })}
        />
      )}
      <PostponementWarning reservation={reservation} arrival={arrival} />
      <MovePriceOptions proposal={proposal} value={newPrice} onChange={setNewPrice} />
      <ViolationNotice violations={violations} />
      <MoveButtons
        label={hasWarning ? t('calendar.move.override') : t('calendar.move.confirm')}
        mutation={mutation}
        onConfirm={() => mutation.mutate({ version: reservation.version, totalPrice: newPrice })}
        onCancel={() => onSettle(false)}
      />
    </>
  );
}
