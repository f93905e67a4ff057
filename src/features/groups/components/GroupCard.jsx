import { useTranslation } from 'react-i18next';

import { GroupBalance } from './GroupBalance';
import {
  Card,
  ChannelMark,
  Column,
  Divider,
  ReservationStatusPill,
  Row,
  StatusPill,
  Text,
} from '../../../components';
import { getPartySize } from '../../../utils/guestList';
import { joinDetails } from '../../../utils/text';
import { StayDates, StayDatesButton } from '../../reservations/components/detail/StayDates';
import {
  findPayer,
  getOverallDates,
  listCurrentMembers,
  listEligibleMembers,
} from '../memberActions';

export function GroupCard({ group, onChangeDates }) {
  const { t } = useTranslation();
  const members = listCurrentMembers(group);
  const payer = findPayer(group);
  const [firstMember] = members;
  const hasOneStatus = members.every(({ status }) => status === firstMember.status);
  const guestCount = members.reduce((count, member) => count + getPartySize(member), 0);

  return (
    <Card>
      <Column gap="xs">
        <Row isSpread isWrapping>
          <Text role="heading" variant="header">
            {group.name}
          </Text>
          {hasOneStatus && <ReservationStatusPill status={firstMember.status} />}
        </Row>
        <Row>
          <ChannelMark kind={payer.channelKind} name={payer.channelName} />
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              payer.channelName,
              t('groups.unitCount', { count: members.length }),
              t('common.guestCount', { count: guestCount }),
            )}
          </Text>
        </Row>
      </Column>
      <StayDates reservation={{ ...firstMember, ...getOverallDates(members) }}>
        {listEligibleMembers(group, 'move').length > 0 && (
          <StayDatesButton
            label={t('groups.changeDates')}
            aria-label={t('groups.actions.move.title')}
            onPress={onChangeDates}
          />
        )}
      </StayDates>
      <Row isWrapping>
        <StatusPill tint="blue" icon="link-variant" label={t('groups.oneBill')} />
        <Text variant="secondary" color="textSecondary">
          {t('groups.payer', { name: payer.mainGuestName })}
        </Text>
      </Row>
      <Divider />
      <GroupBalance group={group} />
    </Card>
  );
}
