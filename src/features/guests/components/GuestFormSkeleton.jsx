import { Card, Column, Skeleton, SkeletonBlock } from '../../../components';
import { radii, sizes } from '../../../theme';

export function GuestFormSkeleton() {
  return (
    <Skeleton>
      <FieldCardSkeleton rowCount={3} />
      <FieldCardSkeleton rowCount={2} />
    </Skeleton>
  );
}

function FieldCardSkeleton({ rowCount }) {
  return (
    <Card>
      <SkeletonBlock width="40%" height={20} />
      {Array.from({ length: rowCount }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="25%" />
          <SkeletonBlock height={sizes.input} radius={radii.control} />
        </Column>
      ))}
    </Card>
  );
}
