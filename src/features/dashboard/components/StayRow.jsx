import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ChannelMark,
  Column,
  describeStayNumber,
  Icon,
  IconLabel,
  ReservationStatusPill,
  Row,
  RowButton,
  Text,
  Touchable,
} from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { getBalanceState } from '../../../utils/balances';
import { appendCountryFlag } from '../../../utils/countries';
import { formatParty } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { describeSchedule, describeUnit, getRowAction } from '../stayLists';

// In these lists, a stay with this status needs no pill.
const IMPLIED_STATUSES = {
  arrivals: ['confirmed'],
  departures: ['confirmed', 'checked_in'],
  inHouse: ['confirmed', 'checked_in'],
};

/** Returns the texts of a row. Each can be missing, except `schedule`. */
function describeStay(t, stay, list, property) {
  const isArriving = list.name === 'arrivals';
  const balance = getBalanceState({ ...stay, currency: property.currency });
  const hasBalance =
    stay.status !== 'tentative' && !['nothingDue', 'unknown'].includes(balance.name);
  return {
    schedule: describeSchedule(stay, list.name, property),
    unitState: describeUnit(stay, list, property),
    remarks:
      isArriving &&
      joinDetails(
        stay.cleaningNote,
        describeStayNumber(t, stay.stayNumber),
        stay.submittedGuestCount > 0 && t('dashboard.checkedInOnline'),
      ),
    note: joinDetails(stay.note, isArriving && stay.guestNote).replace(/\s+/g, ' '),
    balance: hasBalance && balance,
  };
}

/** `list` is a result of `getStayList`, and `actions` the result of `useReservationActions`. */
export function StayRow({ stay, list, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const texts = describeStay(t, stay, list, useCurrentProperty());
  const actionName = getRowAction(stay, list.name);
  const hasPill = !actionName && !IMPLIED_STATUSES[list.name]?.includes(stay.status);
  const label = [
    stay.mainGuestName,
    stay.unitName,
    texts.schedule.join(' '),
    t('common.guestCount', { count: stay.adults + stay.children }),
    stay.channelName,
    texts.unitState?.text,
    texts.remarks,
    texts.note,
    hasPill && t(`reservations.status.${stay.status}`),
    texts.balance?.text,
  ];

  const side = (
    <View style={isCompact ? styles.footer : styles.side}>
      {texts.balance && <Balance balance={texts.balance} />}
      {hasPill && <ReservationStatusPill status={stay.status} isCompact />}
      {actionName && (
        <RowButton
          label={t(`dashboard.actions.${actionName}`)}
          aria-label={t(`dashboard.actionLabels.${actionName}`, { guestName: stay.mainGuestName })}
          isPrimary={stay === list.stays[0]}
          isLoading={actions.pendingChange?.reservation.id === stay.id}
          disabled={actions.isPaused}
          onPress={() => (actionName === 'check_in' ? actions.checkIn : actions.checkOut)(stay)}
        />
      )}
    </View>
  );
  const direction = isCompact ? styles.stacked : styles.inline;

  return (
    <View style={[styles.row, direction]}>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ReservationDetail', { reservationId: stay.id })}
        onLongPress={() => actions.openActionSheet(stay)}
        style={[direction, !isCompact && styles.flexible]}
      >
        <View style={isCompact ? styles.scheduleLine : styles.scheduleColumn}>
          <Text variant="title" isTabular style={styles.time}>
            {texts.schedule[0]}
          </Text>
          <Text variant="caption" color="textMuted">
            {texts.schedule[1]}
          </Text>
        </View>
        <StayFacts stay={stay} texts={texts} isFlexible={!isCompact} />
        {/* A button cannot be nested in another. */}
        {!actionName && side}
      </Touchable>
      {actionName && side}
    </View>
  );
}

function StayFacts({ stay, texts: { unitState, remarks, note }, isFlexible }) {
  return (
    <Column isFlexible={isFlexible} style={styles.facts}>
      <Text variant="title" numberOfLines={3}>
        {appendCountryFlag(stay.mainGuestName, stay.guestCountry)}
      </Text>
      <Row gap="xs" isWrapping>
        <Row gap="xs" style={styles.unit}>
          <ChannelMark kind={stay.channelKind} name={stay.channelName} />
          <Text variant="label" color="textSecondary">
            {stay.unitName}
          </Text>
        </Row>
        <IconLabel icon="account-outline" text={formatParty(stay)} />
      </Row>
      {Boolean(unitState || remarks) && (
        <Row gap="xs" style={styles.line}>
          {unitState && <Icon name={unitState.icon} size={15} color={unitState.color} />}
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {unitState && (
              <Text variant="captionStrong" color={unitState.color}>
                {unitState.text}
              </Text>
            )}
            {remarks && (unitState ? ` · ${remarks}` : remarks)}
          </Text>
        </Row>
      )}
      {note !== '' && (
        <Row gap="xs" style={styles.line}>
          <Icon name="note-text-outline" size={15} color="textMuted" />
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {note}
          </Text>
        </Row>
      )}
    </Column>
  );
}

function Balance({ balance }) {
  return (
    <Row gap="xs" style={styles.balance}>
      {balance.name === 'paid' && <Icon name="check" size={14} color={balance.color} />}
      <Text variant="label" color={balance.color} isTabular style={styles.amount}>
        {balance.text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  inline: { flexDirection: 'row', columnGap: 6 },
  stacked: { rowGap: 2 },
  flexible: { flex: 1 },
  scheduleColumn: { width: 58, gap: spacing.xs },
  scheduleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  time: { fontSize: 14 },
  facts: { gap: 3 },
  unit: { maxWidth: '100%' },
  line: { alignItems: 'flex-start' },
  side: { maxWidth: 116, alignItems: 'flex-end', justifyContent: 'space-between', gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  balance: { minHeight: 20, maxWidth: '100%' },
  amount: { textAlign: 'right' },
});
