import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, ListCard, ListRow, SectionHeader } from '../../../components';
import { spacing } from '../../../theme';
import { appendCountryFlag } from '../../../utils/countries';
import { formatDateRange } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { ReservationStatusPill } from '../../reservations/components/ReservationStatusPill';

/** Without `emptyState`, a section that has no reservations is hidden. */
export function StaySection({ title, reservations, emptyState }) {
  const navigation = useNavigation();
  if (reservations.length === 0 && !emptyState) return null;
  return (
    <>
      <SectionHeader title={title} style={styles.header} />
      <ListCard>
        {reservations.length === 0 && emptyState}
        {reservations.map((reservation) => (
          <ListRow
            key={reservation.id}
            leading={<Avatar name={reservation.mainGuestName} />}
            title={appendCountryFlag(reservation.mainGuestName, reservation.guestCountry)}
            subtitle={joinDetails(
              reservation.unitName,
              formatDateRange(reservation.arrival, reservation.departure),
            )}
            trailing={<ReservationStatusPill status={reservation.status} />}
            onPress={() =>
              navigation.navigate('ReservationDetail', { reservationId: reservation.id })
            }
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ header: { marginTop: spacing.xs } });
