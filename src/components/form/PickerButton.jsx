import { Icon } from '../Icon';
import { InputFrame } from '../InputFrame';
import { Column } from '../Layout';
import { Text } from '../Text';

/** An input that opens a sheet. It shows `placeholder` while `text` is empty. */
export function PickerButton({
  label,
  icon,
  text,
  placeholder,
  detail,
  textVariant = 'body',
  ...props
}) {
  const content = [text || placeholder, detail].filter(Boolean).join(', ');
  return (
    <InputFrame aria-label={`${label}: ${content}`} {...props}>
      {icon && <Icon name={icon} size={18} color="text" />}
      <Column isFlexible>
        <Text
          variant={text ? textVariant : 'body'}
          color={text ? 'text' : 'textMuted'}
          numberOfLines={2}
        >
          {text || placeholder}
        </Text>
      </Column>
      {detail ? (
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      ) : (
        <Icon name="menu-down" color="textMuted" />
      )}
    </InputFrame>
  );
}
