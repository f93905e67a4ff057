import { radii, sizes } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Skeleton, SkeletonBlock } from '../Skeleton';

/** `fieldCount` is per card. In a form of several cards, each has a title. */
export function FormSkeleton({ cardCount = 1, fieldCount }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <FieldCardSkeleton key={index} hasTitle={cardCount > 1} fieldCount={fieldCount} />
      ))}
    </Skeleton>
  );
}

function FieldCardSkeleton({ hasTitle, fieldCount }) {
  return (
    <Card>
      {hasTitle && <SkeletonBlock width="45%" height={20} />}
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={sizes.input} radius={radii.control} />
        </Column>
      ))}
    </Card>
  );
}
