import { useNavigation } from '@react-navigation/native';

import { AccessoryRow, Avatar, Card, Icon, Row, Text } from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useCurrentUser } from '../../../stores/sessionStore';
import { RolePill } from '../../team/components/RolePill';

const MIN_EMAIL_WIDTH = 140;

export function AccountCard() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isCompact = useIsCompactLayout();
  const { role } = useCurrentProperty();
  return (
    <Card onPress={() => navigation.navigate('Account')}>
      <Row gap="md">
        <Avatar name={user.displayName} tint="green" size={isCompact ? 44 : 56} />
        <AccessoryRow
          isFlexible
          accessory={<RolePill role={role} />}
          minTextWidth={MIN_EMAIL_WIDTH}
        >
          <Text variant="section">{user.displayName}</Text>
          <Text variant="secondary" color="textSecondary" isSingleLine>
            {user.email}
          </Text>
        </AccessoryRow>
        <Icon name="chevron-right" size={22} />
      </Row>
    </Card>
  );
}
