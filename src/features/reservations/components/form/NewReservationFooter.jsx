import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PriceProposal } from './PriceProposal';
import { UnavailableUnitNotice } from './QuoteNotices';
import { SaveBar } from './SaveBar';
import { useStayQuote } from './StayQuoteProvider';
import { playErrorHaptic } from '../../../../device/haptics';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { formatAmountText, parseAmountText } from '../../../../utils/amounts';
import { useRefusalReset } from '../../hooks/useRefusalReset';
import { replacePrice } from '../../quoteLines';
import { RefusalNotice } from '../RefusalNotice';

/** Saves the form with the unit and the price that it displays. */
export function NewReservationFooter({ form, mutation }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const selection = useStayQuote();
  const { shownQuote, selectedQuote } = selection;
  const typedPrice = useWatch({ control: form.control, name: 'totalPrice' });
  const totalPrice =
    typedPrice === null ? shownQuote?.totalPrice : parseAmountText(typedPrice, currency);
  const hasRateChanged =
    typedPrice === null &&
    !selection.query.isPlaceholderData &&
    selectedQuote?.isBookable &&
    selectedQuote.totalPrice !== totalPrice;
  useRefusalReset(form, mutation);

  function keepShownPrice() {
    form.setValue('totalPrice', formatAmountText(totalPrice), { shouldDirty: true });
  }

  function saveReservation(overrideRestrictions) {
    const sendValues = (values) =>
      mutation.mutate({
        ...values,
        ...selection.alternativeFields,
        unitId: shownQuote.unitId,
        totalPrice,
        overrideRestrictions,
      });
    return form.handleSubmit(sendValues, playErrorHaptic)();
  }

  return (
    <>
      <UnavailableUnitNotice form={form} mutation={mutation} selection={selection} showsPrice />
      {hasRateChanged && (
        <PriceProposal
          title={t('reservationForm.proposal.ratesChanged')}
          currentPrice={totalPrice}
          quote={selectedQuote}
          onAccept={selection.acceptLatestQuote}
          onDecline={keepShownPrice}
        />
      )}
      <RefusalNotice error={mutation.error} onOverride={() => saveReservation(true)} />
      <SaveBar
        control={form.control}
        quotes={shownQuote && totalPrice ? [replacePrice(shownQuote, totalPrice)] : []}
        disabled={!shownQuote}
        isLoading={mutation.isPending || selection.query.isPlaceholderData}
        onPress={() => saveReservation(false)}
      />
    </>
  );
}
