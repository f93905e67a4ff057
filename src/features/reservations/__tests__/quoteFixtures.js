/** Returns the quote of a free unit without restrictions. */
export function buildQuote(fields) {
  return {
    unitId: 'unit-1',
    unitName: 'Lake Suite',
    maxGuests: 4,
    unitGroupId: null,
    gapCount: 2,
    isFree: true,
    isHeld: fields?.isFree === false,

    isBookable: true,
    totalPrice: '85.00',
    violations: [],
    ...fields,
  };
}
