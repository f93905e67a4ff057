import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RowActionButton } from './RowActionButton';
import { Avatar, ListRow, Row, Text } from '../../../components';
import { appendCountryFlag } from '../../../utils/countries';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { ReservationStatusPill } from '../../reservations/components/ReservationStatusPill';
import { describeStayDates, getRowAction } from '../stayLists';

// On a narrower screen, or with larger text, the name needs the avatar's width.
const MIN_WIDTH_WITH_AVATAR = 340;

/** `actions` is the result of `useReservationActions`. `balance` is optional. */
export function StayRow({ stay, listName, balance, actions }) {
  const navigation = useNavigation();
  const { currency } = useCurrentProperty();
  const { width, fontScale } = useWindowDimensions();
  const actionName = getRowAction(stay, listName);

  function renderTrailing() {
    if (actionName) return null;
    if (balance) {
      return (
        <Text variant="section" color="warning" isTabular>
          {formatMoney(balance, currency)}
        </Text>
      );
    }
    return listName === 'inHouse' ? undefined : <ReservationStatusPill status={stay.status} />;
  }

  return (
    <Row>
      <ListRow
        leading={width / fontScale >= MIN_WIDTH_WITH_AVATAR && <Avatar name={stay.mainGuestName} />}
        title={appendCountryFlag(stay.mainGuestName, stay.guestCountry)}
        subtitle={joinDetails(stay.unitName, describeStayDates(stay, listName))}
        trailing={renderTrailing()}
        onPress={() => navigation.navigate('ReservationDetail', { reservationId: stay.id })}
        onLongPress={() => actions.openActionSheet(stay)}
        style={styles.summary}
      />
      {actionName && <RowActionButton actionName={actionName} stay={stay} actions={actions} />}
    </Row>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
