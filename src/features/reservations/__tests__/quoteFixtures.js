import { sumAmounts } from '../../../utils/amounts';

/** Returns the quote of a free unit without restrictions. */
export function buildQuote({ totalPrice = '85.00', taxAmount, ...fields } = {}) {
  const lines = [{ kind: 'nights', quantity: 1, unitPrice: totalPrice, amount: totalPrice }];
  if (taxAmount) {
    lines.push({
      kind: 'tourist_tax',
      quantity: 1,
      guestCount: 1,
      unitPrice: taxAmount,
      amount: taxAmount,
    });
  }
  return {
    unitId: 'unit-1',
    unitName: 'Lake Suite',
    maxGuests: 4,
    unitGroupId: null,
    gapCount: 2,
    isFree: true,
    isHeld: fields.isFree === false,
    isBookable: true,
    totalPrice,
    billAmount: sumAmounts(lines.map((line) => line.amount)),
    lines,
    violations: [],
    ...fields,
  };
}
