import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { PriceProposal } from './PriceProposal';
import { RevertedPriceNotice, UnavailableUnitNotice } from './QuoteNotices';
import { SaveBar } from './SaveBar';
import { useStayQuote } from './StayQuoteProvider';
import { parseAmountText } from '../../../../utils/amounts';
import { PostponementWarning } from '../../../registration/components/CancellationWarning';
import { usePriceAcceptance } from '../../hooks/usePriceAcceptance';
import { RefusalNotice } from '../RefusalNotice';

/** `onSave` takes further request fields. `refusal` is the error of the last save. */
export function EditReservationFooter({ form, mutation, reservation, refusal, onSave }) {
  const { control } = form;
  const selection = useStayQuote();
  const { query, selectedQuote } = selection;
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
  const isQuoting = hasStayChanged && (query.isLoading || query.isPlaceholderData);
  const stayKey = [arrival, departure, unitId].join();
  const [declinedStayKey, setDeclinedStayKey] = useState(null);
  const hasProposal =
    hasStayChanged &&
    stayKey !== declinedStayKey &&
    !isQuoting &&
    selectedQuote?.isBookable &&
    totalPrice !== null &&
    Number(selectedQuote.totalPrice) !== Number(totalPrice);

  const { acceptPrice, isReverted } = usePriceAcceptance(form, stayKey);

  const saveChanges = (overrideRestrictions) =>
    onSave({ ...selection.alternativeFields, overrideRestrictions });

  return (
    <>
      <UnavailableUnitNotice form={form} mutation={mutation} selection={selection} />
      {isReverted && !isQuoting && !hasProposal && totalPrice !== null && (
        <RevertedPriceNotice price={totalPrice} currency={reservation.currency} />
      )}
      {hasProposal && (
        <PriceProposal
          currentPrice={totalPrice}
          proposedPrice={selectedQuote.totalPrice}
          currency={reservation.currency}
          onAccept={() => acceptPrice(selectedQuote.totalPrice)}
          onDecline={() => setDeclinedStayKey(stayKey)}
        />
      )}
      <PostponementWarning reservation={reservation} arrival={arrival} />
      <RefusalNotice error={refusal} onOverride={() => saveChanges(true)} />
      <SaveBar
        control={control}
        totalPrice={totalPrice}
        disabled={hasProposal}
        isLoading={mutation.isPending || isQuoting}
        onPress={() => saveChanges(false)}
      />
    </>
  );
}
