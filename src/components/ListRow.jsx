import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AccessoryRow } from './AccessoryRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a list. One with `onPress` ends in a chevron, unless it has an `accessory` or `trailing`
 * is given or null. `accessory` and the text `value` move below the title when the row is crowded.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  isTitleSingleLine,
  subtitle,
  isSubtitleSingleLine,
  minTextWidth,
  value,
  accessory,
  trailing,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && !accessory && trailing === undefined;
  const valueText = value !== undefined && (
    <Text variant="secondary" color="textSecondary">
      {value}
    </Text>
  );
  return (
    <Container style={[styles.row, props.disabled && styles.disabled, style]} {...props}>
      {leading}
      <AccessoryRow isFlexible accessory={accessory || valueText} minTextWidth={minTextWidth}>
        <Text variant="title" color={titleColor} isSingleLine={isTitleSingleLine}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary" isSingleLine={isSubtitleSingleLine}>
            {subtitle}
          </Text>
        )}
      </AccessoryRow>
      {hasChevron ? <Icon name="chevron-right" size={22} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  disabled: { opacity: 0.5 },
});
