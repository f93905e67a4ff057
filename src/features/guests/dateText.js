// A date as it is typed: digits in the order of the user's locale, such as "14/03/1988".
import { isExists } from 'date-fns';

import { i18n } from '../../i18n';

const PROBE_DATE = new Date(2033, 10, 22);
const PROBE_DIGITS = { day: '22', month: '11', year: '2033' };

// Constructing an Intl.DateTimeFormat is slow on Hermes, and each keystroke needs the pattern.
const cachedPatterns = new Map();

function detectDatePattern(locale) {
  const options = { day: '2-digit', month: '2-digit', year: 'numeric' };
  const probeText = new Intl.DateTimeFormat(locale, options).format(PROBE_DATE);
  const getOffset = (partName) => probeText.indexOf(PROBE_DIGITS[partName]);
  return {
    partNames: Object.keys(PROBE_DIGITS).sort(
      (first, second) => getOffset(first) - getOffset(second),
    ),
    separator: /[./-]/.exec(probeText)?.[0] ?? '/',
  };
}

function getDatePattern() {
  const locale = i18n.language;
  if (!cachedPatterns.has(locale)) cachedPatterns.set(locale, detectDatePattern(locale));
  return cachedPatterns.get(locale);
}

function joinDateParts(getPart) {
  const { partNames, separator } = getDatePattern();
  return partNames.map(getPart).join(separator);
}

export function getDatePlaceholder() {
  return joinDateParts((partName) => i18n.t(`guestForm.datePlaceholder.${partName}`));
}

export function formatDateText(isoDate) {
  const [year, month, day] = isoDate.split('-');
  return joinDateParts((partName) => ({ year, month, day })[partName]);
}

/** Adds the separators that a number pad lacks: "14031" becomes "14/03/1". */
export function insertDateSeparators(text) {
  const { partNames, separator } = getDatePattern();
  const [firstLength, secondLength, thirdLength] = partNames.map(
    (partName) => PROBE_DIGITS[partName].length,
  );
  const [, first, firstGap, second, secondGap, third] = new RegExp(
    `^(\\d{0,${firstLength}})(\\D? *)(\\d{0,${secondLength}})(\\D? *)(\\d{0,${thirdLength}})`,
  ).exec(text.trimStart());
  if (third || secondGap) return [first, second, third].join(separator);
  if (second || firstGap) return [first, second].join(separator);
  return first;
}

/** Returns the ISO date, or null if `text` is incomplete or names a day that does not exist. */
export function parseDateText(text) {
  const { partNames, separator } = getDatePattern();
  const groups = text.split(separator);
  const { year, month, day } = Object.fromEntries(
    partNames.map((partName, index) => [partName, groups[index] ?? '']),
  );
  if (year.length !== 4 || !isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
