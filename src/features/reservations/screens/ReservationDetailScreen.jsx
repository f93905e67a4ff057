import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackButton,
  Card,
  HeaderButton,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useReservationQuery } from '../../../queries/reservations';
import { selectProperty } from '../../../stores/preferencesStore';
import { BalanceCard } from '../../billing/components/BalanceCard';
import { ExtensionQuestion } from '../../feeds/components/ExtensionQuestion';
import { FeedLinkCard } from '../../feeds/components/FeedLinkCard';
import { FeedNotice } from '../../feeds/components/FeedNotice';
import { GuestListCard } from '../../guests/components/GuestListCard';
import { OpenCancellationNotices } from '../../registration/components/OpenCancellationNotices';
import { TouristTaxCard } from '../../registration/components/TouristTaxCard';
import { ActionTiles } from '../components/actions/ActionTiles';
import { BookingDetailsCard } from '../components/detail/BookingDetailsCard';
import { DetailSkeleton } from '../components/detail/DetailSkeleton';
import { NextStepBar } from '../components/detail/NextStepBar';
import { StatusNotice } from '../components/detail/StatusNotice';
import { StayCard } from '../components/detail/StayCard';
import { useReservationActions } from '../hooks/useReservationActions';

export function ReservationDetailScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);
  const refreshControl = useRefreshControl(reservationQuery.refetch);
  const actions = useReservationActions({ offersRebooking: false });
  useRefetchOnFocus(reservationQuery);
  useReservationLink(route, reservationQuery.data);

  const header = (
    <ScreenHeader
      title={t('reservations.detail.title')}
      subtitle={reservationQuery.data?.reference}
      left={<BackButton />}
      right={
        reservationQuery.data && (
          <HeaderButton
            icon="dots-vertical"
            label={t('reservations.detail.moreActions')}
            onPress={() => actions.openActionSheet(reservationQuery.data)}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} dataUpdatedAt={reservationQuery.dataUpdatedAt}>
      <QueryContent query={reservationQuery} skeleton={<DetailSkeleton />}>
        {(reservation) => (
          <>
            <ScreenScrollView refreshControl={refreshControl}>
              <StatusNotice reservation={reservation} actions={actions} />
              <FeedNotice reservation={reservation} />
              <ExtensionQuestion reservation={reservation} />
              <OpenCancellationNotices reservationId={reservation.id} />
              <StayCard reservation={reservation} />
              <ActionTiles reservation={reservation} actions={actions} />
              <BalanceCard reservation={reservation} />
              {reservation.note !== '' && (
                <Card title={t('reservations.detail.note')}>
                  <Text selectable>{reservation.note}</Text>
                </Card>
              )}
              <GuestListCard reservation={reservation} />

              {reservation.touristTax && <TouristTaxCard reservation={reservation} />}
              <FeedLinkCard reservation={reservation} />
              <BookingDetailsCard reservation={reservation} actions={actions} />
            </ScreenScrollView>
            <NextStepBar reservation={reservation} actions={actions} />
          </>
        )}
      </QueryContent>
      {actions.sheets}
    </Screen>
  );
}

/** Selects `reservation.propertyId` after a link, which holds only the reservation's id. */
function useReservationLink(route, reservation) {
  // React Navigation sets `path` only on a route that a link has opened.
  const linkedPropertyId = route.path && reservation?.propertyId;

  useEffect(() => {
    // A sign-in remounts the navigator, which would open the same link again.
    if (route.path) clearInitialURL();
  }, [route.path]);

  useEffect(() => {
    if (linkedPropertyId) selectProperty(linkedPropertyId);
  }, [linkedPropertyId]);
}
