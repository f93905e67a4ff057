import { i18n } from '../../i18n';
import { formatNumber } from '../../utils/numberFormats';
import { getInitials } from '../../utils/text';

// Of Inter SemiBold, in em. Measuring each label would take a layout pass.
const CHARACTER_WIDTHS = new Map(
  [
    [" .,:'’·Iijl", 0.27],
    ['1frt-', 0.4],
    ['023456789', 0.64],
    ['mwMW…', 0.9],
  ].flatMap(([characters, width]) => [...characters].map((character) => [character, width])),
);
const LOWERCASE_WIDTH = 0.58;
const UPPERCASE_WIDTH = 0.7;

export function estimateTextWidth(text, fontSize) {
  let width = 0;
  for (const character of text) {
    const isLowercase = character !== character.toUpperCase();
    width += CHARACTER_WIDTHS.get(character) ?? (isLowercase ? LOWERCASE_WIDTH : UPPERCASE_WIDTH);
  }
  return width * fontSize;
}

const MAX_PRICE_LINE_COUNT = 3;

/**
 * Returns the exact `price` as lines of at most `maxLength` digits: ["188.50"], ["188", ".50"] or
 * ["12,", "400"]. A whole amount has no decimals. One that needs too many lines is ["…"].
 */
export function formatCellPrice(price, maxLength) {
  const fractionDigits = Number.isInteger(Number(price)) ? 0 : price.split('.')[1].length;
  const text = formatNumber(price, { useGrouping: false, minimumFractionDigits: fractionDigits });
  if (text.length <= maxLength) return [text];

  const [wholeText, ...fractionLines] = text.match(/^\d+|\D\d+/g);
  const wholeLines = wholeText.length <= maxLength ? [wholeText] : wrapDigits(wholeText, maxLength);
  const lines = [...wholeLines, ...fractionLines];
  return lines.length <= MAX_PRICE_LINE_COUNT ? lines : ['…'];
}

function wrapDigits(digits, maxLength) {
  const lines = [''];
  for (const digitGroup of formatNumber(digits).match(/\d+\D?/g)) {
    if (lines.at(-1).length + digitGroup.length > maxLength + 1) lines.push('');
    lines[lines.length - 1] += digitGroup;
  }
  return lines;
}

// If less of the last name fits, the label shows the initials.
const MIN_LAST_NAME_LENGTH = 6;

/** Returns the full name, the last name, its initials or "": the first that `fits` accepts. */
export function shortenGuestName(name, fits) {
  if (fits(name)) return name;
  const lastName = name.split(/\s+/).at(-1);
  if (fits(lastName) || fits(`${lastName.slice(0, MIN_LAST_NAME_LENGTH - 1)}…`)) return lastName;
  return [getInitials(name), getInitials(lastName)].find(fits) ?? '';
}

/** Returns a phrase for each restriction of a cell. */
export function listRestrictionLabels({ open, minStay, closedToArrival, closedToDeparture }) {
  return [
    !open && i18n.t('calendar.restrictions.closed'),
    minStay > 1 && i18n.t('calendar.restrictions.minStayNights', { count: minStay }),
    closedToArrival && i18n.t('calendar.restrictions.closedToArrival'),
    closedToDeparture && i18n.t('calendar.restrictions.closedToDeparture'),
  ].filter(Boolean);
}
