import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

/** `children` are the buttons that lead to the next step. */
export function EmptyState({ icon, tint = 'green', title, message, children }) {
  return (
    <Column gap="md" style={styles.container}>
      <IconTile icon={icon} tint={tint} size={64} isRound />
      <Column gap="xs" style={styles.texts}>
        <Text variant="section" isCentered>
          {title}
        </Text>
        {message && (
          <Text variant="secondary" color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  texts: { maxWidth: 320 },
  actions: { minWidth: 160, maxWidth: '100%', marginTop: spacing.sm },
});
