import { StyleSheet } from 'react-native';

import {
  Card,
  Row,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  SkeletonRow,
} from '../../../../components';
import { radii, spacing } from '../../../../theme';
import { TILE_ACTION_NAMES } from '../../reservationActions';

export function DetailSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonRow />
        <SkeletonBlock height={62} radius={radii.control} />
        <SkeletonBlock width="60%" />
      </Card>
      <Row style={styles.tiles}>
        {TILE_ACTION_NAMES.map((name) => (
          <SkeletonBlock key={name} width={48} height={48} radius={radii.card} />
        ))}
      </Row>
      <SkeletonCard rowCount={2} />
      <SkeletonCard rowCount={1} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  tiles: { justifyContent: 'space-around', paddingVertical: spacing.md },
});
