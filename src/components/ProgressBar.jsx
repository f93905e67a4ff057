import { View } from 'react-native';

import { createStyles, radii } from '../theme';

/** A decorative bar. `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ fraction, height = 8 }) {
  const styles = useStyles();
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width, height }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { borderRadius: radii.pill, backgroundColor: colors.primary },
}));
