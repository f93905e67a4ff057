import { GuestLinkScreen } from './screens/GuestLinkScreen';
import { HostProfileScreen } from './screens/HostProfileScreen';
import { OnlineCheckInScreen } from './screens/OnlineCheckInScreen';
import { SubmissionFormScreen } from './screens/SubmissionFormScreen';
import { FORM_SCREEN_OPTIONS } from '../../config/screenOptions';

export const guestPageRoutes = [
  { name: 'GuestLink', component: GuestLinkScreen, permission: 'edit_reservations' },
  { name: 'OnlineCheckIn', component: OnlineCheckInScreen, permission: 'edit_guests' },
  {
    name: 'SubmissionForm',
    component: SubmissionFormScreen,
    options: FORM_SCREEN_OPTIONS,
    permission: 'edit_guests',
  },
  {
    name: 'HostProfile',
    component: HostProfileScreen,
    options: FORM_SCREEN_OPTIONS,
    permission: 'manage_property',
  },
];
