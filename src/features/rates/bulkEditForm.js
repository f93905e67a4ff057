import { z } from 'zod';

import { countRangeDays, mergeRanges } from './dateRanges';
import { WEEKDAY_PRESETS } from './weekdays';
import { i18n } from '../../i18n';
import { parseAmountText } from '../../utils/amounts';

const MAX_DAY_COUNT = 366;
const MAX_RANGE_COUNT = 60;
const MAX_INCREASE_PCT = 1000;
const MAX_DECREASE_PCT = 99;

/** `field` is the key of the request's `changes` that takes the typed number. */
export const PRICE_MODES = {
  fixed: { field: 'price' },
  increasePct: { field: 'priceChangePct' },
  increaseAmount: { field: 'priceChangeAmount' },
  decreasePct: { field: 'priceChangePct', isNegative: true },
  decreaseAmount: { field: 'priceChangeAmount', isNegative: true },
  lastYearPlus: { field: 'priceChangePct', isCopy: true },
  lastYearMinus: { field: 'priceChangePct', isCopy: true, isNegative: true },
  base: {},
};

/** An empty price text, like a null restriction, means that the field is not changed. */
export function getBulkEditValues({
  unitIds,
  ranges = [],
  weekdays = WEEKDAY_PRESETS.all,
  priceMode = 'fixed',
  roundTo = null,
}) {
  return {
    unitIds,
    ranges: mergeRanges(ranges),
    weekdays,
    priceMode,
    roundTo,
    copiesRestrictions: true,
    // The typed texts, keyed by the field names of the server's `fieldErrors`.
    changes: { price: '', priceChangePct: '', priceChangeAmount: '' },
    restrictions: { open: null, minStay: null, closedToArrival: null, closedToDeparture: null },
  };
}

/** Keeps what the next season usually shares. A mode that changes prices by itself is not kept. */
export function getNextEditValues({ unitIds, weekdays, priceMode, roundTo }) {
  const isKept = priceMode !== 'base' && !PRICE_MODES[priceMode].isCopy;
  return getBulkEditValues({ unitIds, weekdays, ...(isKept && { priceMode, roundTo }) });
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns why `ranges` are more than one edit takes, as a key of `bulkEdit.rangeErrors`. */
export function findRangeError(ranges) {
  if (ranges.length > MAX_RANGE_COUNT) return 'tooManyRanges';
  return countRangeDays(ranges) > MAX_DAY_COUNT ? 'periodTooLong' : null;
}

export function describeRangeError(ranges) {
  const error = findRangeError(ranges);
  const limits = { maxDayCount: MAX_DAY_COUNT, maxRangeCount: MAX_RANGE_COUNT };
  return error && i18n.t(`bulkEdit.rangeErrors.${error}`, limits);
}

/** Returns why the selection cannot be previewed, as a key of `bulkEdit.selectionErrors`. */
export function findSelectionError({ unitIds, ranges, weekdays }) {
  if (unitIds.length === 0) return 'noUnits';
  if (ranges.length === 0) return 'noDates';
  if (weekdays.length === 0) return 'noWeekdays';
  return findRangeError(ranges) && 'periodTooLong';
}

export function isRoundable(priceMode) {
  return priceMode !== 'fixed' && priceMode !== 'base';
}

/** Returns the restrictions' part of the request's `changes`. */
export function getRestrictionChanges({ priceMode, copiesRestrictions, restrictions }) {
  return {
    ...(PRICE_MODES[priceMode].isCopy && copiesRestrictions && { copyLastYearRestrictions: true }),
    ...Object.fromEntries(Object.entries(restrictions).filter(([, value]) => value !== null)),
  };
}

function hasPriceInput({ priceMode, changes }) {
  const { field, isCopy } = PRICE_MODES[priceMode];
  return !field || isCopy || changes[field].trim() !== '';
}

export function hasChanges(values) {
  return hasPriceInput(values) || Object.keys(getRestrictionChanges(values)).length > 0;
}

/** Returns `{ change }`, the price's part of the request's `changes`, or `{ errorMessage }`. */
export function parsePriceChange(values, currency) {
  const { priceMode, roundTo } = values;
  const { field, isCopy, isNegative } = PRICE_MODES[priceMode];
  if (!hasPriceInput(values)) return { change: {} };
  if (!field) return { change: { price: null } };

  const options = {
    ...(isCopy && { copyLastYearPrices: true }),
    ...(roundTo && isRoundable(priceMode) && { roundTo }),
  };
  const text = values.changes[field].trim();
  if (text === '') return { change: options };

  const isPercentage = field === 'priceChangePct';
  const number = parseAmountText(text, isPercentage ? undefined : currency);
  const max = isNegative ? MAX_DECREASE_PCT : MAX_INCREASE_PCT;
  if (isPercentage && (number === null || Number(number) > max)) {
    return { errorMessage: i18n.t('fieldErrors.invalidPriceChangePct', { max }) };
  }
  if (number === null) return { errorMessage: i18n.t('fieldErrors.invalidAmount') };
  return { change: { ...options, [field]: isNegative ? `-${number}` : number } };
}

/** Outputs a BulkEditRequest without its `propertyId`. */
export function createBulkEditSchema(currency) {
  return z.transform((values, context) => {
    const { unitIds, ranges, weekdays, priceMode } = values;
    const { change, errorMessage } = parsePriceChange(values, currency);
    if (errorMessage) {
      const path = ['changes', PRICE_MODES[priceMode].field];
      context.issues.push({ code: 'custom', input: values, path, message: errorMessage });
      return z.NEVER;
    }
    const changes = { ...change, ...getRestrictionChanges(values) };
    return { unitIds, ranges, weekdays, changes };
  });
}
