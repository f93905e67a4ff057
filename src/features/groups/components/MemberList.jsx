import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ChecklistRow,
  Column,
  Icon,
  ReservationStatusPill,
  SettingsGroup,
  Text,
} from '../../../components';
import { formatDateRange } from '../../../utils/dateFormats';
import { formatGuestName, getPartySize } from '../../../utils/guestList';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { BillRow } from '../../billing/components/BillRow';
import { hasOnlineCheckIn } from '../../reservations/reservationActions';
import { getOverallDates, listCurrentMembers } from '../memberActions';

export function MemberList({ group }) {
  const { t } = useTranslation();
  const groupDates = getOverallDates(listCurrentMembers(group));
  const hasOneStatus = new Set(group.reservations.map(({ status }) => status)).size === 1;

  return (
    <SettingsGroup title={t('groups.units')}>
      {group.reservations.map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          showsDates={
            member.arrival !== groupDates.arrival || member.departure !== groupDates.departure
          }
          showsStatus={!hasOneStatus}
        />
      ))}
      <BillRow
        title={t('bill.total')}
        amount={group.billAmount}
        currency={group.currency}
        isTotal
      />
    </SettingsGroup>
  );
}

function describeGuests(t, member) {
  if (hasOnlineCheckIn(member))
    return t('onlineCheckIn.waiting', { count: member.submittedGuestCount });
  return member.guests.map(formatGuestName).join(', ') || t('groups.noNames');
}

function MemberRow({ member, showsDates, showsStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = { listedCount: member.guests.length, partySize: getPartySize(member) };
  const progress = counts.listedCount / counts.partySize;
  return (
    <ChecklistRow
      progress={progress}
      title={member.unitName}
      subtitle={joinDetails(
        showsDates && formatDateRange(member.arrival, member.departure),
        !member.isCancelled && describeGuests(t, member),
      )}
      accessory={
        <Column style={styles.amount}>
          <Text variant="label" isTabular>
            {formatMoney(member.billAmount, member.currency)}
          </Text>
          {showsStatus ? (
            <ReservationStatusPill status={member.status} isCompact />
          ) : (
            <Text variant="caption" color={progress < 1 ? 'warning' : 'textMuted'}>
              {t('groups.listedGuests', counts)}
            </Text>
          )}
        </Column>
      }
      trailing={<Icon name="chevron-right" size={22} />}
      onPress={() => navigation.push('ReservationDetail', { reservationId: member.id })}
    />
  );
}

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto', alignItems: 'flex-end', rowGap: 2 },
});
