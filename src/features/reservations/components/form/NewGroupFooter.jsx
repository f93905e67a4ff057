import { playErrorHaptic } from '../../../../device/haptics';
import { useRefusalReset } from '../../hooks/useRefusalReset';
import { RefusalNotice } from '../RefusalNotice';
import { QuoteErrorNotice } from './QuoteNotices';
import { SaveBar } from './SaveBar';
import { useStayQuote } from './StayQuoteProvider';

/** Saves one reservation for each of the form's `rooms`, at the prices that it displays. */
export function NewGroupFooter({ form, mutation }) {
  const { query, roomQuotes } = useStayQuote();
  const { offers, failedQuery } = roomQuotes;
  const chosenOffers = offers.filter((offer) => offer.isChosen);
  const isPriced = chosenOffers.every((offer) => offer.quote);
  useRefusalReset(form, mutation);

  function saveGroup(overrideRestrictions) {
    function sendValues({ groupName, requestedDeposit, ...values }) {
      const reservations = chosenOffers.map(({ party, quote }, index) => ({
        ...values,
        ...party,
        unitId: quote.unitId,
        totalPrice: quote.totalPrice,
        requestedDeposit: index === 0 ? requestedDeposit : null,
        overrideRestrictions,
      }));
      mutation.mutate({ name: groupName || values.mainGuestName, reservations });
    }
    return form.handleSubmit(sendValues, playErrorHaptic)();
  }

  return (
    <>
      {failedQuery && <QuoteErrorNotice query={failedQuery} />}
      <RefusalNotice error={mutation.error} onOverride={() => saveGroup(true)} />
      <SaveBar
        control={form.control}
        quotes={isPriced ? chosenOffers.map((offer) => offer.quote) : []}
        disabled={chosenOffers.length === 0 || (!isPriced && Boolean(failedQuery))}
        isLoading={mutation.isPending || query.isPlaceholderData || (!isPriced && !failedQuery)}
        onPress={() => saveGroup(false)}
      />
    </>
  );
}
