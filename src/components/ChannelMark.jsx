import { View } from 'react-native';

import { createStyles, fonts, useTheme } from '../theme';
import { Text } from './Text';

export const CHANNEL_MARK_SIZE = 16;

/** Returns the `channelKind` that reservations of `channel` have. */
export function getChannelKind(channel) {
  return channel.isDefault ? 'direct' : channel.site;
}

/**
 * A channel's initial on its colour. The label of the enclosing row must name the channel. With
 * `isLarge`, it has the size of an IconTile.
 */
export function ChannelMark({ kind, name, isLarge = false }) {
  const styles = useStyles();
  const { channels } = useTheme().colors;
  const { background, foreground } = channels[kind] ?? channels.other;
  const [initial] = name;
  return (
    <View
      aria-hidden
      style={[styles.mark, isLarge && styles.large, { backgroundColor: background }]}
    >
      <Text
        variant={isLarge ? 'header' : 'small'}
        maxFontSizeMultiplier={1}
        style={[styles.initial, { color: foreground }]}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mark: {
    width: CHANNEL_MARK_SIZE,
    height: CHANNEL_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.channelOutline,
  },
  large: { width: 38, height: 38, borderRadius: 11 },
  initial: { fontFamily: fonts.bold },
}));
