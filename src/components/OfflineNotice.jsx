import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useIsOffline } from '../stores/connectionStore';

/** Says why writes are disabled, in a sheet that can cover the Offline banner. */
export function OfflineNotice() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return <Notice tint="amber" icon="cloud-off-outline" message={t('offline.writesDisabled')} />;
}
