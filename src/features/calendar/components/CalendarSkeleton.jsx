import { Row, Skeleton, SkeletonBlock } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { BAR_HEIGHT, HEADER_HEIGHT, ROW_HEIGHT } from '../gridMetrics';

const COLUMN_COUNT = 7;
const ROW_COUNT = 12;
const BARS = [
  { marginLeft: 48, width: 190 },
  { marginLeft: 0, width: 140 },
  { marginLeft: 144, width: 140 },
  { marginLeft: 0, width: 240 },
  { marginLeft: 96, width: 96 },
];

export function CalendarSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <Row gap="md" style={styles.header}>
        {Array.from({ length: COLUMN_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width={32} height={34} />
        ))}
      </Row>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="xl" style={styles.row}>
          <SkeletonBlock width={54} />
          <SkeletonBlock height={BAR_HEIGHT} style={BARS[index % BARS.length]} />
        </Row>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  skeleton: { flex: 1, padding: 0, gap: 0, backgroundColor: colors.surface },
  header: { height: HEADER_HEIGHT, paddingLeft: 82 },
  row: {
    height: ROW_HEIGHT,
    paddingLeft: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
