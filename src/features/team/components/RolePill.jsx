import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../../components';
import { ROLE_APPEARANCES } from '../roles';

export function RolePill({ role }) {
  const { t } = useTranslation();
  return <StatusPill label={t(`roles.${role}`)} tint={ROLE_APPEARANCES[role].tint} />;
}
