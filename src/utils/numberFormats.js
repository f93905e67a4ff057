import { i18n } from '../i18n';

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format an amount per row.
const cachedFormats = new Map();

export function formatNumber(value, options = {}) {
  const cacheKey = `${i18n.language} ${JSON.stringify(options)}`;
  if (!cachedFormats.has(cacheKey)) {
    cachedFormats.set(cacheKey, new Intl.NumberFormat(i18n.language, options));
  }
  return cachedFormats.get(cacheKey).format(Number(value));
}

/** Intl.NumberFormat cannot do the rounding, because Hermes on iOS rounds half to even. */
export function roundHalfUp(value, fractionDigits) {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}

/** Formats a decimal string: "€670.00". `options` are those of Intl.NumberFormat. */
export function formatMoney(amount, currency, options = {}) {
  return formatNumber(amount, { style: 'currency', currency, ...options });
}

/** Formats an amount without its minor unit: "€670". */
export function formatWholeMoney(amount, currency) {
  return formatMoney(roundHalfUp(amount, 0), currency, {
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
}

/** Formats a value from 0 to 100: "73.3%". */
export function formatPercentage(percentage, fractionDigits = 1) {
  return formatNumber(roundHalfUp(percentage, fractionDigits) / 100, {
    style: 'percent',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Formats a percentage that a user has entered, without padding: "15%", "17.25%". */
export function formatExactPercentage(percentage) {
  return formatNumber(percentage / 100, { style: 'percent', maximumFractionDigits: 2 });
}

// Hermes on iOS has no NumberFormat.formatToParts.
export function getCurrencySymbol(currency) {
  return formatWholeMoney(0, currency).replace(/[\d\s]/g, '');
}

/** Formats a party as its adults and children: "2" or "2 + 1". */
export function formatParty({ adults, children }) {
  return children > 0 ? `${adults} + ${children}` : String(adults);
}
