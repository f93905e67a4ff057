import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  BackButton,
  HeaderButton,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  showToastForError,
} from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useSheetState } from '../../../hooks/useSheetState';
import { useWrite } from '../../../hooks/useWrite';
import { useGroupQuery } from '../../../queries/groups';
import { fetchGroupPdf } from '../../../services/billDocuments';
import { useIsOffline } from '../../../stores/connectionStore';
import { MessageSheet } from '../../messages/components/MessageSheet';
import {
  ActionTile,
  ActionTiles,
  MoreTile,
} from '../../reservations/components/actions/ActionTiles';
import {
  BookingRequestBar,
  BookingRequestNotice,
} from '../../reservations/components/detail/BookingRequest';
import { DetailSkeleton } from '../../reservations/components/detail/DetailSkeleton';
import { OptionNotice } from '../../reservations/components/detail/StatusNotice';
import { useReservationActions } from '../../reservations/hooks/useReservationActions';
import { getPrefill } from '../../reservations/reservationActions';
import { GroupCard } from '../components/GroupCard';
import { GroupSheet } from '../components/GroupSheet';
import { GroupStepBar } from '../components/GroupStepBar';
import { MemberList } from '../components/MemberList';
import { findPayer, mergeOptions } from '../memberActions';

export function GroupScreen({ route }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const groupQuery = useGroupQuery(route.params.groupId);
  const refreshControl = useRefreshControl(groupQuery.refetch);
  const actions = useReservationActions({ offersRebooking: false });
  const { subject: sheet, isOpen, openSheet, closeSheet } = useSheetState();
  const messageSheet = useSheetState();
  const openAction = (action) => openSheet({ action });
  useRefetchOnFocus(groupQuery);

  // The undo needs the members' versions after the check-in.
  async function openUndo(preselectedIds) {
    await groupQuery.refetch();
    openSheet({ action: 'undo-check-in', preselectedIds });
  }

  function renderGroup(group) {
    const option = mergeOptions(group);
    // An answer to one unit of a booking request applies to all of them.
    const bookingRequest = group.reservations.find((member) => member.isBookingRequest);
    return (
      <>
        <ScreenScrollView refreshControl={refreshControl}>
          {bookingRequest && <BookingRequestNotice reservation={bookingRequest} />}
          {option && !bookingRequest && (
            <OptionNotice option={option} onExtend={() => openAction('extend-hold')} />
          )}
          <GroupCard group={group} onChangeDates={() => openAction('move')} />
          <GroupTiles
            group={group}
            actions={actions}
            onMessage={() => messageSheet.openSheet(null)}
            onMore={() => openAction('menu')}
          />
          <MemberList group={group} />
        </ScreenScrollView>
        {bookingRequest ? (
          <BookingRequestBar reservation={bookingRequest} actions={actions} />
        ) : (
          <GroupStepBar
            group={group}
            actions={actions}
            onMemberAction={openAction}
            onSendLinks={() => messageSheet.openSheet('check_in_link')}
          />
        )}
        <MessageSheet
          reservationId={group.payerReservationId}
          isForGroup
          initialKind={messageSheet.subject}
          isOpen={messageSheet.isOpen}
          onClose={messageSheet.closeSheet}
        />
        {sheet && (
          <GroupSheet
            {...sheet}
            group={group}
            isOpen={isOpen}
            onOpen={openAction}
            onUndo={openUndo}
            onClose={closeSheet}
          />
        )}
      </>
    );
  }

  const header = (
    <ScreenHeader
      title={t('groups.title')}
      left={<BackButton />}
      right={
        groupQuery.data && (
          <HeaderButton
            icon="pencil-outline"
            label={t('groups.actions.rename.title')}
            disabled={isOffline}
            onPress={() => openAction('rename')}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} dataUpdatedAt={groupQuery.dataUpdatedAt}>
      <QueryContent query={groupQuery} skeleton={<DetailSkeleton />}>
        {renderGroup}
      </QueryContent>
      {actions.sheets}
    </Screen>
  );
}

function GroupTiles({ group, actions, onMessage, onMore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useDeviceServices();
  const payer = findPayer(group);
  const pdfSharing = useWrite({
    mutationFn: async () => sharing.shareFile(await fetchGroupPdf(payer)),
    onError: showToastForError,
    changesData: false,
  });

  function openUnitForm() {
    const { arrival, departure } = payer;
    navigation.navigate('NewReservation', {
      groupId: group.id,
      arrival,
      departure,
      prefill: getPrefill(payer),
    });
  }

  return (
    <ActionTiles reservation={payer} actions={actions} names={['call']}>
      <ActionTile
        icon="message-text-outline"
        label={t('reservations.actions.message')}
        requiresConnection
        onPress={onMessage}
      />
      <ActionTile
        icon="plus-box-outline"
        label={t('groups.addUnit')}
        requiresConnection
        onPress={openUnitForm}
      />
      <ActionTile
        icon="share-variant-outline"
        label={t('groups.pdf')}
        aria-label={t('billPdf.share')}
        requiresConnection
        disabled={pdfSharing.isPending}
        onPress={() => pdfSharing.mutate()}
      />
      <MoreTile onPress={onMore} />
    </ActionTiles>
  );
}
