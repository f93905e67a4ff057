import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, IconTile, Row, Text, Touchable, useCardRowStyle } from '../../../components';
import { createStyles, fonts, radii, spacing } from '../../../theme';
import { formatDate, formatDateRange } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { describeNotification, getKindOptions, isStayKind } from '../notificationKinds';
import { openNotification } from '../openedNotificationStore';

const UNREAD_MARK_SIZE = 14;

/** A notification about a stay leads with its guest and price. The rows of one day form a card. */
export function NotificationRow({ notification, isFirst, isLast, showsProperty }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cardStyle = useCardRowStyle({ isFirst, isLast });
  const { icon, tint } = getKindOptions(notification.kind);
  const { title, message } = describeNotification(notification);
  const { read: isRead, parameters, sentAt } = notification;
  const guestName = isStayKind(notification.kind) && parameters.guestName;
  const price = guestName && describePrice(t, parameters);
  const details = guestName ? describeStay(parameters) : message;
  const time = formatDate(sentAt, 'time');
  const propertyName = showsProperty && notification.propertyName;
  const unreadLabel = !isRead && t('notifications.unread');
  const titleStyle = isRead && styles.readTitle;
  return (
    <Touchable
      aria-label={[title, guestName, price, details, time, propertyName, unreadLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openNotification(notification)}
      style={[cardStyle, styles.row, !isRead && styles.unread]}
    >
      <IconTile icon={icon} tint={tint} size={42} isRound />
      <Column isFlexible style={styles.texts}>
        {guestName && (
          <Row isSpread isWrapping style={styles.titleLine}>
            <Text variant="title" style={titleStyle}>
              {guestName}
            </Text>
            {price && (
              <Text variant="title" isTabular style={titleStyle}>
                {price}
              </Text>
            )}
          </Row>
        )}
        <Row isSpread style={styles.titleLine}>
          {guestName ? (
            <Text variant="label" color={tint}>
              {title}
            </Text>
          ) : (
            <Text variant="title" style={titleStyle}>
              {title}
            </Text>
          )}
          <Text variant="caption" color="textSecondary" isTabular style={styles.time}>
            {time}
          </Text>
        </Row>
        <Text variant="secondary" color="textSecondary">
          {details}
        </Text>
        {propertyName && (
          <Text variant="captionStrong" color="textMuted" numberOfLines={1}>
            {propertyName}
          </Text>
        )}
      </Column>
      {unreadLabel && <View role="img" aria-label={unreadLabel} style={styles.unreadMark} />}
    </Touchable>
  );
}

function describeStay({ unitName, arrival, departure, channelName }) {
  return joinDetails(unitName, formatDateRange(arrival, departure), channelName);
}

/** Returns null for a notification that an earlier version has stored without an amount. */
function describePrice(t, { amount, estimatedAmount, currency }) {
  if (!currency) return null;
  const price = formatMoney(amount ?? estimatedAmount, currency);
  return amount ? price : t('reservations.estimatedPrice', { price });
}

const useStyles = createStyles((colors) => ({
  row: { padding: spacing.md, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  unread: { backgroundColor: colors.primarySubtle },
  texts: { gap: 2 },
  titleLine: { alignItems: 'baseline' },
  readTitle: { fontFamily: fonts.medium },
  time: { flexShrink: 0 },
  // Positions the mark on the corner of the icon.
  unreadMark: {
    position: 'absolute',
    top: spacing.md - 1,
    left: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primarySubtle,
    width: UNREAD_MARK_SIZE,
    height: UNREAD_MARK_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
