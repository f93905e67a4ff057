import { useNavigation } from '@react-navigation/native';

import { Avatar, Card, Column, Icon, Row, Text } from '../../../components';
import { useCurrentUser } from '../../../stores/sessionStore';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { RolePill } from '../../team/components/RolePill';

export function ProfileCard() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { role } = useCurrentProperty();
  return (
    <Card onPress={() => navigation.navigate('Account')}>
      <Row gap="md">
        <Avatar name={user.displayName} tint="green" size={56} />
        <Column isFlexible>
          <Row isWrapping>
            <Text variant="section" numberOfLines={2}>
              {user.displayName}
            </Text>
            <RolePill role={role} />
          </Row>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
        <Icon name="chevron-right" size={22} />
      </Row>
    </Card>
  );
}
