import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Row, Text } from '../../../components';
import { createStyles, radii } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';

// More segments would be too thin to count.
const MAX_SEGMENT_COUNT = 16;

/** The progress of `day`, an item of `listDays`. It renders nothing for a day without work. */
export function DaySummary({ day }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const doneCount = day.cleanedItems.length;
  const count = doneCount + day.tasks.length;
  if (count === 0) return null;

  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <Text aria-live="polite" variant="figure">
          {day.isCurrent ? t('cleaning.progress', { doneCount, totalCount: count }) : count}{' '}
          <Text color="textSecondary">
            {t(day.isCurrent ? 'cleaning.roomsClean' : 'cleaning.roomsToClean', { count })}
          </Text>
        </Text>
        <Text variant="label">{formatDate(day.date, 'weekdayDayMonth')}</Text>
      </Row>
      {day.isCurrent && <Progress doneCount={doneCount} count={count} />}
    </Card>
  );
}

function Progress({ doneCount, count }) {
  const styles = useStyles();
  if (count > MAX_SEGMENT_COUNT) return <ProgressBar fraction={doneCount / count} />;
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.segment, index < doneCount && styles.doneSegment]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: 14, gap: 10 },
  segment: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  doneSegment: { backgroundColor: colors.primary },
}));
