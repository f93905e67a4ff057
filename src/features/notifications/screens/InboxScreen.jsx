import { useTranslation } from 'react-i18next';

import { BackButton, HeaderButton, QueryContent, Screen, ScreenHeader } from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useInboxQuery } from '../../../queries/notifications';
import { GroupsSkeleton } from '../components/GroupsSkeleton';
import { NotificationList } from '../components/NotificationList';

/** Owners open it above the tabs, as the route `Inbox`. For staff it is the tab `InboxTab`. */
export function InboxScreen({ navigation, route }) {
  const { t } = useTranslation();
  const inboxQuery = useInboxQuery();
  useRefetchOnFocus(inboxQuery);

  const header = (
    <ScreenHeader
      title={t('notifications.inbox')}
      left={route.name === 'Inbox' && <BackButton />}
      right={
        <HeaderButton
          icon="tune-variant"
          label={t('notifications.openSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    />
  );

  return (
    <Screen header={header} dataUpdatedAt={inboxQuery.dataUpdatedAt}>
      <QueryContent query={inboxQuery} skeleton={<GroupsSkeleton />}>
        {(notifications) => (
          <NotificationList inboxQuery={inboxQuery} notifications={notifications} />
        )}
      </QueryContent>
    </Screen>
  );
}
