import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, action, style }) {
  return (
    <Row isSpread isWrapping style={style}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {action}
    </Row>
  );
}
