import { Column } from './Layout';
import { Text } from './Text';

export function StepHeading({ title, message }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="header">
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {message}
      </Text>
    </Column>
  );
}
