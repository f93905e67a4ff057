import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { createStyles, radii, spacing } from '../../theme';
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
  const styles = useStyles();
  const longPressProps = onLongPress && {
    onLongPress: () => onLongPress(reservation),
    accessibilityActions: [{ name: 'longpress', label: t('reservations.showActions') }],
    onAccessibilityAction: () => onLongPress(reservation),
  };

  return (
    <Touchable
      aria-label={describeReservation(t, reservation, timeZone)}
      onPress={() => navigation.navigate('ReservationDetail', { reservationId: reservation.id })}
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
      {...longPressProps}
    >
      <ReservationSummary reservation={reservation} timeZone={timeZone} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
