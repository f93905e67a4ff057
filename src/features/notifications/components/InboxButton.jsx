import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { CountBadge, HeaderButton } from '../../../components';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { getInboxTarget } from '../notificationTargets';

export function InboxButton() {
  const navigation = useNavigation();
  const { role } = useCurrentProperty();
  const { unreadCount, inboxLabel } = useUnreadCount();
  return (
    <HeaderButton
      icon="bell-outline"
      label={inboxLabel}
      onPress={() => navigation.navigate(...getInboxTarget(role))}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </HeaderButton>
  );
}

const styles = StyleSheet.create({ badge: { top: 4, right: 2 } });
