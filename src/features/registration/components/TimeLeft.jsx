import { useEffect, useState } from 'react';

import { Text } from '../../../components';
import { describeTimeLeft } from '../deadlines';

const UPDATE_INTERVAL_MS = 30_000;

export function TimeLeft({ dueAt, color }) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return (
    <Text variant="secondary" color={color} isTabular>
      {describeTimeLeft(dueAt, now)}
    </Text>
  );
}
