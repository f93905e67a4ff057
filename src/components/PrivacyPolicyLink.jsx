import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openLink } from './contactLinks';
import { TextButton } from './TextButton';

/** Opens `extra.privacyPolicyUrl` of app.json. It renders nothing while that is empty. */
export function PrivacyPolicyLink() {
  const { t } = useTranslation();
  const url = Constants.expoConfig?.extra?.privacyPolicyUrl;
  if (!url) return null;
  return (
    <TextButton
      role="link"
      label={t('settings.privacyPolicy')}
      style={styles.link}
      onPress={() => openLink(url, t('settings.cannotOpenPrivacyPolicy', { url }))}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'center' } });
