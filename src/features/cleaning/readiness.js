import { confirmAction } from '../../components';
import { i18n } from '../../i18n';

const APPEARANCES = {
  ready: { icon: 'check-circle', color: 'primary' },
  dirty: { icon: 'broom', color: 'textSecondary' },
  occupied: { icon: 'bed-outline', color: 'textSecondary' },
};

/** Returns the `unitReadiness` of `stay`, or null if the property does not show it. */
function getReadiness(stay, property) {
  return (property.showsCleaningStatus && stay.unitReadiness) || null;
}

/** Returns `{ icon, color, text }`, or null if there is nothing to say about the stay's unit. */
export function describeReadiness(stay, property) {
  const readiness = getReadiness(stay, property);
  return (
    readiness && { ...APPEARANCES[readiness], text: i18n.t(`cleaning.readiness.${readiness}`) }
  );
}

export function isUnitUnready(stay, property) {
  return ['dirty', 'occupied'].includes(getReadiness(stay, property));
}

/** Returns `{ unitId, unitName }` of tonight's unit. A Dashboard's stay has no `segments`. */
export function getCurrentUnit(stay, today) {
  return stay.segments?.find((segment) => today < segment.departure) ?? stay;
}

export function confirmUnreadyCheckIn(stay, today) {
  const { unitName } = getCurrentUnit(stay, today);
  return confirmAction({
    icon: APPEARANCES[stay.unitReadiness].icon,
    title: i18n.t(`cleaning.warning.${stay.unitReadiness}.title`, { unitName }),
    message: i18n.t(`cleaning.warning.${stay.unitReadiness}.message`),
    confirmLabel: i18n.t('cleaning.warning.confirm'),
  });
}
