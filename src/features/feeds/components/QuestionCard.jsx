import { Button, Card, Column, IconTile, Row, Text } from '../../../components';

/** A decision that a feed leaves to the user. Each of `answers` is `{ label, variant, action }`. */
export function QuestionCard({ icon, title, message, answers }) {
  const isAnswering = answers.some(({ action }) => action.isPending);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tint="amber" />
        <Column isFlexible>
          <Text role="heading" variant="section">
            {title}
          </Text>
        </Column>
      </Row>
      <Text variant="secondary" color="textSecondary">
        {message}
      </Text>
      <Column gap="sm">
        {answers.map(({ label, variant, action }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            requiresConnection
            isLoading={action.isPending}
            disabled={isAnswering && !action.isPending}
            onPress={() => action.runAction()}
          />
        ))}
      </Column>
    </Card>
  );
}
