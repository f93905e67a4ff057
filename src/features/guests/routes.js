import { GuestDirectoryScreen } from './screens/GuestDirectoryScreen';
import { GuestFormScreen } from './screens/GuestFormScreen';
import { GuestProfileScreen } from './screens/GuestProfileScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const guestRoutes = [
  { name: 'GuestForm', component: GuestFormScreen, options: FORM_SCREEN_OPTIONS },
  { name: 'GuestDirectory', component: GuestDirectoryScreen, path: 'guests' },
  { name: 'GuestProfile', component: GuestProfileScreen, path: 'guests/:contactId' },
];
