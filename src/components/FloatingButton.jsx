import { useIsOffline } from '../stores/connectionStore';
import { createStyles, radii, shadows, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

/** The "+" of a screen. It is disabled while offline. */
export function FloatingButton({ label, onPress }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <Touchable
      aria-label={label}
      disabled={isOffline}
      onPress={onPress}
      style={[styles.button, isOffline ? styles.disabled : styles.enabled]}
    >
      <Icon name="plus" size={28} color={isOffline ? 'textMuted' : 'onPrimary'} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  enabled: { backgroundColor: colors.primary, boxShadow: shadows.floating },
  disabled: { backgroundColor: colors.tints.grey.background },
}));
