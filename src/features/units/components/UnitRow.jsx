import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AccessoryRow,
  Column,
  IconTile,
  Row,
  RowValue,
  StatusPill,
  Text,
  Touchable,
  useCardRowStyle,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { getUnitStatus } from '../unitStatus';

const MIN_NAME_WIDTH = 76;
const ICONS_BY_TYPE = {
  room: 'bed-outline',
  apartment: 'office-building-outline',
  studio: 'sofa-single-outline',
  suite: 'bed-king-outline',
  house: 'home-outline',
  other: 'door',
};

export function UnitRow({ unit, today, isFirst, isLast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useCurrentProperty();
  const isCompact = useIsCompactLayout();
  const cardRowStyle = useCardRowStyle({ isFirst, isLast });
  const status = getUnitStatus(unit, today);
  const capacity = t('common.guestCount', { count: unit.maxGuests });
  const price = <RowValue value={formatMoney(unit.basePrice, currency)} />;
  return (
    <Touchable
      onPress={() => navigation.navigate('EditUnit', { unitId: unit.id })}
      style={[cardRowStyle, styles.row]}
    >
      <Row gap="md">
        <IconTile icon={ICONS_BY_TYPE[unit.type]} tint={unit.active ? 'green' : 'grey'} />
        <Column isFlexible>
          <AccessoryRow accessory={price} minTextWidth={MIN_NAME_WIDTH}>
            <Text variant="title">{unit.name}</Text>
          </AccessoryRow>
          <Row isSpread>
            <Text variant="secondary" color="textSecondary">
              {joinDetails(t(`unit.types.${unit.type}`), capacity)}
            </Text>
            {!isCompact && (
              <Text variant="caption" color="textMuted">
                {t('units.perNight')}
              </Text>
            )}
          </Row>
          {unit.includedGuests > 0 && unit.includedGuests < unit.maxGuests && (
            <Text variant="caption" color="textMuted">
              {t('units.party.summary', {
                count: unit.includedGuests,
                adultPrice: formatMoney(unit.extraAdultPrice, currency),
                childPrice: formatMoney(unit.extraChildPrice, currency),
              })}
            </Text>
          )}
          {status && (
            <Row style={styles.status}>
              <StatusPill {...status} />
            </Row>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  status: { marginTop: spacing.xs },
});
