import { Skeleton, SkeletonBlock, SkeletonCard } from '../../../components';

/** Two titled cards of rows: the shape of both the inbox and its settings. */
export function GroupsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={72} height={22} />
      <SkeletonCard rowCount={4} />
      <SkeletonBlock width={104} height={22} />
      <SkeletonCard rowCount={3} />
    </Skeleton>
  );
}
