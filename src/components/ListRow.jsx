import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row of a list. One with `onPress` ends in a chevron, unless `trailing` is given or null. */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  value,
  trailing,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && trailing === undefined;
  return (
    <Container style={[styles.row, props.disabled && styles.disabled, style]} {...props}>
      {leading}
      <Column isFlexible>
        <Text variant="title" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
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
  value: { maxWidth: '45%' },
});
