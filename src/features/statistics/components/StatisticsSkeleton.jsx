import { StyleSheet } from 'react-native';

import { Card, Row, Skeleton, SkeletonBlock } from '../../../components';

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

function FigureSkeleton() {
  return (
    <Card style={styles.figure}>
      <SkeletonBlock width="55%" />
      <SkeletonBlock width="70%" height={22} />
      <SkeletonBlock width="85%" height={10} />
    </Card>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0 }, figure: { flex: 1 } });
