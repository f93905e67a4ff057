import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { getErrorMessage, isUnknownOutcome } from '../utils/errorMessages';

const ICONS_BY_TINT = {
  red: 'alert-circle-outline',
  amber: 'alert-outline',
  blue: 'information-outline',
  green: 'check-circle-outline',
  grey: 'information-outline',
};

/** An inline message: red for an error, amber for a warning, blue for information. */
export function Notice({
  tint = 'red',
  icon = ICONS_BY_TINT[tint],
  role = tint === 'red' ? 'alert' : 'status',
  title,
  message,
  children,
}) {
  const backgroundColor = useTheme().colors.tints[tint].background;

  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios' && role === 'alert' && message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [role, message]);

  return (
    <Row role={role} aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} color={tint} />
      <Column isFlexible>
        {title && (
          <Text variant="label" color={tint}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="secondary" color={tint}>
            {message}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

/** A TextButton as the last child of a Notice. */
export function NoticeButton(props) {
  return <TextButton style={styles.button} {...props} />;
}

/** Shows why a request failed. It renders nothing while `error` is null. */
export function ErrorNotice({ error, message }) {
  if (!error) return null;
  const tint = isUnknownOutcome(error) ? 'amber' : 'red';
  return <Notice tint={tint} role="alert" message={message ?? getErrorMessage(error)} />;
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: spacing.md, borderRadius: radii.control },
  button: { alignSelf: 'flex-start', paddingVertical: spacing.sm, marginBottom: -spacing.sm },
});
