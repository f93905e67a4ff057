import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { InputFrame } from '../InputFrame';
import { Row } from '../Layout';
import { Text } from '../Text';

/** An input that opens a sheet. It shows `placeholder` while `text` is empty. */
export function PickerButton({
  label,
  icon,
  text,
  placeholder,
  detail,
  textVariant = 'body',
  hasMenuIcon = !detail,
  ...props
}) {
  const content = [text || placeholder, detail].filter(Boolean).join(', ');
  return (
    <InputFrame aria-label={`${label}: ${content}`} {...props}>
      {icon && <Icon name={icon} size={18} color="text" />}
      <Row isFlexible isSpread isWrapping style={styles.texts}>
        <Text variant={text ? textVariant : 'body'} color={text ? 'text' : 'textMuted'}>
          {text || placeholder}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        )}
      </Row>
      {hasMenuIcon && <Icon name="menu-down" color="textMuted" />}
    </InputFrame>
  );
}

const styles = StyleSheet.create({ texts: { paddingVertical: spacing.sm } });
