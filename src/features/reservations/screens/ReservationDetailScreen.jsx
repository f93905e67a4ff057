import { useTranslation } from 'react-i18next';

import {
  BackButton,
  Card,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { formatMoney } from '../../../utils/numberFormats';
import { StayCard } from '../components/detail/StayCard';
import { useReservationQuery } from '../hooks/useReservationQuery';

export function ReservationDetailScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);
  const refreshControl = useRefreshControl(reservationQuery.refetch);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('reservations.detail.title')}
          subtitle={reservationQuery.data?.reference}
          left={<BackButton />}
        />
      }
      dataUpdatedAt={reservationQuery.dataUpdatedAt}
    >
      <QueryContent
        query={reservationQuery}
        skeleton={
          <Skeleton>
            <SkeletonCard rowCount={2} />
            <SkeletonCard rowCount={1} />
          </Skeleton>
        }
      >
        {(reservation) => (
          <ScreenScrollView refreshControl={refreshControl}>
            <StayCard reservation={reservation} />
            <Card
              title={t('reservations.detail.total')}
              action={
                <Text variant="figure">
                  {formatMoney(reservation.totalPrice, reservation.currency)}
                </Text>
              }
            />
            {reservation.note !== '' && (
              <Card title={t('reservations.detail.note')}>
                <Text selectable>{reservation.note}</Text>
              </Card>
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
