import { useTranslation } from 'react-i18next';

import {
  formatMovedNights,
  MoveButtons,
  MoveRoute,
  PartialMoveNotice,
  ViolationNotice,
} from './MoveParts';
import { ChannelMark, Column, Notice, Row, Sheet, Text } from '../../../../components';
import { buildSwap } from '../../../../queries/calendar';
import { useMoveMutation } from '../../hooks/useMoveMutation';
import { PIN_ICON } from '../../icons';

/** Confirms the swap of a dropped bar with the stays under it. `onSettle` takes whether it did. */
export function SwapSheet({ move, isOpen, onSettle }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => onSettle(false)}
      title={t('calendar.swap.title')}
      subtitle={t('calendar.swap.subtitle')}
    >
      <SwapConfirmation move={move} onSettle={onSettle} />
    </Sheet>
  );
}

function SwapConfirmation({ move: { swap, sourceUnit, targetUnit }, onSettle }) {
  const { t } = useTranslation();
  const mutation = useMoveMutation(buildSwap(swap), t('calendar.swap.done'), onSettle);
  const hasWarning = swap.moves.some(
    ({ reservation, violations }) => reservation.isPinned || violations.length > 0,
  );
  return (
    <>
      {swap.moves.map((move) => (
        <SwappedStay
          key={move.reservation.id}
          move={move}
          units={
            move.unitId === targetUnit.id ? [sourceUnit, targetUnit] : [targetUnit, sourceUnit]
          }
        />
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

function SwappedStay({ move, units: [unit, newUnit] }) {
  const { t } = useTranslation();
  const { reservation } = move;
  const dates = formatMovedNights(move);
  return (
    <Column gap="sm">
      <Row>
        <ChannelMark kind={reservation.channelKind} name={reservation.channelName} />
        <Text role="heading" variant="title">
          {reservation.mainGuestName}
        </Text>
      </Row>
      <MoveRoute source={{ unit, dates }} target={{ unit: newUnit, dates }} />
      <PartialMoveNotice move={move} stay={reservation} />
      {reservation.isPinned && (
        <Notice
          tint="amber"
          icon={PIN_ICON}
          message={t('calendar.swap.pinned', { unitName: unit.name })}
        />
      )}
      <ViolationNotice violations={move.violations} />
    </Column>
  );
}
