import { useTranslation } from 'react-i18next';

import {
  BackButton,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../../components';
import { useNotificationPreferencesQuery } from '../../../queries/notifications';
import { GroupsSkeleton } from '../components/GroupsSkeleton';
import { PermissionCard } from '../components/PermissionCard';
import { PreferenceGroups } from '../components/PreferenceGroups';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const preferencesQuery = useNotificationPreferencesQuery();
  return (
    <Screen
      header={<ScreenHeader title={t('notifications.settings.title')} left={<BackButton />} />}
      dataUpdatedAt={preferencesQuery.dataUpdatedAt}
    >
      <QueryContent query={preferencesQuery} skeleton={<GroupsSkeleton />}>
        {(preferences) => (
          <ScreenScrollView>
            <PermissionCard />
            <PreferenceGroups preferences={preferences} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
