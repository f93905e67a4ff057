import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { useIsOffline } from '../../../stores/connectionStore';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';

export function ScanInstructions({ mode, isReading, error, hasTimedOut }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function getContent() {
    if (isReading) return { title: t('scanner.reading') };
    if (isOffline && mode === 'mrz') {
      return { title: t('scanner.offlineTitle'), message: t('scanner.offlineMessage') };
    }
    if (error) {
      return { title: t('scanner.failedTitle'), message: getErrorMessage(error), color: 'amber' };
    }
    if (hasTimedOut) {
      return { title: t('scanner.timeoutTitle'), message: t('scanner.timeoutMessage') };
    }
    return {
      title: t(`scanner.modes.${mode}.instruction`),
      message: t(`scanner.modes.${mode}.hint`),
    };
  }

  const { title, message, color } = getContent();
  return (
    <View role="status" aria-live="polite" style={styles.instructions}>
      <Text variant="section" color={color} isCentered>
        {title}
      </Text>
      {message && (
        <Text variant="secondary" color="textSecondary" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

// The minimum height keeps the guide frame still when the text changes.
const styles = StyleSheet.create({
  instructions: { minHeight: 64, maxWidth: 320, gap: spacing.xs },
});
