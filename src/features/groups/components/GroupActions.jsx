import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Column,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  QueryContent,
  SearchField,
  Sheet,
  showToastForError,
  SkeletonBlock,
  SubmitFooter,
  TextField,
} from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useSheetState } from '../../../hooks/useSheetState';
import { useWrite } from '../../../hooks/useWrite';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildGroupAction, buildGroupUpdate } from '../../../queries/groups';
import { useReservationListQuery } from '../../../queries/reservations';
import { fetchGroupPdf } from '../../../services/billDocuments';
import { useIsOffline } from '../../../stores/connectionStore';
import { formatDateRange } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { createRequiredTextSchema } from '../../../utils/validation';
import { BillDetailsRow } from '../../billing/components/BillActions';
import { getPrefill } from '../../reservations/reservationActions';
import { findPayer, getOverallDates, listEligibleMembers, MEMBER_ACTIONS } from '../memberActions';

// Stays up to this many days before and after the group's are offered for linking.
const LINK_MARGIN_DAY_COUNT = 3;

/** `onMemberAction` takes a key of MEMBER_ACTIONS. */
export function GroupActions({ group, onMemberAction, onMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { sharing } = useDeviceServices();
  const { subject: sheetName, isOpen, openSheet, closeSheet } = useSheetState();
  const payer = findPayer(group);
  const pdfSharing = useWrite({
    mutationFn: async () => sharing.shareFile(await fetchGroupPdf(payer)),
    onError: showToastForError,
    changesData: false,
  });

  function openRoomForm() {
    const { arrival, departure } = payer;
    navigation.navigate('NewReservation', {
      groupId: group.id,
      arrival,
      departure,
      prefill: getPrefill(payer),
    });
  }

  function renderRow(title, { icon, tint }, onPress) {
    return (
      <ListRow
        key={icon}
        leading={<IconTile icon={icon} tint={tint} />}
        title={title}
        disabled={isOffline || pdfSharing.isPending}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <ListCard>
        {renderRow(
          t('reservations.actions.message'),
          { icon: 'message-text-outline', tint: 'blue' },
          onMessage,
        )}
        {renderRow(t('groups.addRoom'), { icon: 'plus' }, openRoomForm)}
        {renderRow(t('groups.link'), { icon: 'link-variant', tint: 'blue' }, () =>
          openSheet('link'),
        )}
        {renderRow(t('billPdf.share'), { icon: 'share-variant-outline', tint: 'blue' }, () =>
          pdfSharing.mutate(),
        )}
        <BillDetailsRow reservationId={payer.id} />
        {renderRow(t('groups.rename'), { icon: 'pencil', tint: 'amber' }, () =>
          openSheet('rename'),
        )}
        {['move', 'change-units', 'undo-check-in', 'unlink', 'cancel']
          .filter((action) => listEligibleMembers(group, action).length > 0)
          .map((action) =>
            renderRow(t(`groups.actions.${action}.title`), MEMBER_ACTIONS[action], () =>
              onMemberAction(action),
            ),
          )}
      </ListCard>
      {sheetName && (
        <Sheet isOpen={isOpen} onClose={closeSheet} title={t(`groups.${sheetName}`)}>
          {sheetName === 'link' ? (
            <LinkableStays group={group} onClose={closeSheet} />
          ) : (
            <NameForm group={group} onClose={closeSheet} />
          )}
        </Sheet>
      )}
    </>
  );
}

function NameForm({ group, onClose }) {
  const { t } = useTranslation();
  const { form, mutation, submitForm } = useMutationForm({
    schema: z.object({ name: createRequiredTextSchema() }),
    defaultValues: { name: group.name },
    ...buildGroupUpdate(group.id),
    onSuccess: onClose,
  });
  return (
    <>
      <TextField control={form.control} name="name" label={t('groups.name')} />
      <SubmitFooter label={t('common.save')} mutation={mutation} onPress={submitForm} />
    </>
  );
}

function LinkableStays({ group, onClose }) {
  const { t } = useTranslation();
  const { arrival, departure } = getOverallDates(group.reservations);
  const [searchText, setSearchText] = useState('');
  const nearbyParams = {
    dateField: 'stay',
    from: shiftDate(arrival, -LINK_MARGIN_DAY_COUNT),
    to: shiftDate(departure, LINK_MARGIN_DAY_COUNT),
  };
  const listQuery = useReservationListQuery(searchText ? { q: searchText } : nearbyParams);
  const linking = useWriteAction({
    ...buildGroupAction(group.id, 'reservations'),
    successMessage: t('groups.linked'),
    onSuccess: onClose,
  });

  function renderStays({ reservations }) {
    const stays = reservations.filter((stay) => !stay.groupId && !stay.isCancelled);
    if (stays.length === 0)
      return <EmptyState icon="magnify" tint="grey" title={t('groups.nothingToLink')} />;
    return (
      <Column>
        {stays.map((stay) => (
          <ListRow
            key={stay.id}
            title={stay.mainGuestName}
            subtitle={joinDetails(stay.unitName, formatDateRange(stay.arrival, stay.departure))}
            disabled={linking.isPending}
            onPress={() => linking.runAction({ reservationIds: [stay.id] })}
          />
        ))}
      </Column>
    );
  }

  return (
    <>
      <SearchField placeholder={t('reservations.searchPlaceholder')} onSearch={setSearchText} />
      <QueryContent query={listQuery} skeleton={<SkeletonBlock height={160} />}>
        {renderStays}
      </QueryContent>
    </>
  );
}
