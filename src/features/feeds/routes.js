import { DoubleBookingsScreen } from './screens/DoubleBookingsScreen';
import { EditFeedScreen } from './screens/EditFeedScreen';
import { FeedScreen } from './screens/FeedScreen';
import { NewFeedScreen } from './screens/NewFeedScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const feedRoutes = [
  { name: 'Feed', component: FeedScreen, isOwnerOnly: true },
  { name: 'NewFeed', component: NewFeedScreen, options: FORM_SCREEN_OPTIONS, isOwnerOnly: true },
  { name: 'EditFeed', component: EditFeedScreen, options: FORM_SCREEN_OPTIONS, isOwnerOnly: true },
  { name: 'DoubleBookings', component: DoubleBookingsScreen, path: 'double-bookings' },
];
