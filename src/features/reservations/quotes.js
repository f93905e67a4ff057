/** Adds `isBookable` to each quote: its unit is free and sleeps `partySize` guests. */
export function markBookableQuotes(quotes, partySize) {
  return quotes.map((quote) => ({
    ...quote,
    isBookable: quote.isFree && partySize <= quote.maxGuests,
  }));
}
