import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Text, Touchable } from '../../../../components';
import { useIsOffline } from '../../../../stores/connectionStore';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../../theme';
import { listActions, TILE_ACTION_NAMES } from '../../reservationActions';

export function ActionTiles({ reservation, actions }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const tileActions = listActions(reservation).filter(({ name }) =>
    TILE_ACTION_NAMES.includes(name),
  );

  return (
    <Card style={styles.row}>
      {tileActions.map(({ name, icon, worksOffline }) => {
        const label = t(`reservations.actions.${name}`);
        const isDisabled = isOffline && !worksOffline;
        const color = name === 'cancel' ? 'danger' : 'primary';
        return (
          <Touchable
            key={name}
            aria-label={label}
            disabled={isDisabled}
            onPress={() => actions.runAction(name, reservation)}
            style={[styles.tile, isDisabled && styles.disabled]}
          >
            <Icon name={icon} size={24} color={color} />
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, padding: spacing.xs },
  tile: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  disabled: { opacity: 0.5 },
});
