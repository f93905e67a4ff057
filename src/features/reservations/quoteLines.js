// A quote has `totalPrice` (the accommodation), `billAmount` (the whole price) and their `lines`.
import { i18n } from '../../i18n';
import { sumAmounts } from '../../utils/amounts';
import { formatExactPercentage } from '../../utils/numberFormats';
import { describeBillLine } from '../billing/billTexts';

export function isSurcharge({ kind }) {
  return kind === 'extra' || kind === 'tourist_tax';
}

/** Whether extras or tax come on top of the accommodation. */
export function hasSurcharges({ totalPrice, billAmount }) {
  return Number(billAmount) > Number(totalPrice);
}

/** Returns `quote` with the extras and the tax of `otherQuote`. */
export function replaceSurcharges(quote, otherQuote) {
  const surcharges = otherQuote.lines.filter(isSurcharge);
  return {
    ...quote,
    billAmount: sumAmounts([quote.totalPrice, ...surcharges.map((line) => line.amount)]),
    lines: [...quote.lines.filter((line) => !isSurcharge(line)), ...surcharges],
  };
}

/** Returns `quote` with `totalPrice`, a price that the user has typed or kept. */
export function replacePrice(quote, totalPrice) {
  if (Number(totalPrice) === Number(quote.totalPrice)) return quote;
  const lines = [{ kind: 'agreed_price', amount: totalPrice }];
  return replaceSurcharges({ ...quote, totalPrice, lines }, quote);
}

/** Returns the `title` and the `subtitle` of one of a quote's `lines`. */
export function describeQuoteLine(line, currency) {
  const title = i18n.t(`reservationForm.quote.lines.${line.kind}`);
  const describeAs = (kind) => describeBillLine({ ...line, kind }, { currency });
  switch (line.kind) {
    case 'nights':
    case 'agreed_nights':
      return { title, subtitle: describeAs('accommodation').subtitle };
    case 'extra_adults':
    case 'extra_children':
    case 'tourist_tax':
      return { title, subtitle: line.guestCount && describeAs('tourist_tax').subtitle };
    case 'stay_discount':
      return { title, subtitle: formatExactPercentage(line.pct) };
    case 'discount':
    case 'extra':
      return describeAs(line.kind);
    default:
      return { title };
  }
}
