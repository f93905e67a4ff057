import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';

export function JoinPropertyButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('joinProperty.action')}
      icon="email-open-outline"
      variant="tinted"
      onPress={() => navigation.navigate('JoinProperty')}
    />
  );
}
