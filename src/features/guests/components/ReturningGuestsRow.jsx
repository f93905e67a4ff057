import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';
import { useReturningGuestsQuery } from '../../../queries/guests';
import { useIsOffline } from '../../../stores/connectionStore';
import { canAddGuest } from '../../../utils/guestList';

const MAX_NAME_COUNT = 4;

/** Returns the people from earlier stays whom the ReservationDetail `reservation` can still list. */
export function useOfferedGuests(reservation) {
  const isOffline = useIsOffline();
  const enabled =
    reservation.stayNumber > 1 && reservation.isActive && canAddGuest(reservation) && !isOffline;
  const { data: guests } = useReturningGuestsQuery(reservation.id, { enabled });
  return (enabled && guests) || [];
}

export function ReturningGuestsRow({ guests, iconSize, onPress }) {
  const { t } = useTranslation();
  const names = guests.slice(0, MAX_NAME_COUNT).map(({ firstName }) => firstName);
  if (guests.length > MAX_NAME_COUNT) names.push('…');
  return (
    <ListRow
      leading={<IconTile icon="history" tint="purple" size={iconSize} />}
      title={t('returningGuests.offer')}
      subtitle={names.join(', ')}
      onPress={onPress}
    />
  );
}
