import { radii, sizes } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Skeleton, SkeletonBlock } from '../Skeleton';

export function FormSkeleton({ fieldCount }) {
  return (
    <Skeleton>
      <Card>
        {Array.from({ length: fieldCount }, (_, index) => (
          <Column key={index} gap="sm">
            <SkeletonBlock width="35%" />
            <SkeletonBlock height={sizes.input} radius={radii.control} />
          </Column>
        ))}
      </Card>
    </Skeleton>
  );
}
