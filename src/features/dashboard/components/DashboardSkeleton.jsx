import { StyleSheet } from 'react-native';

import { Row, Skeleton, SkeletonBlock, SkeletonCard } from '../../../components';
import { radii } from '../../../theme';

/** The count tiles and the first list. */
export function DashboardSkeleton() {
  const tile = <SkeletonBlock height={70} radius={radii.control} style={styles.tile} />;
  return (
    <Skeleton style={styles.skeleton}>
      <Row>
        {tile}
        {tile}
        {tile}
      </Row>
      <SkeletonBlock width="30%" height={20} />
      <SkeletonCard rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0 }, tile: { flex: 1 } });
