import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text } from '../../../components';
import { radii, spacing, useTheme } from '../../../theme';

const TILES = [
  { listName: 'arrivals', icon: 'login', tint: 'blue' },
  { listName: 'departures', icon: 'logout', tint: 'amber' },
  { listName: 'inHouse', icon: 'bed', tint: 'green' },
];

export function CountTiles({ dashboard }) {
  const { t } = useTranslation();
  const { tints } = useTheme().colors;
  return (
    <Row>
      {TILES.map(({ listName, icon, tint }) => (
        <Column
          key={listName}
          accessible
          isFlexible
          style={[styles.tile, { backgroundColor: tints[tint].background }]}
        >
          <Row isSpread>
            <Text variant="figure" color={tint}>
              {dashboard[listName].length}
            </Text>
            <Icon name={icon} size={22} color={tint} />
          </Row>
          <Text variant="label" color={tint} numberOfLines={1}>
            {t(`dashboard.${listName}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { padding: spacing.md, borderRadius: radii.control } });
