import { StyleSheet } from 'react-native';

import {
  Card,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  SkeletonValueRow,
} from '../../../components';
import { spacing } from '../../../theme';

export function StatisticsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <Row>
        <FigureSkeleton />
        <FigureSkeleton />
      </Row>
      <Row>
        <FigureSkeleton />
        <FigureSkeleton />
      </Row>
      <Card>
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock height={170} />
      </Card>
      <Card>
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Card>
    </Skeleton>
  );
}

/** A summary above a table, as in Outlook and Breakdown. */
export function TableSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <Card>
        <SkeletonBlock width="45%" height={18} />
        <SkeletonBlock height={48} />
      </Card>
      <SkeletonCard rowCount={7} RowComponent={SkeletonValueRow} />
    </Skeleton>
  );
}

function FigureSkeleton() {
  return (
    <Card style={styles.figure}>
      <SkeletonBlock width="55%" />
      <SkeletonBlock width="70%" height={22} />
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: 0 },
  figure: { flex: 1, padding: spacing.md, gap: spacing.sm },
});
