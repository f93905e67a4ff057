import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';
import { isRegistrationSetUp } from '../registrationStatus';

function getStateName(property) {
  if (!isRegistrationSetUp(property)) return 'notSetUp';
  return property.registrationEnabled ? 'on' : 'off';
}

export function RegistrationSettingsRow({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="shield-check-outline" />}
      title={t('registration.title')}
      value={t(`registration.states.${getStateName(property)}`)}
      onPress={() => navigation.navigate('RegistrationSettings')}
    />
  );
}
