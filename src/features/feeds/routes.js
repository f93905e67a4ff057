import { DoubleBookingsScreen } from './screens/DoubleBookingsScreen';
import { EditFeedScreen } from './screens/EditFeedScreen';
import { FeedScreen } from './screens/FeedScreen';
import { NewFeedScreen } from './screens/NewFeedScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const feedRoutes = [
  { name: 'Feed', component: FeedScreen, permission: 'manage_channels' },
  {
    name: 'NewFeed',
    component: NewFeedScreen,
    options: FORM_SCREEN_OPTIONS,
    permission: 'manage_channels',
  },
  {
    name: 'EditFeed',
    component: EditFeedScreen,
    options: FORM_SCREEN_OPTIONS,
    permission: 'manage_channels',
  },
  { name: 'DoubleBookings', component: DoubleBookingsScreen, path: 'double-bookings' },
];
