import { Text } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { describeTimeLeft } from '../deadlines';

export function TimeLeft({ dueAt, color }) {
  const now = useCurrentTime();
  return (
    <Text variant="secondary" color={color} isTabular>
      {describeTimeLeft(dueAt, now)}
    </Text>
  );
}
