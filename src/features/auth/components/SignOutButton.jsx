import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../../../components';
import { confirmSignOut } from '../confirmSignOut';

/** A header button for the screens from which Settings cannot be reached. */
export function SignOutButton() {
  const { t } = useTranslation();
  return <HeaderButton icon="logout" label={t('auth.signOut.action')} onPress={confirmSignOut} />;
}
