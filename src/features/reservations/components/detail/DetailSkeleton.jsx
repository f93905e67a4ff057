import { Card, Skeleton, SkeletonBlock, SkeletonCard, SkeletonRow } from '../../../../components';
import { radii } from '../../../../theme';

export function DetailSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonRow />
        <SkeletonBlock height={62} radius={radii.control} />
        <SkeletonBlock width="60%" />
      </Card>
      <SkeletonBlock height={70} radius={radii.card} />
      <SkeletonCard rowCount={2} />
      <SkeletonCard rowCount={1} />
    </Skeleton>
  );
}
