import { useTranslation } from 'react-i18next';

import { Notice, NoticeButton } from '../../../../components';
import { formatDate } from '../../../../utils/dateFormats';
import { OVERDUE_ICON } from '../../icons';

/** Names each guest of `unit` who should have left. `onOpen` takes the route parameters of one. */
export function OverdueNotice({ unit, onOpen }) {
  const { t } = useTranslation();
  return unit.overdueStays.map(({ reservationId, mainGuestName, departure }) => (
    <Notice
      key={reservationId}
      role="status"
      icon={OVERDUE_ICON}
      title={t('calendar.overdue.title', { guestName: mainGuestName })}
      message={t('reservations.detail.departureOverdue', { date: formatDate(departure) })}
    >
      <NoticeButton
        label={t('calendar.overdue.open')}
        color="red"
        onPress={() => onOpen({ reservationId })}
      />
    </Notice>
  ));
}
