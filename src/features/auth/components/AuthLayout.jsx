import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, Column, Logo, Row, Text, TextButton } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';

// Keeps the submit button visible below the last field while the keyboard is open.
const KEYBOARD_OFFSET = 110;

/** The brand above a form. `footer` sits at the bottom of the screen. */
export function AuthLayout({ title, footer, onBack, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="xs" style={styles.brand}>
          <Logo size={80} />
          <Text variant="display" color="onHeader">
            {t('appName')}
          </Text>
          <Text color="onHeaderMuted" isCentered>
            {t('auth.tagline')}
          </Text>
          {onBack && (
            <View style={styles.backButton}>
              <BackButton onPress={onBack} />
            </View>
          )}
        </Column>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
          <Column gap="lg">
            <Text role="heading" variant="figure">
              {title}
            </Text>
            {children}
          </Column>
          {footer}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

export function AuthFooter({ prompt, actionLabel, disabled, onPress }) {
  const styles = useStyles();
  return (
    <Row isWrapping style={styles.footer}>
      <Text variant="secondary" color="textSecondary">
        {prompt}
      </Text>
      <TextButton label={actionLabel} disabled={disabled} onPress={onPress} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  footer: { justifyContent: 'center' },
}));
