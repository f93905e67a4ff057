import { View } from 'react-native';

import { createStyles, fonts, radii, spacing } from '../theme';
import { Text } from './Text';

const MAX_COUNT = 99;
const BADGE_SIZE = 18;

/** A count over an icon, positioned by `style`. The label of the icon's button must include it. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="small" color="onBadge" maxFontSizeMultiplier={1} style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
  count: { fontFamily: fonts.bold },
}));
