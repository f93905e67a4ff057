import { useWatch } from 'react-hook-form';

import { playErrorHaptic } from '../../../../device/haptics';
import { sumAmounts } from '../../../../utils/amounts';
import { useRefusalReset } from '../../hooks/useRefusalReset';
import { RefusalNotice } from '../RefusalNotice';
import { SaveBar } from './SaveBar';
import { useStayQuote } from './StayQuoteProvider';

/** Saves one reservation for each of the form's `rooms`, at the prices that it displays. */
export function NewGroupFooter({ form, mutation }) {
  const { query, listShownQuotes } = useStayQuote();
  const rooms = useWatch({ control: form.control, name: 'rooms' }) ?? [];
  const pricedRooms = listShownQuotes().flatMap(({ unitId, totalPrice }) =>
    rooms.filter((room) => room.unitId === unitId).map((room) => ({ ...room, totalPrice })),
  );
  useRefusalReset(form, mutation);

  function saveGroup(overrideRestrictions) {
    function sendValues({ groupName, requestedDeposit, ...values }) {
      const unassignedAges = [...values.childAges];
      const reservations = pricedRooms.map((room, index) => ({
        ...values,
        ...room,
        childAges: unassignedAges.splice(0, room.children),
        requestedDeposit: index === 0 ? requestedDeposit : null,
        overrideRestrictions,
      }));
      mutation.mutate({ name: groupName || values.mainGuestName, reservations });
    }
    return form.handleSubmit(sendValues, playErrorHaptic)();
  }

  return (
    <>
      <RefusalNotice error={mutation.error} onOverride={() => saveGroup(true)} />
      <SaveBar
        control={form.control}
        totalPrice={
          pricedRooms.length > 0 && sumAmounts(pricedRooms.map((room) => room.totalPrice))
        }
        disabled={pricedRooms.length === 0}
        isLoading={mutation.isPending || query.isPlaceholderData}
        onPress={() => saveGroup(false)}
      />
    </>
  );
}
