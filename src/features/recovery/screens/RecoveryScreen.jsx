import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar, Button, EmptyState, ScreenHeader, TextButton } from '../../../components';
import { eraseOfflineCache } from '../../../services/offlineCache';
import { createStyles } from '../../../theme';

export function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation();
  const styles = useStyles();

  // A cached response that cannot be rendered would otherwise fail again after each restart.
  async function restartWithoutCache() {
    await eraseOfflineCache();
    onRestart();
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('appName')} />
      <EmptyState
        icon="lifebuoy"
        tint="amber"
        title={t('recovery.title')}
        message={t('recovery.message')}
      />
      <BottomBar>
        <Button label={t('recovery.restart')} icon="refresh" onPress={onRestart} />
        <TextButton label={t('recovery.restartWithoutCache')} onPress={restartWithoutCache} />
      </BottomBar>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
