import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, ScrollView } from 'react-native';
import { create } from 'zustand';

import { useIsRelocked } from '../stores/sessionStore';
import { createStyles, radii, shadows, spacing } from '../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

const IOS_DISMISSAL_DURATION_MS = 450;

// `request` outlives `isOpen`, so that the dialog keeps its text while it fades out.
const useDialogStore = create(() => ({ isOpen: false, request: null }));

/**
 * Asks a question and resolves to true if the user confirms.
 *
 * @param {{ title: string, message?: string, confirmLabel: string, cancelLabel?: string | null,
 *   icon?: string, isDestructive?: boolean, isShownWhileLocked?: boolean }} options
 */
export function confirmAction(options) {
  // While an input has the focus, the dialog's ScrollView would consume the first tap.
  Keyboard.dismiss();
  answerDialog(false);
  return new Promise((resolve) => {
    useDialogStore.setState({ isOpen: true, request: { ...options, resolve } });
  });
}

/** Shows a message with a single button, and resolves when the user has closed it. */
export async function showMessageDialog(options) {
  await confirmAction({ ...options, cancelLabel: null });
}

function answerDialog(isConfirmed) {
  useDialogStore.getState().request?.resolve(isConfirmed);
  useDialogStore.setState({ isOpen: false });
}

/**
 * Returns true while iOS fades out a closed dialog. UIKit cannot present a view controller that it is
 * still dismissing, so a question that follows another one has to wait.
 */
function useIsDismissing(isOpen) {
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [isDismissing, setIsDismissing] = useState(false);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (!isOpen && Platform.OS === 'ios') setIsDismissing(true);
  }

  useEffect(() => {
    if (!isDismissing) return undefined;
    const timeout = setTimeout(() => setIsDismissing(false), IOS_DISMISSAL_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isDismissing]);

  return isDismissing;
}

/** Displays the dialogs of `confirmAction`. It is mounted once, at the root. */
export function ConfirmDialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOpen, request } = useDialogStore();
  const isRelocked = useIsRelocked();
  const isDismissing = useIsDismissing(isOpen);
  useEffect(() => () => answerDialog(false), []);
  // A Modal would be drawn above the lock screen, so the question waits for the unlock.
  if (!request || (isRelocked && !request.isShownWhileLocked)) return null;

  const { title, message, confirmLabel, cancelLabel, icon, isDestructive } = request;
  return (
    <Modal
      visible={isOpen && !isDismissing}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => answerDialog(false)}
    >
      <ScrollView bounces={false} style={styles.backdrop} contentContainerStyle={styles.content}>
        <Column gap="xl" style={styles.dialog}>
          <Column gap="sm" style={styles.question}>
            <IconTile
              icon={icon ?? 'help-circle-outline'}
              tint={isDestructive ? 'red' : 'green'}
              size={56}
              isRound
            />
            <Text role="heading" variant="header" isCentered>
              {title}
            </Text>
            {message && (
              <Text color="textSecondary" isCentered>
                {message}
              </Text>
            )}
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => answerDialog(true)}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="neutral"
                onPress={() => answerDialog(false)}
              />
            )}
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  question: { alignItems: 'center' },
}));
