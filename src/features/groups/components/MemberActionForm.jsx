import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CheckRow,
  DateField,
  Icon,
  ListRow,
  SheetFooter,
  showSuccessToast,
  Text,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildGroupAction } from '../../../queries/groups';
import { useToday } from '../../../session/useToday';
import { formatDateRange } from '../../../utils/dateFormats';
import { UnreadyUnitsNotice } from '../../cleaning/components/UnreadyUnitsNotice';
import { CancellationWarning } from '../../registration/components/CancellationWarning';
import { RefusalNotice } from '../../reservations/components/RefusalNotice';
import { hasOnlineCheckIn } from '../../reservations/reservationActions';
import { closeOnVersionConflict } from '../../reservations/versionConflicts';
import {
  buildMemberFields,
  getOverallDates,
  listEligibleMembers,
  MEMBER_ACTIONS,
} from '../memberActions';

// One tap must not cancel or dissolve a whole group.
const ACTIONS_WITHOUT_PRESELECTION = ['cancel', 'unlink', 'undo-check-in'];
const ACTIONS_WITHDRAWING_GUESTS = ['cancel', 'undo-check-in'];

/** Applies `action`, a key of MEMBER_ACTIONS, to the members that the user ticks. */
export function MemberActionForm({ group, action, preselectedIds, onUndo, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // The rows stay after the action, so that a lost response can be retried.
  const [members] = useState(listEligibleMembers(group, action));
  const unpreparedMembers = action === 'check-in' ? members.filter(needsPreparation) : [];
  const selectableMembers = members.filter((member) => !unpreparedMembers.includes(member));
  const [chosenMembers, setChosenMembers] = useState(
    ACTIONS_WITHOUT_PRESELECTION.includes(action)
      ? members.filter((member) => preselectedIds?.includes(member.id))
      : selectableMembers,
  );
  const { control, getValues } = useForm({ defaultValues: getOverallDates(members) });
  const mutation = useWrite({
    ...buildGroupAction(group.id, action),
    onError: (error) => closeOnVersionConflict(error, onClose),
    onSuccess() {
      const undoAction = {
        label: t('reservations.actions.undo'),
        onPress: () => onUndo(chosenMembers.map(({ id }) => id)),
      };
      showSuccessToast(
        t(`groups.actions.${action}.result`),
        action === 'check-in' ? undoAction : undefined,
      );
      onClose();
      if (action === 'unlink' && chosenMembers.length === members.length) navigation.goBack();
    },
  });

  function toggleMember(member) {
    const otherMembers = chosenMembers.filter((other) => other !== member);
    setChosenMembers(chosenMembers.includes(member) ? otherMembers : [...otherMembers, member]);
  }

  function sendAction(overrideRestrictions) {
    mutation.mutate({
      members: chosenMembers.map(buildMemberFields),
      ...(action === 'move' && { arrival: getValues('arrival'), overrideRestrictions }),
    });
  }

  return (
    <>
      <Text color="textSecondary">{t(`groups.actions.${action}.message`)}</Text>
      <View>
        {unpreparedMembers.map((member) => (
          <PreparationRow key={member.id} member={member} onClose={onClose} />
        ))}
        {selectableMembers.map((member) => (
          <CheckRow
            key={member.id}
            isChecked={chosenMembers.includes(member)}
            title={member.unitName}
            subtitle={formatDateRange(member.arrival, member.departure)}
            onPress={() => toggleMember(member)}
          />
        ))}
      </View>
      {action === 'move' && (
        <DateField
          control={control}
          name="arrival"
          label={t('groups.newArrival')}
          today={today}
          minDate={today}
        />
      )}
      {ACTIONS_WITHDRAWING_GUESTS.includes(action) && (
        <CancellationWarning guests={chosenMembers.flatMap((member) => member.guests)} />
      )}
      {action === 'check-in' && <UnreadyUnitsNotice reservations={chosenMembers} />}
      {selectableMembers.length > 0 && (
        <SheetFooter>
          <RefusalNotice error={mutation.error} onOverride={() => sendAction(true)} />
          <Button
            icon={MEMBER_ACTIONS[action].icon}
            label={t(`groups.actions.${action}.submit`, { chosenCount: chosenMembers.length })}
            requiresConnection
            disabled={chosenMembers.length === 0}
            isLoading={mutation.isPending}
            onPress={() => sendAction(false)}
          />
        </SheetFooter>
      )}
    </>
  );
}

function needsPreparation(member) {
  return hasOnlineCheckIn(member) || member.guests.length === 0;
}

/** Leads to the review of the online check-in of `member`, or to the form for its first guest. */
function PreparationRow({ member, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsReview = hasOnlineCheckIn(member);

  function openNextScreen() {
    onClose();
    if (needsReview)
      navigation.navigate('OnlineCheckIn', { reservationId: member.id, isFromGroup: true });
    else navigation.navigate('GuestForm', { reservationId: member.id, isCheckingIn: true });
  }

  return (
    <ListRow
      leading={
        <Icon
          name={needsReview ? 'account-check-outline' : 'account-plus-outline'}
          size={24}
          color="primary"
        />
      }
      title={member.unitName}
      subtitle={
        needsReview
          ? t('onlineCheckIn.waiting', { count: member.submittedGuestCount })
          : t('groups.noGuests')
      }
      onPress={openNextScreen}
    />
  );
}
