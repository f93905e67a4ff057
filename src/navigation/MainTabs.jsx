import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from './TabBar';
import { useClearOpenedLinks } from './useClearOpenedLinks';
import { CalendarScreen } from '../features/calendar/screens/CalendarScreen';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { NotificationOpener } from '../features/notifications/components/NotificationOpener';
import { useForegroundService } from '../features/notifications/hooks/useForegroundService';
import { useLiveUpdates } from '../features/notifications/hooks/useLiveUpdates';
import { useUnreadCount } from '../features/notifications/hooks/useUnreadCount';
import { InboxScreen } from '../features/notifications/screens/InboxScreen';
import { useCloseRevokedScreens } from '../features/offline/hooks/useCloseRevokedScreens';
import { useReservationPrefetch } from '../features/offline/hooks/useReservationPrefetch';
import { useCurrentProperty } from '../features/properties/hooks/useCurrentProperty';
import { ReservationListScreen } from '../features/reservations/screens/ReservationListScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { StatisticsScreen } from '../features/statistics/screens/StatisticsScreen';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  useClearOpenedLinks();
  useReservationPrefetch();
  useCloseRevokedScreens();
  const { isRegistered } = useLiveUpdates();
  useForegroundService({ isRegistered });
  return (
    <>
      <TabNavigator />
      <NotificationOpener />
    </>
  );
}

function TabNavigator() {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const { unreadCount, inboxLabel } = useUnreadCount();
  return (
    <Tabs.Navigator
      // Filters and dates belong to one property, so switching property remounts the tabs.
      key={property.id}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={{ title: t('tabs.dashboard'), icon: 'view-dashboard' }}
      />
      <Tabs.Screen
        name="Reservations"
        component={ReservationListScreen}
        options={{ title: t('tabs.reservations'), icon: 'book-open-page-variant' }}
      />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={{ title: t('tabs.calendar'), icon: 'calendar-month', isRaised: true }}
      />
      {property.role === 'owner' ? (
        <Tabs.Screen
          name="Statistics"
          component={StatisticsScreen}
          options={{ title: t('tabs.statistics'), icon: 'chart-box' }}
        />
      ) : (
        <Tabs.Screen
          name="InboxTab"
          component={InboxScreen}
          options={{
            title: t('notifications.inbox'),
            icon: 'bell',
            tabBarBadge: unreadCount,
            tabBarAccessibilityLabel: inboxLabel,
          }}
        />
      )}
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('tabs.settings'), icon: 'cog' }}
      />
    </Tabs.Navigator>
  );
}
