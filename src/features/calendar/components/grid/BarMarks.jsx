// The marks on the edge of a bar. Each is positioned in the bar's touch target.
import { View } from 'react-native';

import { Icon } from '../../../../components';
import { createStyles, radii } from '../../../../theme';

const LINK_WIDTH = 13;
const LINK_HEIGHT = 22;

export function UnpaidDot({ style }) {
  return <View style={[useStyles().dot, style]} />;
}

/** `endX` is the right edge of its column. With `isBetweenRows`, it joins the bar above. */
export function GroupLink({ endX, isBetweenRows, style }) {
  const styles = useStyles();
  const position = isBetweenRows ? styles.betweenRows : styles.onBottomEdge;
  return (
    <View style={[styles.link, position, { left: endX - LINK_WIDTH - 8 }, style]}>
      <Icon name="link" size={12} color="onGroupLink" style={styles.linkIcon} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: 1,
    right: 0,
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.unpaidIndicator,
  },
  link: {
    position: 'absolute',
    width: LINK_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.groupLink,
    pointerEvents: 'none',
  },
  betweenRows: { top: -LINK_HEIGHT / 2, height: LINK_HEIGHT },
  onBottomEdge: { bottom: 0, height: LINK_WIDTH + 2 },
  linkIcon: { transform: [{ rotate: '90deg' }] },
}));
