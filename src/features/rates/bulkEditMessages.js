import { formatRange } from './dateRanges';
import { i18n } from '../../i18n';
import { formatExactPercentage, formatMoney, formatWholeMoney } from '../../utils/numberFormats';
import { joinDetails } from '../../utils/text';

const MAX_LISTED_ITEM_COUNT = 3;
const RESTRICTION_FIELDS = ['open', 'minStay', 'closedToArrival', 'closedToDeparture'];

function listFirstItems(texts) {
  if (texts.length <= MAX_LISTED_ITEM_COUNT) return texts.join(', ');
  const listedTexts = texts.slice(0, MAX_LISTED_ITEM_COUNT - 1);
  const count = texts.length - listedTexts.length;
  return i18n.t('bulkEdit.moreItems', { names: listedTexts.join(', '), count });
}

/** Names the first of the `units` in `unitIds`: "Room 1, Room 2 and 10 more". */
export function describeUnits(unitIds, units) {
  return listFirstItems(units.filter((unit) => unitIds.includes(unit.id)).map((unit) => unit.name));
}

export function describeRanges(ranges) {
  return listFirstItems(ranges.map(formatRange));
}

/** Omits a minor unit of zero: "€85", "€123.25". */
export function formatPrice(amount, currency) {
  return (Number.isInteger(Number(amount)) ? formatWholeMoney : formatMoney)(amount, currency);
}

/** Describes the price's part of a request's `changes`. It is empty if the price stays. */
export function describePriceChange(changes, currency) {
  const { price, priceChangePct, priceChangeAmount, copyLastYearPrices, roundTo } = changes;
  if (price === null) return i18n.t('bulkEdit.basePrice');
  if (price !== undefined) return i18n.t('bulkEdit.setTo', { price: formatPrice(price, currency) });

  const signedValue = Number(priceChangePct ?? priceChangeAmount ?? 0);
  const difference = priceChangePct
    ? formatExactPercentage(Math.abs(signedValue))
    : formatPrice(Math.abs(signedValue), currency);
  return joinDetails(
    copyLastYearPrices && i18n.t('bulkEdit.copiedPrices'),
    signedValue !== 0 &&
      i18n.t(`bulkEdit.${signedValue < 0 ? 'loweredBy' : 'raisedBy'}`, { difference }),
    roundTo && i18n.t('bulkEdit.roundedTo', { step: formatPrice(roundTo, currency) }),
  );
}

function describeRestriction(field, value) {
  if (field !== 'minStay') return i18n.t(`bulkEdit.values.${field}.${value ?? field === 'open'}`);
  return value > 1 ? i18n.t('bulkEdit.minNights', { count: value }) : i18n.t('bulkEdit.noMinimum');
}

/** Describes the restrictions of a request's `changes`, in which null stands for the default. */
export function describeRestrictions(changes) {
  const fields = RESTRICTION_FIELDS.filter((field) => changes[field] !== undefined);
  return joinDetails(
    changes.copyLastYearRestrictions && i18n.t('bulkEdit.copiedRestrictions'),
    ...fields.map((field) => describeRestriction(field, changes[field])),
  );
}

export function describeChanges(changes, currency) {
  return joinDetails(describePriceChange(changes, currency), describeRestrictions(changes));
}
