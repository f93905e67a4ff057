import { useAvailabilityQuery } from '../../../queries/availability';
import { negateAmount, sumAmounts } from '../../../utils/amounts';
import { shiftDate } from '../../../utils/dates';

/**
 * Quotes the stay with one more night in its last unit. `data` is null if that unit is not bookable.
 * Its `addedAmount` is the increase of `billAmount`, so it includes extras and tax.
 */
export function useAddedNightQuote(reservation) {
  const { id: reservationId, unitId, arrival } = reservation;
  const departure = shiftDate(reservation.departure, 1);

  function selectQuote(quotes) {
    const quote = quotes.find((item) => item.unitId === unitId);
    if (!quote?.isBookable) return null;
    const addedAmount = sumAmounts([quote.billAmount, negateAmount(reservation.billAmount)]);
    return { ...quote, addedAmount };
  }

  return useAvailabilityQuery(
    { arrival, departure, reservationId, keepEarlierUnits: true },
    { select: selectQuote },
  );
}
