import { i18n } from '../../i18n';
import { formatExactPercentage, formatMoney } from '../../utils/numberFormats';

const MAX_LISTED_UNIT_COUNT = 3;

/** Names the first of the `units` in `unitIds`: "Room 1, Room 2, Room 3 and 9 more". */
export function describeUnits(unitIds, units) {
  const names = units.filter((unit) => unitIds.includes(unit.id)).map((unit) => unit.name);
  const listedNames = names.slice(0, MAX_LISTED_UNIT_COUNT).join(', ');
  const count = names.length - MAX_LISTED_UNIT_COUNT;
  return count > 0 ? i18n.t('bulkEdit.moreUnits', { names: listedNames, count }) : listedNames;
}

function describeRelativeChange(signedValue, difference) {
  return i18n.t(signedValue < 0 ? 'bulkEdit.loweredBy' : 'bulkEdit.raisedBy', { difference });
}

/** Describes the `value` of one `field` of a request's `changes`. */
export function describeChange(field, value, currency) {
  switch (field) {
    case 'price':
      return value === null ? i18n.t('bulkEdit.basePrice') : formatMoney(value, currency);
    case 'priceChangePct':
      return describeRelativeChange(value, formatExactPercentage(Math.abs(value)));
    case 'priceChangeAmount':
      return describeRelativeChange(value, formatMoney(Math.abs(value), currency));
    case 'minStay':
      return i18n.t('common.nightCount', { count: value });
    default:
      return i18n.t(`bulkEdit.values.${field}.${value}`);
  }
}
