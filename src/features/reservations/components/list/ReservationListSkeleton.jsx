import { StyleSheet } from 'react-native';

import { Card, Row, Skeleton, SkeletonBlock, SkeletonRow } from '../../../../components';
import { spacing } from '../../../../theme';

const CARD_COUNT = 6;

function ReservationCardSkeleton() {
  return (
    <Card>
      <SkeletonRow />
      <Row isSpread>
        <SkeletonBlock width="50%" />
        <SkeletonBlock width={68} height={18} />
      </Row>
    </Card>
  );
}

export function ReservationListSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={96} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <ReservationCardSkeleton key={index} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: spacing.xs } });
