import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../../components';
import { getRegistrationPill } from '../registrationStatus';

export function RegistrationPill({ guest }) {
  const { t } = useTranslation();
  const { name, tint, icon } = getRegistrationPill(guest);
  return <StatusPill label={t(`registration.status.${name}`)} tint={tint} icon={icon} />;
}
