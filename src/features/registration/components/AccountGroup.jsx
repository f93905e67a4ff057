import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, SettingsGroup } from '../../../components';
import { formatDate } from '../../../utils/dateFormats';

export function AccountGroup({ account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('RegistrationAccountForm', { account });
  return (
    <SettingsGroup title={t('registration.account.title')}>
      <ListRow
        leading={<IconTile icon="account-key-outline" tint="purple" />}
        title={t('registration.account.login')}
        subtitle={account.username}
        onPress={openForm}
      />
      <ListRow
        leading={<IconTile icon="certificate-outline" tint="purple" />}
        title={t('registration.account.certificate')}
        subtitle={t('registration.account.validUntil', {
          date: formatDate(account.certificateExpiresAt, 'dayMonthWithYear'),
        })}
        onPress={openForm}
      />
    </SettingsGroup>
  );
}
