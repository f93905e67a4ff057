import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  BottomBar,
  Button,
  ButtonRow,
  Card,
  ChecklistRow,
  Column,
  DateRangeSummary,
  Divider,
  Icon,
  IconLabel,
  QueryContent,
  ReservationStatusPill,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SettingsGroup,
  Sheet,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useSheetState } from '../../../hooks/useSheetState';
import { useGroupQuery } from '../../../queries/groups';
import { formatDateRange } from '../../../utils/dateFormats';
import { getPartySize } from '../../../utils/guestList';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { getBalancingPayment } from '../../billing/paymentForm';
import { MessageSheet } from '../../messages/components/MessageSheet';
import { hasOnlineCheckIn } from '../../reservations/reservationActions';
import { GroupActions } from '../components/GroupActions';
import { GroupBalance } from '../components/GroupBalance';
import { MemberActionForm } from '../components/MemberActionForm';
import { UnitChangeForm } from '../components/UnitChangeForm';
import { findPayer, getOverallDates, listEligibleMembers } from '../memberActions';

export function GroupScreen({ route }) {
  const { t } = useTranslation();
  const groupQuery = useGroupQuery(route.params.groupId);
  const refreshControl = useRefreshControl(groupQuery.refetch);
  const { subject: sheet, isOpen, openSheet, closeSheet } = useSheetState();
  const messageSheet = useSheetState();
  const openAction = (action) => openSheet({ action });

  // The undo needs the members' versions after the check-in.
  async function openUndo(preselectedIds) {
    await groupQuery.refetch();
    openSheet({ action: 'undo-check-in', preselectedIds });
  }

  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={2} />
      <SkeletonCard rowCount={4} />
    </Skeleton>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('groups.title')} left={<BackButton />} />}
      dataUpdatedAt={groupQuery.dataUpdatedAt}
    >
      <QueryContent query={groupQuery} skeleton={skeleton}>
        {(group) => (
          <>
            <ScreenScrollView refreshControl={refreshControl}>
              <GroupCard group={group} />
              <SettingsGroup title={t('groups.rooms')}>
                {group.reservations.map((member) => (
                  <MemberRow key={member.id} member={member} />
                ))}
              </SettingsGroup>
              <GroupActions
                onMessage={() => messageSheet.openSheet(null)}
                group={group}
                onMemberAction={openAction}
              />
            </ScreenScrollView>
            <NextSteps
              group={group}
              onMemberAction={openAction}
              onSendLinks={() => messageSheet.openSheet('check_in_link')}
            />
            <MessageSheet
              reservationId={group.payerReservationId}
              isForGroup
              initialKind={messageSheet.subject}
              isOpen={messageSheet.isOpen}
              onClose={messageSheet.closeSheet}
            />
            {sheet && (
              <Sheet
                isOpen={isOpen}
                onClose={closeSheet}
                title={t(`groups.actions.${sheet.action}.title`)}
                subtitle={group.name}
              >
                {sheet.action === 'change-units' ? (
                  <UnitChangeForm group={group} onClose={closeSheet} />
                ) : (
                  <MemberActionForm
                    key={sheet.action}
                    {...sheet}
                    group={group}
                    onUndo={openUndo}
                    onClose={closeSheet}
                  />
                )}
              </Sheet>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function GroupCard({ group }) {
  const { t } = useTranslation();
  const stays = group.reservations.filter((member) => !member.isCancelled);
  const { arrival, departure } = getOverallDates(stays.length > 0 ? stays : group.reservations);
  const guestCount = stays.reduce((count, stay) => count + getPartySize(stay), 0);
  return (
    <Card>
      <Column>
        <Text role="heading" variant="section">
          {group.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(
            t('groups.roomCount', { count: stays.length }),
            t('common.guestCount', { count: guestCount }),
          )}
        </Text>
      </Column>
      <DateRangeSummary kind="stay" startDate={arrival} endDate={departure} />
      <IconLabel
        icon="link-variant"
        text={t('groups.payer', { name: findPayer(group).mainGuestName })}
      />
      <Divider />
      <GroupBalance group={group} />
    </Card>
  );
}

function MemberRow({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = { listedCount: member.guests.length, partySize: getPartySize(member) };
  return (
    <ChecklistRow
      progress={counts.listedCount / counts.partySize}
      title={member.unitName}
      subtitle={joinDetails(
        formatDateRange(member.arrival, member.departure),
        hasOnlineCheckIn(member)
          ? t('onlineCheckIn.waiting', { count: member.submittedGuestCount })
          : t('guests.listTitle', counts),
      )}
      accessory={
        <Column gap="xs" style={styles.amount}>
          <Text variant="label" isTabular>
            {formatMoney(member.billAmount, member.currency)}
          </Text>
          {member.status !== 'confirmed' && <ReservationStatusPill status={member.status} />}
        </Column>
      }
      trailing={<Icon name="chevron-right" size={22} />}
      onPress={() => navigation.push('ReservationDetail', { reservationId: member.id })}
    />
  );
}

function NextSteps({ group, onMemberAction, onSendLinks }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = ['confirm', 'check-in'].find(
    (name) => listEligibleMembers(group, name).length > 0,
  );
  const payment = getBalancingPayment(group.balance);
  const offersLinks =
    !action &&
    group.reservations.some(
      (member) =>
        member.status === 'confirmed' &&
        member.guests.length + member.submittedGuestCount < getPartySize(member),
    );
  if (!action && !payment && !offersLinks) return null;
  return (
    <BottomBar>
      <ButtonRow>
        {payment && (
          <Button
            label={t('payments.record', { context: payment.kind })}
            variant={action || offersLinks ? 'tinted' : 'primary'}
            requiresConnection
            onPress={() => navigation.navigate('GroupPayment', { groupId: group.id })}
          />
        )}
        {action && (
          <Button
            label={t(`groups.actions.${action}.title`)}
            requiresConnection
            onPress={() => onMemberAction(action)}
          />
        )}
        {offersLinks && (
          <Button label={t('messages.sendCheckInLink')} requiresConnection onPress={onSendLinks} />
        )}
      </ButtonRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end' } });
