import { StyleSheet, View } from 'react-native';

import { Row, Text, Touchable } from '../../../components';
import { radii, spacing, typography, useTheme } from '../../../theme';

const MAX_LARGE_VALUE_LENGTH = 10;

/** A tinted figure. `accessory` is beside `name`, and `caption` below `value`. */
export function FigureTile({ name, value, caption, accessory, tint, isSelected, style, ...props }) {
  const { background, foreground } = useTheme().colors.tints[tint];
  const Container = props.onPress ? Touchable : View;
  const colors = { backgroundColor: background, borderColor: isSelected ? foreground : background };
  return (
    <Container accessible style={[styles.tile, colors, style]} {...props}>
      <Row gap="xs" isSpread isWrapping>
        <Text variant="captionStrong" color={tint} numberOfLines={1} adjustsFontSizeToFit>
          {name}
        </Text>
        {accessory}
      </Row>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'header' : 'figure'}
        color={tint}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
      {caption && (
        <Text variant="small" color={tint}>
          {caption}
        </Text>
      )}
    </Container>
  );
}

export function TileGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.control + 2,
    borderWidth: 2,
  },
  value: { lineHeight: typography.figure.lineHeight },
});
