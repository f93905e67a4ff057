import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../../components';
import { playSelectionHaptic } from '../../../device/haptics';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { MAX_BAR_FONT_SCALE, radii, spacing, useTheme } from '../../../theme';

const TILES = [
  { listName: 'arrivals', icon: 'login', tint: 'blue' },
  { listName: 'departures', icon: 'logout', tint: 'amber' },
  { listName: 'inHouse', icon: 'bed', tint: 'green' },
  { listName: 'newestReservations', icon: 'creation', tint: 'purple' },
];
const BORDER_WIDTH = 2;
const POINTER_SIZE = 6;

/** The count of each list. The selected tile points at its list below. */
export function ListTiles({ dashboard, selectedListName, onSelect }) {
  const { t } = useTranslation();
  const { tints } = useTheme().colors;
  const isCompact = useIsCompactLayout();

  function selectList(listName) {
    playSelectionHaptic();
    onSelect(listName);
  }

  return (
    <View role="radiogroup" aria-label={t('dashboard.lists')} style={styles.tiles}>
      {TILES.map(({ listName, icon, tint }) => {
        const { background, foreground } = tints[tint];
        const isSelected = listName === selectedListName;
        const title = t(`dashboard.tiles.${listName}`);
        const count = dashboard[listName].length;
        return (
          <Touchable
            key={listName}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${title}: ${count}`}
            onPress={() => selectList(listName)}
            style={[
              styles.tile,
              isCompact && styles.compactTile,
              { backgroundColor: background, borderColor: isSelected ? foreground : background },
            ]}
          >
            <Row gap="xs" isSpread>
              <Text variant="figure" color={tint} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {count}
              </Text>
              <Icon name={icon} size={17} color={tint} />
            </Row>
            <Text
              variant="captionStrong"
              color={tint}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {title}
            </Text>
            {isSelected && !isCompact && (
              <View style={[styles.pointer, { borderTopColor: foreground }]} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    paddingHorizontal: spacing.sm - 1,
    paddingTop: 3,
    paddingBottom: 6,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.control,
  },
  compactTile: { flexBasis: '40%' },
  pointer: {
    position: 'absolute',
    bottom: -POINTER_SIZE - BORDER_WIDTH,
    alignSelf: 'center',
    borderTopWidth: POINTER_SIZE,
    borderLeftWidth: POINTER_SIZE,
    borderRightWidth: POINTER_SIZE,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
