import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';

/** Holds a screen's main action above the home indicator. */
export function BottomBar({ onLayout, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
