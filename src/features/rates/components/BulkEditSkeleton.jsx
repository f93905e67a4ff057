import { Card, Skeleton, SkeletonBlock } from '../../../components';
import { radii } from '../../../theme';

const ROW_COUNTS = { units: 1, days: 2, changes: 4 };

export function BulkEditSkeleton() {
  return (
    <Skeleton>
      {Object.entries(ROW_COUNTS).map(([cardName, rowCount]) => (
        <Card key={cardName}>
          <SkeletonBlock width="25%" height={18} />
          {Array.from({ length: rowCount }, (_, index) => (
            <SkeletonBlock key={index} height={44} radius={radii.control} />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}
