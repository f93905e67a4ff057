import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, TextButton } from '../../../components';
import { spacing } from '../../../theme';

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
        <TextButton
          label={t('scanner.openSettings')}
          icon="open-in-new"
          color="amber"
          onPress={() => openSettings()}
          style={styles.action}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
