import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { playErrorHaptic, playSuccessHaptic } from '../device/haptics';
import { useIsRelocked, useSessionStore } from '../stores/sessionStore';
import { createStyles, radii, shadows, spacing } from '../theme';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { getErrorMessage, isUnknownOutcome } from '../utils/errorMessages';

// Clears the tab bar or a bottom bar.
const BOTTOM_OFFSET = 92;

const TOAST_RENDERERS = {
  success: ({ text1, props }) => (
    <ToastCard icon="check" tint="green" message={text1} action={props.action} />
  ),
  info: ({ text1 }) => <ToastCard icon="information-variant" tint="blue" message={text1} />,
  warning: ({ text1 }) => <ToastCard icon="help" tint="amber" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="exclamation-thick" tint="red" message={text1} />,
};

// The arguments of the last `showToast` call behind the lock screen.
let deferredToastArguments = null;

function showToast(type, message, visibilityTime, action) {
  if (useSessionStore.getState().isRelocked) {
    deferredToastArguments = [type, message, visibilityTime];
    return;
  }
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function clearDeferredToast() {
  deferredToastArguments = null;
}

/** The optional `action`, `{ label, onPress }`, adds a button, and time to press it. */
export function showSuccessToast(message, action) {
  playSuccessHaptic();
  showToast('success', message, action ? 6000 : 2500, action);
}

export function showInfoToast(message) {
  showToast('info', message, 5000);
}

export function showErrorToast(message) {
  playErrorHaptic();
  showToast('error', message, 5000);
}

export function showToastForError(error) {
  playErrorHaptic();
  showToast(isUnknownOutcome(error) ? 'warning' : 'error', getErrorMessage(error), 5000);
}

/** Displays the toasts. It is mounted once, at the root. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isRelocked = useIsRelocked();

  // A sign-out remounts ToastHost, and must not reveal the toast.
  useEffect(() => clearDeferredToast, []);

  useEffect(() => {
    if (isRelocked || !deferredToastArguments) return;
    showToast(...deferredToastArguments);
    clearDeferredToast();
  }, [isRelocked]);

  // A toast can name a guest, and would be drawn above the lock screen.
  if (isRelocked) return null;
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      // The library avoids the keyboard only on iOS, so ToastCard does it instead.
      avoidKeyboard={false}
    />
  );
}

function ToastCard({ icon, tint, message, action }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, action && styles.interactive]}
    >
      <Row gap="md" style={styles.card}>
        <IconTile icon={icon} tint={tint} size={30} isRound />
        <Text variant="title">{message}</Text>
        {action && (
          <TextButton label={action.label} isInline onPress={runAction} style={styles.action} />
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  container: { maxWidth: '92%', pointerEvents: 'none' },
  interactive: { pointerEvents: 'auto' },
  action: { flexShrink: 0 },
  card: {
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));
