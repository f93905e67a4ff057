import { useWatch } from 'react-hook-form';

import { PriceProposal } from './PriceProposal';
import { SaveBar } from './SaveBar';
import { formatAmountText, parseAmountText } from '../../../../utils/amounts';
import { useStayQuote } from '../../hooks/useStayQuote';
import { RefusalNotice } from '../RefusalNotice';

/** `onSave` is called with `overrideRestrictions`. `refusal` is the error of the last save. */
export function EditReservationFooter({ form, reservation, refusal, isSaving, onSave }) {
  const { control } = form;
  const { availabilityQuery, selectedQuote } = useStayQuote(control, reservation.id);
  const [arrival, departure, unitId, typedPrice] = useWatch({
    control,
    name: ['arrival', 'departure', 'unitId', 'totalPrice'],
  });
  const totalPrice =
    typedPrice === null
      ? reservation.totalPrice
      : parseAmountText(typedPrice, reservation.currency);
  const hasStayChanged =
    arrival !== reservation.arrival ||
    departure !== reservation.departure ||
    unitId !== reservation.unitId;
  // Saving waits for the quote, so that the user sees the new price first.
  const isQuoting =
    hasStayChanged && (availabilityQuery.isLoading || availabilityQuery.isPlaceholderData);
  const hasProposal =
    hasStayChanged &&
    !isQuoting &&
    selectedQuote?.isBookable &&
    totalPrice !== null &&
    Number(selectedQuote.totalPrice) !== Number(totalPrice);

  function acceptProposal() {
    form.setValue('totalPrice', formatAmountText(selectedQuote.totalPrice), { shouldDirty: true });
  }

  return (
    <>
      {hasProposal && (
        <PriceProposal
          key={[arrival, departure, unitId].join()}
          currentPrice={totalPrice}
          proposedPrice={selectedQuote.totalPrice}
          currency={reservation.currency}
          onAccept={acceptProposal}
        />
      )}
      <RefusalNotice error={refusal} onOverride={() => onSave(true)} />
      <SaveBar
        control={control}
        totalPrice={totalPrice}
        isLoading={isSaving || isQuoting}
        onPress={() => onSave(false)}
      />
    </>
  );
}
