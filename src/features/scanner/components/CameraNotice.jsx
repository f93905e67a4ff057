import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Notice, NoticeButton } from '../../../components';

/** Says why the manual form is shown. `status` is "denied" or "unavailable". */
export function CameraNotice({ status }) {
  const { t } = useTranslation();
  return (
    <Notice
      tint="amber"
      icon="camera-off-outline"
      title={t(`scanner.${status}Title`)}
      message={t(`scanner.${status}Message`)}
    >
      {status === 'denied' && (
        <NoticeButton
          label={t('scanner.openSettings')}
          icon="open-in-new"
          color="amber"
          onPress={() => openSettings()}
        />
      )}
    </Notice>
  );
}
