import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Text, Touchable } from '../../../../components';
import { useIsOffline } from '../../../../stores/connectionStore';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../../theme';
import { listActions } from '../../reservationActions';

/** A tile for each of the action `names` that `reservation` allows, followed by `children`. */
export function ActionTiles({ reservation, actions, names, children }) {
  const { t } = useTranslation();
  const actionsByName = new Map(listActions(reservation).map((action) => [action.name, action]));

  return (
    <Card style={styles.row}>
      {names
        .filter((name) => actionsByName.has(name))
        .map((name) => (
          <ActionTile
            key={name}
            icon={actionsByName.get(name).icon}
            label={t(`reservations.actions.${name}`)}
            color={name === 'cancel' ? 'danger' : undefined}
            requiresConnection={!actionsByName.get(name).worksOffline}
            onPress={() => actions.runAction(name, reservation)}
          />
        ))}
      {children}
    </Card>
  );
}

export function ActionTile({
  icon,
  label,
  color = 'primary',
  requiresConnection = false,
  disabled = false,
  ...props
}) {
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresConnection && isOffline);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.tile, isDisabled && styles.disabled]}
      {...props}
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
}

export function MoreTile({ onPress }) {
  const { t } = useTranslation();
  return (
    <ActionTile
      icon="dots-horizontal"
      label={t('reservations.detail.more')}
      aria-label={t('reservations.detail.moreActions')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, padding: spacing.xs },
  tile: {
    minWidth: sizes.touchTarget,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.5 },
});
