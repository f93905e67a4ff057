import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '../../../../components';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { useIsOffline } from '../../../../stores/connectionStore';
import { createStyles, radii, sizes, spacing } from '../../../../theme';
import { formatDate, formatNightCount, formatTimeOfDay } from '../../../../utils/dateFormats';

/** Arrival and departure with their times. `children` is an optional StayDatesButton. */
export function StayDates({ reservation, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { checkOutTime } = useCurrentProperty();
  const { arrival, departure, arrivalTime, isActive, status } = reservation;
  const isTimeExpected = arrivalTime && isActive && status !== 'checked_in';
  const nightCount = (
    <Text variant="caption" color="textMuted" isCentered>
      {formatNightCount(arrival, departure)}
    </Text>
  );
  return (
    <View style={[styles.panel, !isCompact && styles.widePanel]}>
      <Row isSpread gap="xs" style={!isCompact && styles.dates}>
        <Column accessible style={styles.date}>
          <Text variant="title">{formatDate(arrival, 'weekdayDayMonth')}</Text>
          <Text variant="caption" color={isTimeExpected ? 'blue' : 'textMuted'}>
            {isTimeExpected
              ? t('reservations.detail.arrivalTime', { time: formatTimeOfDay(arrivalTime) })
              : t('datePicker.stay.start')}
          </Text>
        </Column>
        {!isCompact && (
          <Column style={styles.length}>
            <Icon name="arrow-right" size={18} color="textMuted" />
            {nightCount}
          </Column>
        )}
        <Column accessible style={styles.date}>
          <Text variant="title">{formatDate(departure, 'weekdayDayMonth')}</Text>
          <Text variant="caption" color="textMuted">
            {isActive
              ? t('reservations.detail.departureTime', { time: formatTimeOfDay(checkOutTime) })
              : t('datePicker.stay.end')}
          </Text>
        </Column>
      </Row>
      {isCompact && nightCount}
      {children}
    </View>
  );
}

export function StayDatesButton({ label, price, ...props }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={price}
      disabled={isOffline}
      style={styles.button}
      {...props}
    >
      <Text variant="label" color={isOffline ? 'textMuted' : 'primary'}>
        {label}
      </Text>
      {price && (
        <Text variant="small" color="textSecondary" isTabular>
          {price}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    padding: 10,
    gap: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  widePanel: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1 },
  date: { flexShrink: 1 },
  length: { alignItems: 'center' },
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
