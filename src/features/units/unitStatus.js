import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dateFormats';

/** Returns `{ label, tint }`, or null for a unit that is in service from `today` on. */
export function getUnitStatus({ active, firstServiceDate, deactivationDate }, today) {
  if (deactivationDate && deactivationDate > today) {
    const date = formatDate(deactivationDate);
    return { label: i18n.t('units.inactiveFrom', { date }), tint: 'amber' };
  }
  // `active` can be from a response that was cached before `deactivationDate`.
  if (!active || deactivationDate) return { label: i18n.t('units.inactive'), tint: 'grey' };
  if (firstServiceDate && firstServiceDate > today) {
    const date = formatDate(firstServiceDate);
    return { label: i18n.t('units.startsOn', { date }), tint: 'blue' };
  }
  return null;
}
