import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, IconTile, Row, StatusPill, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { getUnitStatus } from '../unitStatus';

const ICONS_BY_TYPE = {
  room: 'bed-outline',
  apartment: 'office-building-outline',
  studio: 'sofa-single-outline',
  suite: 'bed-king-outline',
  house: 'home-outline',
  other: 'door',
};

export function UnitCard({ unit, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useCurrentProperty();
  const status = getUnitStatus(unit, today);
  const capacity = t('common.guestCount', { count: unit.maxGuests });
  return (
    <Card onPress={() => navigation.navigate('EditUnit', { unitId: unit.id })} style={styles.card}>
      <Row gap="md">
        <IconTile icon={ICONS_BY_TYPE[unit.type]} tint={unit.active ? 'green' : 'grey'} />
        <Column isFlexible>
          <Text variant="title" numberOfLines={2}>
            {unit.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {joinDetails(t(`unit.types.${unit.type}`), capacity)}
          </Text>
          {status && (
            <Row style={styles.status}>
              <StatusPill {...status} />
            </Row>
          )}
        </Column>
        <Column style={styles.price}>
          <Text variant="title" isTabular>
            {formatMoney(unit.basePrice, currency)}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('units.perNight')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, paddingVertical: spacing.md },
  status: { marginTop: spacing.xs },
  price: { alignItems: 'flex-end' },
});
