import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CountBadge, HeaderButton } from '../../../components';
import { useUnreadCount } from '../../../queries/notifications';
import { useCurrentProperty } from '../../../session/currentProperty';
import { getInboxTarget } from '../notificationTargets';

export function InboxButton() {
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const { unreadCount, inboxLabel } = useUnreadCount();
  return (
    <HeaderButton
      icon="bell-outline"
      label={inboxLabel}
      onPress={() => navigation.navigate(...getInboxTarget(property))}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </HeaderButton>
  );
}

const styles = StyleSheet.create({ badge: { top: 4, right: 2 } });
