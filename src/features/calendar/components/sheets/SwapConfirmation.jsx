import { useTranslation } from 'react-i18next';

import {
  hasMoveWarning,
  MoveButtons,
  MoveRoute,
  MoveWarnings,
  PartialMoveNotice,
} from './MoveParts';
import { ChannelMark, Column, Row, Text } from '../../../../components';
import { buildSwap } from '../../../../queries/calendar';
import { useMoveMutation } from '../../hooks/useMoveMutation';

/** `onSettle` takes whether the stays were swapped. */
export function SwapConfirmation({ swap, onSettle }) {
  const { t } = useTranslation();
  const mutation = useMoveMutation(buildSwap(swap), t('calendar.swap.done'), onSettle);
  const hasWarning = swap.moves.some(hasMoveWarning);
  return (
    <>
      {swap.moves.map((move) => (
        <SwappedStay key={move.reservation.id} move={move} />
      ))}
      <MoveButtons
        label={hasWarning ? t('calendar.swap.override') : t('calendar.swap.confirm')}
        mutation={mutation}
        onConfirm={() => mutation.mutate()}
        onCancel={() => onSettle(false)}
      />
    </>
  );
}

function SwappedStay({ move }) {
  const { reservation } = move;
  return (
    <Column gap="sm">
      <Row>
        <ChannelMark kind={reservation.channelKind} name={reservation.channelName} />
        <Text role="heading" variant="title">
          {reservation.mainGuestName}
        </Text>
      </Row>
      <MoveRoute move={move} />
      <PartialMoveNotice move={move} stay={reservation} />
      <MoveWarnings move={move} />
    </Column>
  );
}
