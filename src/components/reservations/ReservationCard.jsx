import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { describeReservation, ReservationSummary } from './ReservationSummary';

/** `onLongPress` is optional, and is called with the reservation. */
export function ReservationCard({ reservation, timeZone, onLongPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const longPressProps = onLongPress && {
    onLongPress: () => onLongPress(reservation),
    accessibilityActions: [{ name: 'longpress', label: t('reservations.showActions') }],
    onAccessibilityAction: () => onLongPress(reservation),
  };

  return (
    <Card
      aria-label={describeReservation(t, reservation, timeZone)}
      onPress={() => navigation.navigate('ReservationDetail', { reservationId: reservation.id })}
      style={styles.card}
      {...longPressProps}
    >
      <ReservationSummary reservation={reservation} timeZone={timeZone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingHorizontal: 14, paddingVertical: 10 },
});
