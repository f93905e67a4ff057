import { Text as NativeText, StyleSheet } from 'react-native';

import { MAX_FONT_SCALE, typography, useForegroundColor } from '../theme';

/** `variant` is a key of `typography`, and `color` a colour token or a tint name. */
export function Text({ variant = 'body', color = 'text', isCentered, isTabular, style, ...props }) {
  const textColor = useForegroundColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.base,
        typography[variant],
        { color: textColor },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
