import { ScrollView, View } from 'react-native';

import { createStyles, spacing } from '../theme';
import { OfflineBanner } from './OfflineBanner';

/** The frame of a signed-in screen: `header`, the Offline banner, then the content. */
export function Screen({ header, dataUpdatedAt, children }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      <OfflineBanner dataUpdatedAt={dataUpdatedAt} />
      {children}
    </View>
  );
}

/** A scrolling column of cards with the screen's margins. */
export function ScreenScrollView({ contentContainerStyle, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      // A keyboard can scroll content that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The bottom padding clears the home indicator and Android's navigation bar.
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: 2 * spacing.xxl, gap: spacing.md },
}));
