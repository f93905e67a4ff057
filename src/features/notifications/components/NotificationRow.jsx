import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, IconTile, Row, Text, Touchable } from '../../../components';
import { createStyles, fonts, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';
import { describeNotification, getKindOptions } from '../notificationKinds';
import { openNotification } from '../openedNotificationStore';

const UNREAD_MARK_SIZE = 14;

/** The rows of one day form a card, whose corners belong to the `isFirst` and `isLast` rows. */
export function NotificationRow({ notification, isFirst, isLast, showsProperty }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tint } = getKindOptions(notification.kind);
  const { title, message } = describeNotification(notification);
  const { read: isRead, propertyName, sentAt } = notification;
  return (
    <Touchable
      onPress={() => openNotification(notification)}
      style={[styles.row, isFirst && styles.first, isLast && styles.last, !isRead && styles.unread]}
    >
      <IconTile icon={icon} tint={tint} size={42} isRound />
      <Column isFlexible style={styles.texts}>
        <Row isSpread style={styles.titleLine}>
          <Text variant="title" style={isRead && styles.readTitle}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular style={styles.time}>
            {formatDate(sentAt, 'time')}
          </Text>
        </Row>
        <Text variant="secondary" color="textSecondary">
          {message}
        </Text>
        {showsProperty && (
          <Text variant="captionStrong" color="textMuted" numberOfLines={1}>
            {propertyName}
          </Text>
        )}
      </Column>
      {!isRead && (
        <View role="img" aria-label={t('notifications.unread')} style={styles.unreadMark} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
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
