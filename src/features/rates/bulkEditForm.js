import { z } from 'zod';

import { WEEKDAY_PRESETS } from './weekdays';
import { i18n } from '../../i18n';
import { parseAmountText } from '../../utils/amounts';
import { countDaysBetween, shiftDate } from '../../utils/dates';

export const MAX_DAY_COUNT = 366;
const MAX_PERCENTAGES = { increase: 1000, decrease: 99 };

/** A null `priceMode` or restriction means that the field is not changed. */
export function getBulkEditValues({
  unitIds,
  from,
  to = shiftDate(from, 6),
  weekdays = WEEKDAY_PRESETS.all,
}) {
  return {
    unitIds,
    from,
    to,
    weekdays,
    priceMode: null,
    relativePriceField: 'priceChangePct',
    // The typed texts, keyed by the field names of the server's `fieldErrors`.
    changes: { price: '', priceChangePct: '', priceChangeAmount: '' },
    restrictions: { open: null, minStay: null, closedToArrival: null, closedToDeparture: null },
  };
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function isPeriodTooLong({ from, to }) {
  return countDaysBetween(from, to) + 1 > MAX_DAY_COUNT;
}

/** Returns why the selection cannot be previewed, as a key of `bulkEdit.selectionErrors`. */
export function findSelectionError(values) {
  if (values.unitIds.length === 0) return 'noUnits';
  if (values.weekdays.length === 0) return 'noWeekdays';
  return isPeriodTooLong(values) ? 'periodTooLong' : null;
}

function getChangedRestrictions({ restrictions }) {
  return Object.fromEntries(Object.entries(restrictions).filter(([, value]) => value !== null));
}

export function hasChanges(values) {
  return values.priceMode !== null || Object.keys(getChangedRestrictions(values)).length > 0;
}

/** Returns the key of `changes` that holds the typed price. */
function getPriceField({ priceMode, relativePriceField }) {
  return priceMode === 'fixed' ? 'price' : relativePriceField;
}

/** Returns `{ change }`, the price's part of the request's `changes`, or `{ errorMessage }`. */
export function parsePriceChange(values, currency) {
  const { priceMode } = values;
  if (priceMode === null) return { change: {} };
  if (priceMode === 'base') return { change: { price: null } };

  const field = getPriceField(values);
  const isPercentage = field === 'priceChangePct';
  const number = parseAmountText(values.changes[field], isPercentage ? undefined : currency);
  const max = MAX_PERCENTAGES[priceMode];
  if (isPercentage && (number === null || Number(number) > max)) {
    return { errorMessage: i18n.t('fieldErrors.invalidPriceChangePct', { max }) };
  }
  if (number === null) return { errorMessage: i18n.t('fieldErrors.invalidAmount') };
  return { change: { [field]: priceMode === 'decrease' ? `-${number}` : number } };
}

/** Outputs a BulkEditRequest without its `propertyId`. */
export function createBulkEditSchema(currency) {
  return z.transform((values, context) => {
    const { change, errorMessage } = parsePriceChange(values, currency);
    if (errorMessage) {
      const path = ['changes', getPriceField(values)];
      context.issues.push({ code: 'custom', input: values, path, message: errorMessage });
      return z.NEVER;
    }
    const { unitIds, from, to, weekdays } = values;
    return {
      unitIds,
      from,
      to,
      weekdays,
      changes: { ...change, ...getChangedRestrictions(values) },
    };
  });
}
