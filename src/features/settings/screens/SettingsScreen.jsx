import { useTranslation } from 'react-i18next';

import {
  Avatar,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  StatusPill,
} from '../../../components';
import { useCurrentUser } from '../../../stores/sessionStore';
import { confirmSignOut } from '../../auth/confirmSignOut';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const property = useCurrentProperty();
  return (
    <Screen header={<ScreenHeader title={t('tabs.settings')} />}>
      <ScreenScrollView>
        <ListCard>
          <ListRow
            leading={<Avatar name={user.displayName} tint="green" size={56} />}
            title={user.displayName}
            subtitle={user.email}
            trailing={<StatusPill label={t(`roles.${property.role}`)} tint="green" />}
          />
        </ListCard>
        <ListCard>
          <ListRow
            leading={<IconTile icon="logout" tint="red" />}
            title={t('auth.signOut.action')}
            titleColor="danger"
            trailing={null}
            onPress={confirmSignOut}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
