import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function NotificationSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  const status = permission === 'granted' ? 'on' : 'off';
  return (
    <ListRow
      leading={<IconTile icon="bell-outline" />}
      title={t('notifications.settings.title')}
      value={permission && t(`notifications.settings.${status}`)}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
