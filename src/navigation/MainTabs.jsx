import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { addEventListener, clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from './TabBar';
import { CalendarScreen } from '../features/calendar/screens/CalendarScreen';
import { RoomsScreen } from '../features/cleaning/screens/CleaningScreen';
import { DashboardScreen } from '../features/dashboard/screens/DashboardScreen';
import { NotificationOpener } from '../features/notifications/components/NotificationOpener';
import { useForegroundService } from '../features/notifications/hooks/useForegroundService';
import { InboxScreen } from '../features/notifications/screens/InboxScreen';
import { ReservationListScreen } from '../features/reservations/screens/ReservationListScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { StatisticsScreen } from '../features/statistics/screens/StatisticsScreen';
import { useLiveUpdates } from '../queries/liveUpdates';
import { useUnreadCount } from '../queries/notifications';
import { hasPermission, useCurrentProperty } from '../session/currentProperty';
import { useReservationPrefetch } from '../session/useReservationPrefetch';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  useClearOpenedLinks();
  useReservationPrefetch();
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
  const isAtDesk = hasPermission(property, 'view_reservations');
  const { unreadCount, inboxLabel } = useUnreadCount();
  const fourthTab = hasPermission(property, 'view_revenue') ? (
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
  );
  return (
    <Tabs.Navigator
      // Filters and dates belong to one property, so switching property remounts the tabs.
      key={`${property.id} ${isAtDesk}`}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {isAtDesk ? (
        <>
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
          {fourthTab}
        </>
      ) : (
        <Tabs.Screen
          // Links and other screens open the first tab by this name.
          name="Dashboard"
          component={RoomsScreen}
          options={{ title: t('cleaning.tab'), icon: 'bed' }}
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

/**
 * The newest link is kept for as long as the process lives. Unless it is cleared, it opens again
 * with each new navigator: after a sign-in, a recovery, or a launch that reuses the process.
 */
function useClearOpenedLinks() {
  useEffect(() => {
    clearInitialURL();
    const subscription = addEventListener('url', clearInitialURL);
    return () => subscription.remove();
  }, []);
}
