import { Text as NativeText, StyleSheet } from 'react-native';

import { createStyles, MAX_FONT_SCALE, typography } from '../theme';

const SINGLE_LINE_PROPS = { numberOfLines: 1, ellipsizeMode: 'middle' };

/**
 * `variant` is a key of `typography`, and `color` a colour token or a tint name. `isSingleLine` is
 * for text without spaces, such as an e-mail address: it keeps both ends instead of wrapping.
 */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  isSingleLine,
  style,
  ...props
}) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, the native Text ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        styles.base,
        variantStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...(isSingleLine && SINGLE_LINE_PROPS)}
      {...props}
    />
  );
}

const useColorStyles = createStyles((colors) => {
  const tokens = Object.entries(colors).filter(([, value]) => typeof value === 'string');
  const tints = Object.entries(colors.tints).map(([name, tint]) => [name, tint.foreground]);
  return Object.fromEntries([...tokens, ...tints].map(([name, color]) => [name, { color }]));
});
const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
