import { useAvailabilityQuery } from '../../../queries/availability';
import { negateAmount, sumAmounts } from '../../../utils/amounts';
import { shiftDate } from '../../../utils/dates';

/** Quotes one more night in the stay's last unit. Its `data` is null if that unit is not bookable. */
export function useAddedNightQuote(reservation) {
  const { id: reservationId, unitId, arrival } = reservation;
  const departure = shiftDate(reservation.departure, 1);

  function selectQuote(quotes) {
    const quote = quotes.find((item) => item.unitId === unitId);
    if (!quote?.isBookable) return null;
    const nightPrice = sumAmounts([quote.totalPrice, negateAmount(reservation.totalPrice)]);
    return { departure, totalPrice: quote.totalPrice, nightPrice };
  }

  return useAvailabilityQuery(
    { arrival, departure, reservationId, keepEarlierUnits: true },
    { select: selectQuote },
  );
}
