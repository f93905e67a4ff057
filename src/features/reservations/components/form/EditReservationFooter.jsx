import { useWatch } from 'react-hook-form';

import { RevisedPriceNotice } from './PriceProposal';
import { QuoteErrorNotice, UnavailableUnitNotice } from './QuoteNotices';
import { SaveBar } from './SaveBar';
import { useStayQuote } from './StayQuoteProvider';
import { PostponementWarning } from '../../../registration/components/CancellationWarning';
import { usePriceProposal } from '../../hooks/usePriceProposal';
import { replacePrice } from '../../quoteLines';
import { RefusalNotice } from '../RefusalNotice';

const STAY_NAMES = ['arrival', 'departure', 'unitId', 'adults', 'children'];

/** `onSave` takes further request fields. `refusal` is the error of the last save. */
export function EditReservationFooter({ form, mutation, reservation, refusal, onSave }) {
  const { control } = form;
  const selection = useStayQuote();
  const { query, selectedQuote, isTooLong } = selection;
  const stayValues = useWatch({ control, name: STAY_NAMES });
  const [arrival, departure, unitId, adults, children] = stayValues;
  const hasNewNights =
    arrival !== reservation.arrival ||
    departure !== reservation.departure ||
    unitId !== reservation.unitId;
  const hasNewParty = adults !== reservation.adults || children !== reservation.children;

  // Saving waits for the quote, so that the user sees the new price first.
  const needsQuote = (hasNewNights || hasNewParty) && !isTooLong;
  const isQuoteMissing = needsQuote && (!query.data || query.isPlaceholderData);
  const hasQuoteFailed = isQuoteMissing && query.errorUpdateCount > 0;

  function findProposedQuote() {
    if (!needsQuote || isQuoteMissing || !selectedQuote || selectedQuote.isHeld) return undefined;
    // A party that its own unit has become too small for can still shorten its stay.
    const isSameUnitAndParty = unitId === reservation.unitId && !hasNewParty;
    if (!selectedQuote.isBookable && !isSameUnitAndParty) return undefined;
    const isPriceAffected =
      hasNewNights || Number(selectedQuote.totalPrice) !== Number(reservation.totalPrice);
    return isPriceAffected ? selectedQuote : undefined;
  }

  const proposal = usePriceProposal(form, reservation, stayValues.join(), findProposedQuote());
  const { price } = proposal;
  const hasLines = selectedQuote && price !== null && !reservation.isCancelled;

  const saveChanges = (overrideRestrictions) =>
    onSave({ ...selection.alternativeFields, overrideRestrictions });

  return (
    <>
      <UnavailableUnitNotice form={form} mutation={mutation} selection={selection} />
      {hasQuoteFailed && <QuoteErrorNotice query={query} />}
      {!isQuoteMissing && <RevisedPriceNotice proposal={proposal} />}
      <PostponementWarning reservation={reservation} arrival={arrival} />
      {!proposal.isOpen && <RefusalNotice error={refusal} onOverride={() => saveChanges(true)} />}
      <SaveBar
        control={control}
        quotes={hasLines ? [replacePrice(selectedQuote, price)] : []}
        fallbackPrice={(query.data || reservation.isCancelled) && price}
        disabled={proposal.isOpen || hasQuoteFailed}
        isLoading={mutation.isPending || (isQuoteMissing && !hasQuoteFailed)}
        onPress={() => saveChanges(false)}
      />
    </>
  );
}
