import { useNavigation } from '@react-navigation/native';
import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackButton,
  Card,
  HeaderButton,
  IconTile,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useExtrasQuery } from '../../../queries/extras';
import { useGroupQuery } from '../../../queries/groups';
import { useReservationQuery } from '../../../queries/reservations';
import { useIsOffline } from '../../../stores/connectionStore';
import { selectProperty } from '../../../stores/preferencesStore';
import { PaymentStep } from '../../billing/components/BalanceRows';
import { StayCleaningCard } from '../../cleaning/components/StayCleaningCard';
import { ExtensionQuestion } from '../../feeds/components/ExtensionQuestion';
import { FeedLinkCard } from '../../feeds/components/FeedLinkCard';
import { FeedNotice } from '../../feeds/components/FeedNotice';
import { GuestListCard } from '../../guests/components/GuestListCard';
import { SentMessages } from '../../messages/components/SentMessages';
import { OpenCancellationNotices } from '../../registration/components/OpenCancellationNotices';
import { TouristTaxCard } from '../../registration/components/TouristTaxCard';
import { ActionTiles, MoreTile } from '../components/actions/ActionTiles';
import { BookingDetailsCard } from '../components/detail/BookingDetailsCard';
import { BookingRequestBar } from '../components/detail/BookingRequest';
import { DetailSkeleton } from '../components/detail/DetailSkeleton';
import { NextStepBar } from '../components/detail/NextStepBar';
import { OnlineCheckInRow } from '../components/detail/OnlineCheckInRow';
import { StatusNotice } from '../components/detail/StatusNotice';
import { StayCard } from '../components/detail/StayCard';
import { useReservationActions } from '../hooks/useReservationActions';

export function ReservationDetailScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);
  const refreshControl = useRefreshControl(reservationQuery.refetch);
  const actions = useReservationActions({ offersRebooking: false });
  const isOffline = useIsOffline();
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
            icon="pencil-outline"
            label={t('reservations.actions.edit')}
            disabled={isOffline}
            onPress={() => actions.runAction('edit', reservationQuery.data)}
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
              <StayCard reservation={reservation} actions={actions} />
              <QuickActions reservation={reservation} actions={actions} />
              {reservation.groupId && <GroupLink groupId={reservation.groupId} />}
              <OnlineCheckInRow reservation={reservation} actions={actions} />
              {!reservation.rebookedAsId && (
                <GuestListCard reservation={reservation}>
                  <PaymentStep reservation={reservation} />
                </GuestListCard>
              )}
              {reservation.note !== '' && (
                <Card title={t('reservations.detail.note')}>
                  <Text selectable>{reservation.note}</Text>
                </Card>
              )}
              <StayCleaningCard reservation={reservation} />

              {reservation.touristTax && <TouristTaxCard reservation={reservation} />}
              <SentMessages reservationId={reservation.id} />
              <FeedLinkCard reservation={reservation} />
              <BookingDetailsCard reservation={reservation} actions={actions} />
            </ScreenScrollView>
            {reservation.isBookingRequest ? (
              <BookingRequestBar reservation={reservation} actions={actions} />
            ) : (
              <NextStepBar reservation={reservation} actions={actions} />
            )}
          </>
        )}
      </QueryContent>
      {actions.sheets}
    </Screen>
  );
}

function QuickActions({ reservation, actions }) {
  const hasExtras = useExtrasQuery().data?.length > 0;
  const names = ['call', 'message', hasExtras ? 'add_charge' : 'scan_id', 'move'];
  return (
    <ActionTiles reservation={reservation} actions={actions} names={names}>
      <MoreTile onPress={() => actions.openActionSheet(reservation)} />
    </ActionTiles>
  );
}

function GroupLink({ groupId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: group } = useGroupQuery(groupId);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="account-group-outline" tint="blue" />}
        title={t('groups.membership')}
        subtitle={group?.name}
        onPress={() => navigation.navigate('Group', { groupId }, { pop: true })}
      />
    </ListCard>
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
