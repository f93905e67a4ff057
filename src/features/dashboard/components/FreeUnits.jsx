import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, Icon, Row, Sheet, Text, Touchable } from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useIsOffline } from '../../../stores/connectionStore';
import { sizes, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';

// About as many characters as fit beside the row's title.
const MAX_NAMES_LENGTH = 26;
const UNAVAILABLE_USES = ['held', 'blocked', 'closed'];

/** Returns `{ use, units }` for each reason that makes a unit neither sold nor free. */
export function groupUnavailableUnits({ unavailableUnits }) {
  return UNAVAILABLE_USES.map((use) => ({
    use,
    units: unavailableUnits.filter((unit) => unit.use === use),
  })).filter(({ units }) => units.length > 0);
}

/** Returns the first unit, and the following ones while their names fit into `maxLength`. */
function pickNamedUnits(units, maxLength) {
  let length = 0;
  return units.filter(({ name }, index) => {
    length += name.length + ', '.length;
    return index === 0 || length <= maxLength;
  });
}

/** The units that are free on the Dashboard's night. Pressing one starts its booking. */
export function FreeUnits({ dashboard, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isCompact = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { date, freeUnits, unavailableUnits } = dashboard;
  const title = t(date === today ? 'dashboard.free.tonight' : 'dashboard.free.thatNight');
  const namedUnits = pickNamedUnits(freeUnits, isCompact ? 0 : MAX_NAMES_LENGTH);
  const unnamedCount = freeUnits.length - namedUnits.length;

  const getBookingProps = ({ id, name }) => ({
    'aria-label': t('dashboard.free.book', { unitName: name }),
    disabled: isOffline,
    onPress() {
      setIsSheetOpen(false);
      navigation.navigate('NewReservation', {
        unitId: id,
        arrival: date,
        departure: shiftDate(date, 1),
      });
    },
  });

  return (
    <Row gap="xs" style={styles.row}>
      <Text variant="secondary" color="textSecondary" style={styles.title}>
        {title}:{freeUnits.length === 0 && ` ${t('dashboard.free.none')}`}
      </Text>
      {namedUnits.map((unit) => (
        <Touchable key={unit.id} style={styles.unit} {...getBookingProps(unit)}>
          <Text variant="label" color={isOffline ? 'textSecondary' : 'primary'} isSingleLine>
            {unit === namedUnits.at(-1) ? unit.name : `${unit.name},`}
          </Text>
        </Touchable>
      ))}
      {freeUnits.length + unavailableUnits.length > 0 && (
        <Touchable
          aria-label={t('dashboard.free.showAll', { count: freeUnits.length })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.more}
        >
          {unnamedCount > 0 && (
            <Text variant="label" color="textSecondary">
              +{unnamedCount}
            </Text>
          )}
          <Icon name="chevron-right" />
        </Touchable>
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        subtitle={formatDate(date, 'weekdayDayMonth')}
      >
        <AllUnits dashboard={dashboard} getBookingProps={getBookingProps} />
      </Sheet>
    </Row>
  );
}

function AllUnits({ dashboard, getBookingProps }) {
  const { t } = useTranslation();
  const { freeUnits } = dashboard;
  return (
    <>
      {groupUnavailableUnits(dashboard).map(({ use, units }) => (
        <Column key={use}>
          <Text variant="label">{t(`dashboard.free.reasons.${use}`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {units.map(({ name }) => name).join(', ')}
          </Text>
        </Column>
      ))}
      <Column gap="xs">
        <Text variant="label">
          {t(freeUnits.length > 0 ? 'dashboard.free.hint' : 'dashboard.free.noneFree')}
        </Text>
        <Row isWrapping>
          {freeUnits.map((unit) => (
            <Chip key={unit.id} label={unit.name} leadingIcon="plus" {...getBookingProps(unit)} />
          ))}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingLeft: spacing.md },
  title: { flexShrink: 0 },
  unit: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  more: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
