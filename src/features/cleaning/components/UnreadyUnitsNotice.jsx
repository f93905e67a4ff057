import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { getCurrentUnit, isUnitUnready } from '../readiness';

/** Warns before a check-in of `reservations`. It renders nothing if all their units are ready. */
export function UnreadyUnitsNotice({ reservations }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const today = useToday();
  const unitNames = reservations
    .filter((reservation) => isUnitUnready(reservation, property))
    .map((reservation) => getCurrentUnit(reservation, today).unitName);
  if (unitNames.length === 0) return null;
  const message = t('cleaning.warning.units', { unitNames: unitNames.join(', ') });
  return <Notice tint="amber" icon="broom" message={message} />;
}
