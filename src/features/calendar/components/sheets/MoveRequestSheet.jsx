import { useTranslation } from 'react-i18next';

import { MoveConfirmation } from './MoveConfirmation';
import { SwapConfirmation } from './SwapConfirmation';
import { Sheet } from '../../../../components';

/** Confirms the move or the swap of a dropped bar. `request` is the result of `useMoveRequest`. */
export function MoveRequestSheet({ request: { move, isOpen, settleMove } }) {
  const { t } = useTranslation();
  if (!move) return null;
  const { swap, proposal } = move;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => settleMove(false)}
      title={swap ? t('calendar.swap.title') : t('calendar.move.title')}
      subtitle={swap ? t('calendar.swap.subtitle') : proposal.reservation.mainGuestName}
    >
      {swap ? (
        <SwapConfirmation swap={swap} onSettle={settleMove} />
      ) : (
        <MoveConfirmation move={move} onSettle={settleMove} />
      )}
    </Sheet>
  );
}
