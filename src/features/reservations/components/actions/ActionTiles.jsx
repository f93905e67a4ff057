import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, Row, Text, Touchable } from '../../../../components';
import { useIsOffline } from '../../../../stores/connectionStore';
import { MAX_BAR_FONT_SCALE } from '../../../../theme';
import { listActions, TILE_ACTION_NAMES } from '../../reservationActions';

export function ActionTiles({ reservation, actions }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const tileActions = listActions(reservation).filter(({ name }) =>
    TILE_ACTION_NAMES.includes(name),
  );

  return (
    <Row style={styles.row}>
      {tileActions.map(({ name, icon, tint, worksOffline }) => {
        const label = t(`reservations.actions.${name}`);
        const isDisabled = isOffline && !worksOffline;
        return (
          <Touchable
            key={name}
            aria-label={label}
            disabled={isDisabled}
            onPress={() => actions.runAction(name, reservation)}
            style={[styles.tile, isDisabled && styles.disabled]}
          >
            <IconTile icon={icon} tint={isDisabled ? 'grey' : tint} size={48} />
            <Text
              variant="captionStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', columnGap: 2, paddingVertical: 2 },
  tile: { flex: 1, alignItems: 'center', gap: 6 },
  disabled: { opacity: 0.5 },
});
