import { useWatch } from 'react-hook-form';

import { playErrorHaptic } from '../../../../device/haptics';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { parseAmountText } from '../../../../utils/amounts';
import { useRefusalReset } from '../../hooks/useRefusalReset';
import { useStayQuote } from '../../hooks/useStayQuote';
import { RefusalNotice } from '../RefusalNotice';
import { SaveBar } from './SaveBar';

/** Saves the form with the unit and the price that it displays. */
export function NewReservationFooter({ form, mutation }) {
  const { currency } = useCurrentProperty();
  const { availabilityQuery, selectedQuote } = useStayQuote(form.control);
  const typedPrice = useWatch({ control: form.control, name: 'totalPrice' });
  const totalPrice =
    typedPrice === null ? selectedQuote?.totalPrice : parseAmountText(typedPrice, currency);
  useRefusalReset(form, mutation);

  function saveReservation(overrideRestrictions) {
    const sendValues = (values) =>
      mutation.mutate({
        ...values,
        unitId: selectedQuote.unitId,
        totalPrice,
        overrideRestrictions,
      });
    return form.handleSubmit(sendValues, playErrorHaptic)();
  }

  return (
    <>
      <RefusalNotice error={mutation.error} onOverride={() => saveReservation(true)} />
      <SaveBar
        control={form.control}
        totalPrice={totalPrice}
        disabled={!selectedQuote}
        isLoading={mutation.isPending || availabilityQuery.isPlaceholderData}
        onPress={() => saveReservation(false)}
      />
    </>
  );
}
