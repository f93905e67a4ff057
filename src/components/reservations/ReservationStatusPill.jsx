import { useTranslation } from 'react-i18next';

import { StatusPill } from '../StatusPill';

const TINTS_BY_STATUS = {
  tentative: 'purple',
  confirmed: 'blue',
  checked_in: 'green',
  checked_out: 'grey',
  cancelled: 'red',
  no_show: 'amber',
};

export function ReservationStatusPill({ status, isCompact }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`reservations.status.${status}`)}
      tint={TINTS_BY_STATUS[status]}
      isCompact={isCompact}
    />
  );
}
