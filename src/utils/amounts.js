import { formatNumber } from './numberFormats';

// These currencies have three fraction digits. In any other, "1.250" may be a grouped 1250.
const THREE_DIGIT_CURRENCIES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** Converts typed text ("80,50", "1 250.5") to a decimal string, or to null if it is no amount. */
export function parseAmountText(text, currency) {
  const match = /^(\d{1,9})(?:[.,](\d*))?$/.exec(text.replace(/\s/g, ''));
  if (!match) return null;
  const [, integerDigits, fractionDigits] = match;
  if (!fractionDigits) return integerDigits;
  const maxFractionLength = THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
  return fractionDigits.length <= maxFractionLength ? `${integerDigits}.${fractionDigits}` : null;
}

/** Converts a decimal string to editable text with the locale's decimal separator. */
export function formatAmountText(amount) {
  const decimalSeparator = formatNumber(0.5).charAt(1);
  return amount.replace('.', decimalSeparator);
}
