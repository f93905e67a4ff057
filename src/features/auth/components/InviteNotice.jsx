import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

export function InviteNotice({ propertyName }) {
  const { t } = useTranslation();
  return (
    <Notice tint="green" icon="home-city-outline" message={t('auth.joining', { propertyName })} />
  );
}
