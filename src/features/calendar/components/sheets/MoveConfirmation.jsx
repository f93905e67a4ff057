import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  hasMoveWarning,
  MoveButtons,
  MoveRoute,
  MoveWarnings,
  PartialMoveNotice,
} from './MoveParts';
import { MovePriceOptions } from './MovePriceOptions';
import { Notice } from '../../../../components';
import { buildProposedMove } from '../../../../queries/reservationWrites';
import { formatDate, formatDateRange } from '../../../../utils/dateFormats';
import { PostponementWarning } from '../../../registration/components/CancellationWarning';
import { QuoteButton } from '../../../reservations/components/form/QuoteSheet';
import { replacePrice } from '../../../reservations/quoteLines';
import { useMoveMutation } from '../../hooks/useMoveMutation';

const CHANNEL_KINDS_WITHOUT_SITE = ['direct', 'website', 'other'];

/** `onSettle` takes whether the stay moved. */
export function MoveConfirmation({ move, onSettle }) {
  const { t } = useTranslation();
  const mutation = useMoveMutation(buildProposedMove(move), t('calendar.move.done'), onSettle);
  const [newPrice, setNewPrice] = useState(null);
  const { proposal } = move;
  const { reservation, arrival, movesIntoPast } = proposal;
  const { channelName } = reservation;
  const sourceDates =
    arrival === reservation.arrival
      ? undefined
      : formatDateRange(reservation.arrival, reservation.departure);
  const hasWarning = movesIntoPast || hasMoveWarning(proposal);

  return (
    <>
      <MoveRoute move={proposal} sourceDates={sourceDates} />
      <PartialMoveNotice move={proposal} stay={proposal} />
      {movesIntoPast && (
        <Notice
          tint="amber"
          title={t('calendar.move.pastTitle')}
          message={t('calendar.move.pastMessage', { date: formatDate(arrival, 'weekdayDayMonth') })}
        />
      )}
      {sourceDates && !CHANNEL_KINDS_WITHOUT_SITE.includes(reservation.channelKind) && (
        <Notice tint="blue" message={t('calendar.move.channelUnchanged', { channelName })} />
      )}
      <PostponementWarning reservation={reservation} arrival={arrival} />
      <MovePriceOptions proposal={proposal} value={newPrice} onChange={setNewPrice} />
      <QuoteButton
        icon="receipt-text-outline"
        quote={replacePrice(proposal.quote, newPrice ?? reservation.totalPrice)}
      />
      <MoveWarnings move={proposal} />
      <MoveButtons
        label={hasWarning ? t('calendar.move.override') : t('calendar.move.confirm')}
        mutation={mutation}
        onConfirm={() => mutation.mutate({ version: reservation.version, totalPrice: newPrice })}
        onCancel={() => onSettle(false)}
      />
    </>
  );
}
