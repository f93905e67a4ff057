import { Column, Text } from '../../../components';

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
