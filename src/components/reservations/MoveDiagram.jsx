import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { countDaysBetween } from '../../utils/dates';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** Draws the units of a reassignment before and after its moves. */
export function MoveDiagram({ alternative }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { moves, parts } = alternative;
  const staysBefore = moves.map((move) => ({
    ...move,
    unitId: move.previousUnitId,
    unitName: move.previousUnitName,
  }));
  const staysAfter = [parts[0], ...moves];
  const stays = [...staysAfter, ...staysBefore];
  const units = [...new Map(stays.map(({ unitId, unitName }) => [unitId, unitName]))];
  const dates = stays.flatMap(({ arrival, departure }) => [arrival, departure]).sort();
  const range = { start: dates[0], nightCount: countDaysBetween(dates[0], dates.at(-1)) };

  return (
    <Column aria-hidden gap="sm" style={styles.diagram}>
      {Object.entries({ before: staysBefore, after: staysAfter }).map(([name, shownStays]) => (
        <Column key={name} gap="xs">
          <Text variant="captionStrong">{t(`reservationForm.alternatives.${name}`)}</Text>
          {units.map(([unitId, unitName]) => (
            <UnitRow
              key={unitId}
              unitName={unitName}
              stays={shownStays.filter((stay) => stay.unitId === unitId)}
              range={range}
            />
          ))}
        </Column>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('reservationForm.alternatives.keepsDates')}
      </Text>
    </Column>
  );
}

function UnitRow({ unitName, stays, range }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getShare = (start, end) => `${(countDaysBetween(start, end) / range.nightCount) * 100}%`;
  return (
    <Row gap="sm">
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.unitName}>
        {unitName}
      </Text>
      <View style={styles.track}>
        {stays.map(({ reservationId, mainGuestName, arrival, departure }) => (
          <View
            key={arrival}
            style={[
              styles.bar,
              reservationId ? styles.movedBar : styles.newBar,
              { left: getShare(range.start, arrival), width: getShare(arrival, departure) },
            ]}
          >
            <Text
              variant="captionStrong"
              color={reservationId ? 'blue' : 'green'}
              numberOfLines={1}
            >
              {mainGuestName ?? t('reservationForm.alternatives.newStay')}
            </Text>
          </View>
        ))}
      </View>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  diagram: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  unitName: { width: '32%' },
  track: { flex: 1, height: 26, borderRadius: 6, backgroundColor: colors.surface },
  bar: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    borderWidth: 1,
    overflow: 'hidden',
  },
  movedBar: {
    borderColor: colors.tints.blue.foreground,
    backgroundColor: colors.tints.blue.background,
  },
  newBar: { borderColor: colors.primary, backgroundColor: colors.tints.green.background },
}));
