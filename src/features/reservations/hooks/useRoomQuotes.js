import { useState } from 'react';

import { useAvailabilityQueries } from '../../../queries/availability';
import { replaceSurcharges } from '../quoteLines';
import { getDefaultAdultCount } from '../reservationForm';

/** Returns the party of each of `rooms`. `childAges` go to their children in order. */
function assignParties(rooms, childAges) {
  const unassignedAges = [...childAges];
  return rooms.map(({ unitId, adults, children }) => ({
    unitId,
    party: { adults, children, childAges: unassignedAges.splice(0, children) },
  }));
}

/**
 * Prices the units of a booking of several, each for its own party. A unit outside `rooms` is priced
 * for the party that it would start with. `stayParams` are those of the form's availability query,
 * and `quotes` its result.
 *
 * Each of the returned `offers` has a unit's `availability`, its `party` and `isChosen`. Its
 * `quote` is undefined while it loads, and then keeps the price that was first shown.
 */
export function useRoomQuotes(rooms, stayParams, quotes) {
  const [shownQuotes, setShownQuotes] = useState({});
  const chosenParties = assignParties(rooms ?? [], stayParams.childAges);
  const units = (rooms ? quotes : []).flatMap((availability) => {
    const { unitId, isFree, maxGuests } = availability;
    const chosenParty = chosenParties.find((item) => item.unitId === unitId)?.party;
    const party = chosenParty ?? {
      adults: getDefaultAdultCount(maxGuests),
      children: 0,
      childAges: [],
    };
    return chosenParty || isFree ? [{ availability, party, isChosen: Boolean(chosenParty) }] : [];
  });
  const partyKeys = [...new Set(units.map(({ party }) => JSON.stringify(party)))];
  const queries = useAvailabilityQueries(
    partyKeys.map((key) => ({ ...stayParams, ...JSON.parse(key) })),
  );

  const newQuotes = {};
  const offers = units.map((unit) => {
    const {
      availability: { unitId },
      party,
    } = unit;
    const query = queries[partyKeys.indexOf(JSON.stringify(party))];
    const latestQuote = query.data?.find((quote) => quote.unitId === unitId);
    const key = [
      stayParams.arrival,
      stayParams.departure,
      unitId,
      party.adults,
      party.children,
    ].join();
    if (latestQuote && !shownQuotes[key]) newQuotes[key] = latestQuote;
    const firstQuote = shownQuotes[key] ?? latestQuote;
    return {
      ...unit,
      quote: firstQuote && replaceSurcharges(firstQuote, latestQuote ?? firstQuote),
    };
  });
  if (Object.keys(newQuotes).length > 0) setShownQuotes({ ...shownQuotes, ...newQuotes });

  return { offers, failedQuery: queries.find((query) => query.isError && !query.data) };
}
