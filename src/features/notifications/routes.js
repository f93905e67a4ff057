import { InboxScreen } from './screens/InboxScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export const notificationRoutes = [
  { name: 'Inbox', component: InboxScreen, path: 'inbox' },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
