import { i18n } from '../../i18n';
import { formatNumber, roundHalfUp } from '../../utils/numberFormats';
import { getInitials } from '../../utils/text';

const ABBREVIATIONS = [
  { key: 'millions', divisor: 1_000_000 },
  { key: 'thousands', divisor: 1_000 },
];

function formatDigits(value, fractionDigits) {
  return formatNumber(roundHalfUp(value, fractionDigits), {
    useGrouping: false,
    minimumFractionDigits: Number.isInteger(value) ? 0 : fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** Returns the most exact form of `price` within `maxLength` characters: "80.50", "81", "1.3M". */
export function formatCellPrice(price, maxLength) {
  const amount = Number(price);
  const exactText = formatDigits(amount, 2);
  if (exactText.length <= maxLength) return exactText;

  const abbreviatedTexts = ABBREVIATIONS.filter(({ divisor }) => amount >= divisor).flatMap(
    ({ key, divisor }) =>
      [1, 0].map((fractionDigits) =>
        i18n.t(`calendar.${key}`, { amount: formatDigits(amount / divisor, fractionDigits) }),
      ),
  );
  const texts = [formatDigits(amount, 0), ...abbreviatedTexts];
  return texts.find((text) => text.length <= maxLength) ?? '…';
}

// If fewer characters of the last name fit, the label shows the initials.
const MIN_LAST_NAME_LENGTH = 5;

/** Returns the full name if it has at most `maxLength` characters, else the last name or initials. */
export function shortenGuestName(name, maxLength) {
  if (name.length <= maxLength) return name;
  return maxLength >= MIN_LAST_NAME_LENGTH ? name.split(/\s+/).at(-1) : getInitials(name);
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
