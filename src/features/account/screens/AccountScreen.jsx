import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  BackButton,
  Card,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Text,
} from '../../../components';
import { useCurrentUser } from '../../../stores/sessionStore';
import { spacing } from '../../../theme';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen header={<ScreenHeader title={t('account.title')} left={<BackButton />} />}>
      <ScreenScrollView>
        <Card style={styles.profile}>
          <Avatar name={user.displayName} tint="green" size={80} />
          <Column style={styles.identity}>
            <Text variant="header" isCentered>
              {user.displayName}
            </Text>
            <Text variant="secondary" color="textSecondary" isCentered>
              {user.email}
            </Text>
          </Column>
        </Card>
        <ListCard>
          <ListRow
            leading={<IconTile icon="account-edit-outline" />}
            title={t('account.name.title')}
            onPress={() => navigation.navigate('ChangeName')}
          />
          <ListRow
            leading={<IconTile icon="email-outline" />}
            title={t('account.email.title')}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
          <ListRow
            leading={<IconTile icon="lock-outline" />}
            title={t('account.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            leading={<IconTile icon="trash-can-outline" tint="red" />}
            title={t('account.deletion.title')}
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: spacing.xl },
  identity: { alignSelf: 'stretch' },
});
