import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../../components';
import { MAX_BAR_FONT_SCALE, radii, spacing, useTheme } from '../../../theme';

const TILES = [
  { listName: 'arrivals', icon: 'login', tint: 'blue' },
  { listName: 'departures', icon: 'logout', tint: 'amber' },
  { listName: 'inHouse', icon: 'bed', tint: 'green' },
];

export function CountTiles({ dashboard }) {
  return (
    <Row>
      {TILES.map((tile) => (
        <CountTile key={tile.listName} dashboard={dashboard} {...tile} />
      ))}
    </Row>
  );
}

function CountTile({ dashboard, listName, icon, tint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = useTheme().colors.tints[tint].background;
  const title = t(`dashboard.titles.${listName}`);
  const count = dashboard[listName].length;
  return (
    <Touchable
      aria-label={`${title}: ${count}`}
      onPress={() => navigation.navigate('DashboardList', { date: dashboard.date, listName })}
      style={[styles.tile, { backgroundColor }]}
    >
      <Row gap="xs" isSpread style={styles.figure}>
        <Text variant="figure" color={tint} numberOfLines={1} adjustsFontSizeToFit>
          {count}
        </Text>
        <Icon name={icon} color={tint} />
      </Row>
      <Text
        variant="label"
        color={tint}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
  figure: { paddingRight: spacing.sm },
});
