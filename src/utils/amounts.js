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

function countFractionDigits(amount) {
  return amount.split('.')[1]?.length ?? 0;
}

/** Adds decimal strings exactly. The result has the most fraction digits among them. */
export function sumAmounts(amounts) {
  const digitCount = Math.max(0, ...amounts.map(countFractionDigits));
  const factor = 10 ** digitCount;
  const minorUnits = amounts.reduce((sum, amount) => sum + Math.round(amount * factor), 0);
  return (minorUnits / factor).toFixed(digitCount);
}

/** Returns `amount` times `multiplier`, rounded to the fraction digits of `amount`. */
export function multiplyAmount(amount, multiplier) {
  const digitCount = countFractionDigits(amount);
  const factor = 10 ** digitCount;
  return (Math.round(Math.round(amount * factor) * multiplier) / factor).toFixed(digitCount);
}

export function negateAmount(amount) {
  return multiplyAmount(amount, -1);
}

/** Converts a stored percentage to editable text without padding: "9.50" gives "9.5". */
export function formatPercentageText(percentage) {
  return formatAmountText(String(Number(percentage)));
}
