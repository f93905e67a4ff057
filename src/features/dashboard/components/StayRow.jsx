import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, ListRow, ReservationStatusPill, Row, Text } from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useCurrentProperty } from '../../../session/currentProperty';
import { getBalanceState } from '../../../utils/balances';
import { appendCountryFlag } from '../../../utils/countries';
import { joinDetails } from '../../../utils/text';
import { describeStayDates, getRowAction } from '../stayLists';
import { RowActionButton } from './RowActionButton';

/** `actions` is the result of `useReservationActions`. `balance` is optional. */
export function StayRow({ stay, listName, balance, actions }) {
  const navigation = useNavigation();
  const { currency } = useCurrentProperty();
  const isCompact = useIsCompactLayout();
  const actionName = getRowAction(stay, listName);

  function renderAccessory() {
    if (actionName) return null;
    if (balance) {
      const { color, amount } = getBalanceState({ balance, currency });
      return (
        <Text variant="section" color={color} isTabular>
          {amount}
        </Text>
      );
    }
    return listName === 'inHouse' ? null : <ReservationStatusPill status={stay.status} />;
  }

  return (
    <Row>
      <ListRow
        leading={!isCompact && <Avatar name={stay.mainGuestName} />}
        title={appendCountryFlag(stay.mainGuestName, stay.guestCountry)}
        subtitle={joinDetails(stay.unitName, describeStayDates(stay, listName))}
        accessory={renderAccessory()}
        trailing={actionName ? null : undefined}
        onPress={() => navigation.navigate('ReservationDetail', { reservationId: stay.id })}
        onLongPress={() => actions.openActionSheet(stay)}
        style={styles.summary}
      />
      {actionName && <RowActionButton actionName={actionName} stay={stay} actions={actions} />}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
