import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '../../../../components';
import { hasOnlineCheckIn } from '../../reservationActions';

/** Leads to the review of an online check-in, while one waits. */
export function OnlineCheckInRow({ reservation, actions }) {
  const { t } = useTranslation();
  if (!hasOnlineCheckIn(reservation)) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="account-check-outline" tint="blue" />}
        title={t('onlineCheckIn.waiting', { count: reservation.submittedGuestCount })}
        subtitle={t('onlineCheckIn.waitingHint')}
        onPress={() => actions.runAction('review_check_in', reservation)}
      />
    </ListCard>
  );
}
