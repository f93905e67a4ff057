import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { useCardRowStyle } from '../ListCard';
import { Touchable } from '../Touchable';
import { describeReservation, ReservationSummary } from './ReservationSummary';

/**
 * The rows from one with `isFirst` to one with `isLast` form one card. `onLongPress` is optional,
 * and is called with the reservation.
 */
export function ReservationCard({
  reservation,
  timeZone,
  isFirst = true,
  isLast = true,
  onLongPress,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardStyle = useCardRowStyle({ isFirst, isLast });
  const longPressProps = onLongPress && {
    onLongPress: () => onLongPress(reservation),
    accessibilityActions: [{ name: 'longpress', label: t('reservations.showActions') }],
    onAccessibilityAction: () => onLongPress(reservation),
  };

  return (
    <Touchable
      aria-label={describeReservation(t, reservation, timeZone)}
      onPress={() => navigation.navigate('ReservationDetail', { reservationId: reservation.id })}
      style={[cardStyle, styles.row, isLast && styles.last]}
      {...longPressProps}
    >
      <ReservationSummary reservation={reservation} timeZone={timeZone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  last: { marginBottom: spacing.sm },
});
