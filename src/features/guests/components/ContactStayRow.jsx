import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AccessoryRow,
  ChannelMark,
  Icon,
  ReservationStatusPill,
  Row,
  StatusPill,
  Text,
  Touchable,
  useCardRowStyle,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatDateRange, formatNightCount } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';

const MIN_TEXT_WIDTH = 120;

/** The rows of a profile form a card, whose corners belong to the `isFirst` and `isLast` rows. */
export function ContactStayRow({ stay, contactId, today, isFirst, isLast }) {
  const { t } = useTranslation();
  const cardStyle = useCardRowStyle({ isFirst, isLast });
  const navigation = useNavigation();
  const { arrival, departure, billAmount } = stay;
  const isBooker = stay.contactId === contactId;
  const accessory = (
    <Row isWrapping style={styles.accessory}>
      <StayPill stay={stay} today={today} />
      {isBooker && billAmount > 0 && (
        <Text isTabular>{formatMoney(billAmount, stay.currency)}</Text>
      )}
    </Row>
  );
  return (
    <Touchable
      accessibilityHint={stay.channelName}
      onPress={() => navigation.navigate('ReservationDetail', { reservationId: stay.id })}
      style={[cardStyle, styles.row]}
    >
      <AccessoryRow isFlexible accessory={accessory} minTextWidth={MIN_TEXT_WIDTH}>
        <Text variant="title">{formatDateRange(arrival, departure)}</Text>
        <Row style={styles.details}>
          <ChannelMark kind={stay.channelKind} name={stay.channelName} />
          <Text variant="secondary" color="textSecondary">
            {joinDetails(
              stay.unitName,
              formatNightCount(arrival, departure),
              !isBooker &&
                !stay.isUnnamed &&
                t('contacts.companionOf', { name: stay.mainGuestName }),
            )}
          </Text>
        </Row>
      </AccessoryRow>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

/** A stay that has simply ended needs no pill. */
function StayPill({ stay: { status, arrival }, today }) {
  const { t } = useTranslation();
  if (status === 'confirmed' && arrival === today) {
    return <StatusPill tint="blue" label={t('contacts.arrivesToday')} />;
  }
  return status !== 'checked_out' && <ReservationStatusPill status={status} />;
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  details: { marginTop: 2, columnGap: 6 },
  accessory: { maxWidth: '100%', rowGap: 2, paddingVertical: 2 },
});
